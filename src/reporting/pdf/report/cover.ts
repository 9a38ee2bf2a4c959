import { createBuildingDrawing, SCENE_GROUND_RATIO } from '../../../graphics/buildingDrawing';
import type { Translator } from '../../../i18n/translator';
import { RISK_BANDS } from '../../../risk/assessment';
import type { BuildingInput } from '../../../risk/building';
import { BAND_RANGES } from '../../../risk/score';
import { MAX_SCORE } from '../../../risk/scoringTables';
import { LIGHT_ILLUSTRATION_COLORS } from '../../../theme/illustrationColors';
import type { ActionRow, ReportModel, ScoreSection } from '../../reportTypes';
import { CONTENT_HEIGHT, CONTENT_WIDTH } from '../layout/document';
import { renderDrawing } from '../layout/drawingSvg';
import {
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
import { createCaution, createHeading, createNotice, createPill, createReasonList } from '../parts';
import { createActionRow } from './actionSections';

interface Spacing {
  sceneHeight: number;
  gap: number;
}

/** In order of preference. */
const SPACINGS: Spacing[] = [
  { sceneHeight: 300, gap: 20 },
  { sceneHeight: 270, gap: 17 },
  { sceneHeight: 240, gap: 15 },
  { sceneHeight: 200, gap: 12 },
];
const TIGHTEST_SPACING: Spacing = { sceneHeight: 165, gap: 9 };
const SCENE_PADDING = 28;
const SCORE_HEIGHT = 78;

export interface Cover {
  element: PdfElement;
  /** The referral reasons that did not fit. */
  remainingReasons: string[];
}

function createScore(score: ScoreSection, { formatNumber }: Translator): PdfElement {
  const maximumStyle = `font-size:20px;line-height:1;font-weight:400;color:${COLORS.secondaryText};padding-left:6px`;
  // "59/100" reads left to right in every language.
  const numerals = html`<p
    style="font-size:72px;line-height:${SCORE_HEIGHT}px;font-weight:700;color:${COLORS.text}"
  >
    <span dir="ltr"
      >${score.valueText}<span style="${maximumStyle}">/${formatNumber(MAX_SCORE)}</span></span
    >
  </p>`;
  return createStack([
    createText(score.title, 'lead'),
    createFixedHeightElement(numerals, SCORE_HEIGHT),
    createPill(score.bandLabel, score.band, 'lead'),
  ]);
}

function createScene(
  input: BuildingInput,
  score: PdfElement,
  height: number,
  isRtl: boolean,
): PdfElement {
  return (width) => {
    const drawing = createBuildingDrawing(
      input,
      'scene',
      { width, height },
      LIGHT_ILLUSTRATION_COLORS,
    );
    const scoreFragment = score(width / 2 - SCENE_PADDING);
    const scoreTop = (height * (1 - SCENE_GROUND_RATIO) - scoreFragment.height) / 2;
    const frameStyle = `position:relative;border-radius:24px;overflow:hidden;background:${COLORS.tones.PRIMARY.tint}`;
    const scoreStyle = `position:absolute;top:${scoreTop}px;left:${SCENE_PADDING}px;right:${SCENE_PADDING}px`;
    const markup = html`<div style="${frameStyle}">
      <div style="transform:scaleX(${isRtl ? -1 : 1})">${renderDrawing(drawing)}</div>
      <div style="${scoreStyle}">${scoreFragment.markup}</div>
    </div>`;
    return { markup, height };
  };
}

function createBandScale(score: ScoreSection, { t }: Translator): PdfElement {
  const labels = RISK_BANDS.map((band) => {
    const { min, max } = BAND_RANGES[band];
    const label = `${t(`terms.band.${band}`)} · ${t('method.range', { min, max })}`;
    return band === score.band
      ? createText(label, 'label', { align: 'center', color: COLORS.tones[band].text })
      : createSecondaryText(label, 'caption', { align: 'center' });
  });
  const segments = RISK_BANDS.map((band) => {
    const { fill, tint } = COLORS.tones[band];
    const style = `flex:1;height:12px;border-radius:6px;background:${band === score.band ? fill : tint}`;
    return html`<div style="${style}"></div>`;
  });
  const markerStyle = `position:absolute;top:0;inset-inline-start:${score.value}%;margin-inline-start:-11px;width:22px;height:22px;border-radius:11px;border:5px solid ${COLORS.text};background:${COLORS.card}`;
  const track = html`<div style="position:relative;display:flex;gap:4px;padding-top:5px">
    ${segments}
    <div style="${markerStyle}"></div>
  </div>`;
  return createStack([createFixedHeightElement(track, 22), createRow(labels, 4)], 2);
}

function createSummary({ summary, bandMeaning, cautions }: ScoreSection): PdfElement {
  return createStack(
    [
      createText(summary, 'lead'),
      createText(bandMeaning, 'body'),
      ...cautions.map((caution) => createCaution(caution)),
    ],
    4,
  );
}

function createReferral(
  { referral }: ReportModel,
  reasonCount: number,
  { t }: Translator,
): PdfElement {
  const remainingCount = referral.reasons.length - reasonCount;
  const reasons = createReasonList(referral, referral.reasons.slice(0, reasonCount));
  const overflowNote =
    remainingCount > 0 &&
    createText(t('pdf.moreFindings', { remainingCount }), 'label', {
      color: COLORS.tones[referral.tone].text,
    });
  return createNotice(referral, createStack([reasons, overflowNote], 4));
}

function createFirstActions(title: string, actions: ActionRow[]): PdfElement {
  return createStack([createHeading(title), ...actions.map(createActionRow)]);
}

/** Fits one page by reducing the spacing, then by moving reasons to `remainingReasons`. */
export function createCover(
  model: ReportModel,
  input: BuildingInput,
  translator: Translator,
): Cover {
  const { isRtl, formatCoordinates } = translator;
  const subtitle = [model.countryName, formatCoordinates(input), model.date].join(' · ');
  const isLongName = getTextWidth(model.name, 'title') > CONTENT_WIDTH;
  const score = createScore(model.score, translator);
  const createPage = ({ sceneHeight, gap }: Spacing, reasonCount: number): PdfElement =>
    createStack(
      [
        createStack([
          createText(model.name, isLongName ? 'heading' : 'title', { isIsolated: true }),
          createSecondaryText(subtitle, 'body'),
        ]),
        createScene(input, score, sceneHeight, isRtl),
        createBandScale(model.score, translator),
        createSummary(model.score),
        createReferral(model, reasonCount, translator),
        createFirstActions(model.actions.firstTitle, model.actions.first),
        createText(model.disclaimer, 'label'),
      ],
      gap,
    );
  const isFitting = (spacing: Spacing, reasonCount: number): boolean =>
    createPage(spacing, reasonCount)(CONTENT_WIDTH).height <= CONTENT_HEIGHT;

  let reasonCount = model.referral.reasons.length;
  while (reasonCount > 0 && !isFitting(TIGHTEST_SPACING, reasonCount)) reasonCount -= 1;
  const spacing = SPACINGS.find((candidate) => isFitting(candidate, reasonCount));
  return {
    element: createPage(spacing ?? TIGHTEST_SPACING, reasonCount),
    remainingReasons: model.referral.reasons.slice(reasonCount),
  };
}
