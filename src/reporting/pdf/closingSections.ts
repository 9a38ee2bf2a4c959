import { isolateLtrText } from '../../i18n/bidi';
import type { Translator } from '../../i18n/translator';
import { buildCredits, type Credit } from '../credits';
import type { ReportModel } from '../reportTypes';
import {
  createRow,
  createTableRow,
  createSecondaryText,
  createStack,
  createText,
  type PdfElement,
} from './layout/elements';
import type { Section } from './layout/pagination';
import { COLUMN_GAP, createNote, createParagraph, createShortSection } from './parts';

function createCreditRow({ title, source, note, license }: Credit): PdfElement {
  const details = createStack([
    createText(source, 'caption', { isIsolated: true }),
    createSecondaryText(note, 'caption'),
    license &&
      createSecondaryText(`${license.name} · ${isolateLtrText(license.url)}`, 'caption', {
        isIsolated: true,
      }),
  ]);
  return createTableRow(
    createRow([{ width: 170, content: createText(title, 'label') }, details], COLUMN_GAP),
    5,
  );
}

function removeDuplicates(texts: string[]): string[] {
  return [...new Set(texts)];
}

/** The method, its limits and the data credits, with which every PDF ends. */
export function createClosingSections(reports: ReportModel[], translator: Translator): Section[] {
  const { t } = translator;
  const limits = removeDuplicates(reports.flatMap((report) => report.limits.paragraphs));
  const datasetVersions = removeDuplicates(reports.map((report) => report.datasetVersion));
  return [
    createShortSection(
      t('method.title'),
      [t('method.intro'), ...limits, t('about.modelWritten.body')].map(createParagraph),
    ),
    createShortSection(t('about.sources'), [
      ...buildCredits(translator).map(createCreditRow),
      createNote(datasetVersions.join(' · ')),
    ]),
  ];
}
