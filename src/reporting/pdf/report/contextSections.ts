import type { Translator } from '../../../i18n/translator';
import type {
  CodeSection,
  CodeTimeline,
  EarthquakeSection,
  ReportModel,
  ZoneSection,
} from '../../reportTypes';
import {
  addTopMargin,
  COLORS,
  createFixedHeightElement,
  createRow,
  createSecondaryText,
  createStack,
  createText,
  getTextWidth,
  type PdfElement,
} from '../layout/elements';
import { html } from '../layout/html';
import type { Section } from '../layout/pagination';
import {
  createHeading,
  createNote,
  createNotice,
  createParagraph,
  createShortSection,
  createValueCards,
} from '../parts';

const MARKER_HEIGHT = 30;

export function createSiteNoticeSection({ siteNotices }: ReportModel, { t }: Translator): Section {
  return {
    heading: createHeading(t('pdf.siteTitle')),
    blocks: siteNotices.map((notice) => addTopMargin(createNotice(notice), 8)),
  };
}

export function createEarthquakeSection({
  title,
  summary,
  largest,
  note,
}: EarthquakeSection): Section {
  const values = largest.map(({ magnitude, year, distance }) => ({
    label: `${year} · ${distance}`,
    value: magnitude,
  }));
  return createShortSection(title, [
    createParagraph(summary),
    values.length > 0 && createValueCards(values),
    createNote(note),
  ]);
}

/** An excluded zone has no section, because its factor row gives the reason. */
export function createZoneSections({ title, values, note }: ZoneSection): Section[] {
  if (values.length === 0) return [];
  return [createShortSection(title, [createValueCards(values), createNote(note)])];
}

function createYearMarker({ markerLabel, markerRatio }: CodeTimeline): PdfElement {
  return (width) => {
    const labelWidth = getTextWidth(markerLabel, 'label') + 20;
    const tipOffset = markerRatio * width;
    const labelOffset = Math.min(Math.max(0, tipOffset - labelWidth / 2), width - labelWidth);
    const label = createText(markerLabel, 'label', { color: COLORS.card, align: 'center' });
    const labelStyle = `margin-inline-start:${labelOffset}px;width:${labelWidth}px;padding:3px 0;border-radius:8px;background:${COLORS.text}`;
    const tipStyle = `margin-inline-start:${tipOffset - 1}px;width:2px;height:8px;background:${COLORS.text}`;
    const markup = html`<div style="${labelStyle}">${label(labelWidth).markup}</div>
      <div style="${tipStyle}"></div>`;
    return createFixedHeightElement(markup, MARKER_HEIGHT)(width);
  };
}

function createTimeline(timeline: CodeTimeline): PdfElement {
  const periods = timeline.periods.map(({ tone, label, years, isActive }) => {
    const { fill, tint, text } = COLORS.tones[tone];
    const barStyle = `height:10px;border-radius:5px;background:${isActive ? fill : tint}`;
    const caption = createStack([
      isActive
        ? createText(label, 'label', { color: text })
        : createSecondaryText(label, 'caption'),
      createSecondaryText(years, 'caption'),
    ]);
    return createStack(
      [createFixedHeightElement(html`<div style="${barStyle}"></div>`, 10), caption],
      4,
    );
  });
  return createStack([createYearMarker(timeline), createRow(periods, 4)]);
}

export function createCodeSection({ title, summary, timeline, notes }: CodeSection): Section {
  return createShortSection(title, [
    createParagraph(summary),
    timeline && addTopMargin(createTimeline(timeline), 8),
    ...notes.map(createNote),
  ]);
}
