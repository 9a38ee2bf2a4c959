import { createAssessment, createNearbyFault } from '../../../test/builders';
import { createFakeDatasets } from '../../../test/fakes/datasetAssets';
import { createPdfCases } from '../../../test/pdfCases';
import { createTranslator } from '../../i18n/translator';
import type { Assessment } from '../../risk/assessment';
import { buildCredits } from '../credits';
import { buildReportModel } from '../reportModel';
import { renderComparisonHtml } from './comparisonDocument';
import { renderReportHtml } from './reportDocument';

const translator = createTranslator('en', 'KM');
const datasets = createFakeDatasets({
  version: 'test',
  faults: [
    {
      name: 'Second Fault',
      coords: [
        [28, 40.5],
        [29, 40.5],
      ],
    },
  ].flatMap((fault) => [fault, fault]),
});

function renderReport(assessment: Assessment): string {
  return renderReportHtml(assessment, datasets, translator);
}

/** The text of each page, as a reader sees it. */
function getPageTexts(document: string): string[] {
  return document
    .split('<section>')
    .slice(1)
    .map((page) =>
      page
        .replace(/<[^>]*>/g, '')
        .replace(/&#(\d+);/g, (_, code: string) => String.fromCharCode(Number(code))),
    );
}

function getText(document: string): string {
  return getPageTexts(document).join('\n');
}

function getTagNames(document: string): Set<string> {
  return new Set(document.match(/<\w+/g));
}

function createAssessmentWithText(text: string): Assessment {
  return createAssessment({
    input: { name: text, notes: `Note ${text}` },
    site: { nearestFault: createNearbyFault({ name: `Fault ${text}` }) },
  });
}

describe.each([
  '<script>alert(1)</script>',
  '</title><img src=x onerror="alert(1)">',
  'A & B &amp; "C" \'D\'',
  '../../secret',
  '🏠 برج النور',
  '{{name}} $& ${name}',
])('the text %s', (text) => {
  test('stays text as a name, a note and a fault name in a report', () => {
    const document = renderReport(createAssessmentWithText(text));
    expect(getTagNames(document)).toEqual(
      getTagNames(renderReport(createAssessmentWithText('Plain'))),
    );
    expect(getPageTexts(document)[0]).toContain(text);
    expect(getText(document)).toContain(`Note ${text}`);
    expect(getText(document)).toContain(`Fault ${text}`);
  });

  test('stays text as a name in a comparison', () => {
    const other = createAssessment({ input: { soilClass: 'ZE' } });
    const document = renderComparisonHtml([createAssessmentWithText(text), other], translator);
    expect(getTagNames(document)).toEqual(
      getTagNames(renderComparisonHtml([other, other], translator)),
    );
    expect(getPageTexts(document)[0]).toContain(text);
  });
});

describe.each(Object.entries(createPdfCases(datasets)))('the %s report', (_name, assessment) => {
  const model = buildReportModel(assessment, translator);
  const document = renderReport(assessment);

  test('has a first page that stands alone', () => {
    const { name, date, score, referral, actions, disclaimer } = model;
    const actionTitles = actions.first.map(({ title }) => title);
    for (const text of [
      name,
      date,
      score.bandLabel,
      '50–74',
      ...score.cautions,
      referral.title,
      ...actionTitles,
      disclaimer,
    ]) {
      expect(getPageTexts(document)[0]).toContain(text);
    }
  });

  test('holds every reason, factor, notice, recommendation and credit', () => {
    const expectedTexts = [
      ...model.referral.reasons,
      ...model.factors.rows.map(({ explanation }) => explanation),
      ...model.siteNotices.map(({ body }) => body),
      ...model.actions.groups.flatMap(({ actions }) => actions.map(({ body }) => body)),
      ...buildCredits(translator).map(({ source }) => source),
      model.datasetVersion,
    ];
    const text = getText(document);
    expect(expectedTexts.filter((expected) => !text.includes(expected))).toEqual([]);
  });

  test('numbers every page', () => {
    const pageTexts = getPageTexts(document);
    pageTexts.forEach((text, index) =>
      expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`),
    );
  });
});

test('lists other nearby faults from the dataset that was scored', () => {
  expect(getText(renderReport(createAssessment()))).toContain('Second Fault');
});

test('lists only the scored fault, and says why, after a dataset update', () => {
  const text = getText(renderReport(createAssessment({ site: { datasetVersion: 'older' } })));
  expect(text).toContain('Test Fault');
  expect(text).not.toContain('Second Fault');
  expect(text).toContain(translator.t('pdf.newerMapData', { version: 'test' }));
});

test('is right-to-left in Arabic', () => {
  const document = renderReportHtml(createAssessment(), datasets, createTranslator('ar', 'KM'));
  expect(document).toContain('<html lang="ar" dir="rtl">');
});
