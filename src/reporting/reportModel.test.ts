import { createAssessment, createNearbyFault, createSiteData } from '../../test/builders';
import { getCodeMilestones } from '../datasets/codeTimelines';
import { LANGUAGES } from '../i18n/languages';
import { createTranslator } from '../i18n/translator';
import { IRREGULARITIES, WARNING_SIGNS } from '../risk/building';
import { buildReportModel } from './reportModel';
import type { ReportModel } from './reportTypes';

const NO_EARTHQUAKES = { ...createSiteData().earthquakes, count: 0, largest: [] };
const LOW_HAZARD_SITE = { nearestFault: null, groundMotion: null, earthquakes: NO_EARTHQUAKES };

function buildReport(options?: Parameters<typeof createAssessment>[0]): ReportModel {
  return buildReportModel(createAssessment(options), createTranslator('en', 'KM'));
}

function buildCountryReport(countryCode: string, constructionYear = 2010): ReportModel {
  return buildReport({
    input: { countryCode, constructionYear },
    site: { codeMilestones: getCodeMilestones(countryCode) },
  });
}

describe('the summary', () => {
  it('names the three high factors that add the most points', () => {
    const { score } = buildReport({
      input: { constructionYear: 1994, soilClass: 'ZD', isSoilAssumed: true },
      site: {
        nearestFault: createNearbyFault({ distanceKm: 11.8 }),
        groundMotion: { pga475: 0.537, ss475: 1.3 },
      },
    });

    expect(score.summary).toBe(
      'Biggest contributors: a nearby fault, assumed soft soil and strong expected shaking.',
    );
  });

  it('names no factor when none is high', () => {
    expect(buildReport({ site: LOW_HAZARD_SITE }).score.summary).toMatch(/^No single factor/);
  });

  it('does not call the rules older where they are unknown', () => {
    const { score } = buildReport({ site: { ...LOW_HAZARD_SITE, codeMilestones: null } });

    expect(score.summary).toBe('Biggest contributors: unknown building rules.');
  });
});

describe('the cautions beside the score', () => {
  it('are absent for a building with nothing assumed, missing or referred', () => {
    expect(buildReport().score.cautions).toEqual([]);
  });

  it('tell the user not to rely on a low score that has a referral', () => {
    const { score } = buildReport({ input: { warningSigns: ['TILT'] }, site: LOW_HAZARD_SITE });

    expect(score.band).toBe('LOW');
    expect(score.cautions[0]).toMatch(/^Do not rely on this score/);
  });

  it('say that earthquakes can happen where no fault is mapped', () => {
    expect(buildReport({ site: LOW_HAZARD_SITE }).score.cautions).toEqual([
      expect.stringContaining('Earthquakes can still happen here'),
    ]);
  });

  it.each([
    ['near a subduction zone', { isNearSubductionZone: true }],
    ['after large earthquakes with no mapped fault', { nearestFault: null }],
  ])('say that the score may be too low %s', (_description, site) => {
    expect(buildReport({ site }).score.cautions).toEqual([expect.stringMatching(/may be too low/)]);
  });

  it('say that an older building may be weaker where the rules are unknown', () => {
    expect(buildReport({ site: { codeMilestones: null } }).score.cautions).toEqual([
      expect.stringContaining('may be weaker than its score suggests'),
    ]);
  });

  it('give the range of scores for assumed soil', () => {
    const { score } = buildReport({ input: { soilClass: 'ZD', isSoilAssumed: true } });

    expect(score.cautions).toEqual([expect.stringContaining('between 27 and 40')]);
  });
});

describe('the referral', () => {
  it('says what the answers cannot show when there is none', () => {
    expect(buildReport().referral).toMatchObject({
      level: null,
      tone: 'NEUTRAL',
      title: 'Hidden defects are not ruled out',
    });
  });

  it('gives one sentence per reason', () => {
    const { referral } = buildReport({
      input: { warningSigns: ['TILT'], soilClass: 'ZE' },
      site: { nearestFault: createNearbyFault({ distanceKm: 0.4 }) },
    });

    expect(referral.reasons).toEqual([
      'Leaning can mean that the foundations or frame are moving.',
      'A mapped active fault is less than 1 km away.',
      'The score is 50 or more.',
    ]);
  });
});

describe('the actions', () => {
  it('start with the referral’s, each with its cost and who acts', () => {
    const { actions } = buildReport({ input: { irregularities: ['SOFT_STOREY'] } });

    expect(actions.first.map(({ title, cost, actor }) => [title, cost.label, actor])).toEqual([
      ['Get a structural assessment', 'Medium cost', 'All owners'],
      ['Remove no ground-floor walls', 'Low cost', 'All owners'],
      ['Strengthen the ground floor', 'Very high cost', 'All owners'],
    ]);
  });

  it('leave out an empty group', () => {
    expect(buildReport().actions.groups.map(({ key }) => key)).toEqual(['GENERAL']);
  });
});

