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
  addTopMargin,
  COLORS,
  createFixed,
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

const MAX_SCENE_HEIGHT = 300;
const MIN_SCENE_HEIGHT = 170;
const SCENE_PADDING = 28;

export interface Cover {
  element: PdfElement;
  /** The referral reasons that did not fit. */
  remainingReasons: string[];
}

function createScore(score: ScoreSection, { isRtl, formatNumber }: Translator): PdfElement {
  const maximumText = `/${formatNumber(MAX_SCORE)}`;
  const numerals = [
    {
      width: getTextWidth(score.valueText, 'score'),
      content: createText(score.valueText, 'score', { align: isRtl ? 'end' : 'start' }),
    },
    {
      width: getTextWidth(maximumText, 'heading'),
      content: addTopMargin(createSecondaryText(maximumText, 'heading', { isIsolated: true }), 42),
    },
  ];
  // "59/100" reads left to right in every language.
  const numeralRow = createRow(isRtl ? numerals.reverse() : numerals, 0);
  return createStack([
    createText(score.title, 'lead'),
    numeralRow,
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
  return createStack([createFixed(track, 22), createRow(labels, 4)], 2);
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

/** A page that stands alone. The drawing shrinks, then referral reasons move on, until it fits. */
export function createCover(
  model: ReportModel,
  input: BuildingInput,
  translator: Translator,
): Cover {
  const { isRtl, formatCoordinates } = translator;
  const subtitle = [model.countryName, formatCoordinates(input), model.date].join(' · ');
  const isLongName = getTextWidth(model.name, 'title') > CONTENT_WIDTH;
  const score = createScore(model.score, translator);
  const createPage = (sceneHeight: number, reasonCount: number): PdfElement =>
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
      14,
    );
  const getSpareHeight = (reasonCount: number): number =>
    CONTENT_HEIGHT - createPage(MIN_SCENE_HEIGHT, reasonCount)(CONTENT_WIDTH).height;

  let reasonCount = model.referral.reasons.length;
  while (reasonCount > 0 && getSpareHeight(reasonCount) < 0) reasonCount -= 1;
  const sceneHeight = MIN_SCENE_HEIGHT + Math.max(0, getSpareHeight(reasonCount));
  return {
    element: createPage(Math.min(MAX_SCENE_HEIGHT, sceneHeight), reasonCount),
    remainingReasons: model.referral.reasons.slice(reasonCount),
  };
}