describe('whom to call', () => {
  it.each([
    ['TR', /Law 6306 has legal consequences, and only an owner can request it.*112/],
    ['JP', /耐震診断.*119/],
    ['US', /building department.*911/],
    ['PT', /projeto de estabilidade.*112/],
  ])('has a note for %s', (countryCode, expectedText) => {
    expect(buildCountryReport(countryCode).contacts.paragraphs.join(' ')).toMatch(expectedText);
  });

  it('is general elsewhere', () => {
    expect(buildCountryReport('DE').contacts.paragraphs).toEqual([
      expect.stringContaining('licensed structural engineer'),
    ]);
  });
});

describe('the site', () => {
  it('names an unnamed fault as such', () => {
    const { fault } = buildReport({ site: { nearestFault: createNearbyFault({ name: null }) } });

    expect(fault).toMatchObject({
      name: 'Unnamed fault',
      distance: '20.0 km',
      details: ['Right-lateral strike-slip', '20 mm a year'],
    });
  });

  it('gives each notice its own radius', () => {
    const report = buildReport({ site: { nearestFault: null, isNearSubductionZone: true } });

    expect(report.siteNotices.map(({ title }) => title)).toEqual([
      'No mapped fault within 60 km',
      'Subduction zone within 300 km',
    ]);
  });

  it('lists the largest earthquakes with the catalogue’s years', () => {
    const { earthquakes } = buildReport();

    expect(earthquakes.summary).toMatch(/^4 earthquakes .* within 150 km/);
    expect(earthquakes.largest[0]).toEqual({
      magnitude: 'M 7.4',
      year: '1990',
      distance: '90 km',
    });
    expect(earthquakes.note).toContain('1900 to 2023');
  });

  it('does not present an empty catalogue as an absence of earthquakes', () => {
    expect(buildReport({ site: LOW_HAZARD_SITE }).earthquakes.summary).toMatch(
      /does not rule one out/,
    );
  });

  it('gives the design class with the soil that it depends on', () => {
    const { zone } = buildReport({ input: { soilClass: 'ZD', isSoilAssumed: true } });

    expect(zone.values.map(({ value }) => value)).toEqual(['0.300 g', '1']);
    expect(zone.note).toContain('depends on the soil class, here ZD, assumed');
  });
});

describe('the code section', () => {
  it('names the probable code and adds the country’s caveat', () => {
    const { code } = buildReport({ input: { constructionYear: 1994 } });

    expect(code.summary).toBe('Probably designed under ABYYHY 1975.');
    expect(code.notes).toEqual([
      expect.stringContaining('not that the builder followed them'),
      expect.stringContaining('amnesties'),
    ]);
  });

  it('warns that a building finished just after a change may follow the earlier rules', () => {
    const { code } = buildReport({ input: { constructionYear: 2000 } });

    expect(code.notes[0]).toMatch(/^The rules changed in 1998/);
  });

  it('does not credit a code that was never enforced', () => {
    expect(buildCountryReport('PK', 1995).code.summary).toMatch(/without earthquake rules/);
  });

  it('labels each period with its years', () => {
    const years = buildReport().code.timeline?.periods.map((period) => period.years);

    expect(years).toEqual(['Before 1940', '1940–1997', 'From 1998']);
  });

  it.each([
    [1850, 0],
    [1939, 0],
    [1940, 1],
    [1997, 1],
    [1998, 2],
    [2027, 2],
  ])('puts the marker for %i inside period %i', (constructionYear, expectedIndex) => {
    const { periods, markerRatio } = buildReport({ input: { constructionYear } }).code.timeline!;

    expect(periods.findIndex(({ isActive }) => isActive)).toBe(expectedIndex);
    expect(Math.floor(markerRatio * periods.length)).toBe(expectedIndex);
  });

  it('warns about older buildings in a country without a timeline', () => {
    expect(buildCountryReport('FJ').code).toMatchObject({
      timeline: null,
      summary: expect.stringContaining('may have been designed with no earthquake rules'),
    });
  });
});

describe('the answers', () => {
  it('mark the assumed soil and nothing else', () => {
    const { answers } = buildReport({ input: { soilClass: 'ZD', isSoilAssumed: true } });

    expect(answers.rows.filter(({ isAssumed }) => isAssumed)).toEqual([
      { key: 'soilClass', label: 'Soil class', value: 'ZD, assumed', isAssumed: true },
    ]);
  });

  it('leave out empty notes and the accuracy of a pin', () => {
    const keys = buildReport({ input: { accuracyM: null } }).answers.rows.map(({ key }) => key);

    expect(keys).not.toContain('accuracyM');
    expect(keys).not.toContain('notes');
  });
});

describe('a report with every finding', () => {
  const assessment = createAssessment({
    input: { irregularities: [...IRREGULARITIES], warningSigns: [...WARNING_SIGNS] },
    site: { nearestFault: createNearbyFault({ distanceKm: 0.05 }), isNearSubductionZone: true },
  });

  it.each(LANGUAGES)('has no unfilled placeholder in %s', (language) => {
    const text = JSON.stringify(buildReportModel(assessment, createTranslator(language, 'MI')));

    expect(text).not.toMatch(/\{\{|undefined|NaN/);
  });
});
