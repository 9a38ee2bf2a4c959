import type { Datasets } from '../../../datasets/types';
import { buildMapGeometry, type MapGeometry } from '../../../graphics/map/geometry';
import { buildAssessmentMap } from '../../../graphics/map/overlays';
import type { MapShape } from '../../../graphics/map/shapes';
import { MAP_STYLES } from '../../../graphics/map/styles';
import type { Point } from '../../../graphics/map/types';
import { createViewport } from '../../../graphics/map/viewport';
import type { Translator } from '../../../i18n/translator';
import type { Assessment } from '../../../risk/assessment';
import { SLIP_FAMILIES, type SlipFamily } from '../../../risk/site';
import { CONTENT_WIDTH } from '../layout/document';
import {
  COLORS,
  createFixedHeightElement,
  createGrid,
  createRow,
  createStack,
  createText,
  getTextWidth,
  type PdfElement,
} from '../layout/elements';
import { type Html, html } from '../layout/html';

const MAP_SIZE = { width: CONTENT_WIDTH, height: 340 };
const MAP_INSET = 18;

/** The families' colours are alike in greyscale, so on paper each also has its own line pattern. */
const FAMILY_DASHES: Record<SlipFamily, number[]> = {
  STRIKE_SLIP: [],
  NORMAL: [7, 5],
  REVERSE: [10, 4, 0.1, 4],
  OTHER: [0.1, 4],
};

function renderShape(shape: MapShape): Html {
  const family = SLIP_FAMILIES.find((candidate) => shape.id === `traces-${candidate}`);
  const dash = (family ? FAMILY_DASHES[family] : shape.strokeDasharray)?.join(' ') || 'none';
  return html`<path
    d="${shape.d}"
    fill="${shape.fill}"
    fill-rule="evenodd"
    stroke="${shape.stroke ?? 'none'}"
    stroke-width="${shape.strokeWidth ?? 0}"
    stroke-opacity="${shape.strokeOpacity ?? 1}"
    stroke-dasharray="${dash}"
    stroke-linecap="round"
    stroke-linejoin="round"
  />`;
}

function renderLabel(text: string, { x, y }: Point): Html {
  const width = getTextWidth(text, 'label') + 6;
  return html`<rect
      x="${x - width / 2}"
      y="${y - 8}"
      width="${width}"
      height="16"
      rx="8"
      fill="${COLORS.card}"
    />
    <text
      x="${x}"
      y="${y + 4}"
      text-anchor="middle"
      font-size="11"
      font-weight="600"
      fill="${COLORS.text}"
      >${text}</text
    >`;
}

function renderBuildingMarker({ x, y }: Point): Html {
  return html`<circle
    cx="${x}"
    cy="${y}"
    r="6.5"
    fill="${COLORS.text}"
    stroke="${COLORS.card}"
    stroke-width="2.5"
  />`;
}

function renderMap({ backgroundColor, shapes, ringLabels, pins, scaleBar }: MapGeometry): Html {
  const { width, height } = MAP_SIZE;
  const scaleY = height - MAP_INSET;
  const northArrow = `M${width - MAP_INSET - 6} ${MAP_INSET}l7 20l-7 -5l-7 5Z`;
  const style = `border-radius:16px;background:${backgroundColor}`;
  return html`<svg width="${width}" height="${height}" style="${style}">
    ${shapes.map(renderShape)} ${ringLabels.map(({ text, point }) => renderLabel(text, point))}
    ${pins.map(({ point }) => renderBuildingMarker(point))}
    <rect
      x="${MAP_INSET - 8}"
      y="${scaleY - 24}"
      width="${scaleBar.width + 16}"
      height="32"
      rx="8"
      fill="${COLORS.card}"
    />
    <path
      d="M${MAP_INSET} ${scaleY - 5}v5h${scaleBar.width}v-5"
      fill="none"
      stroke="${COLORS.text}"
      stroke-width="1.5"
    />
    ${renderLabel(scaleBar.label, { x: MAP_INSET + scaleBar.width / 2, y: scaleY - 13 })}
    <path d="${northArrow}" fill="${COLORS.text}" />
  </svg>`;
}

function createLegendItem(symbol: Html, label: string): PdfElement {
  const svg = html`<svg width="32" height="16">${symbol}</svg>`;
  return createRow(
    [{ width: 32, content: createFixedHeightElement(svg, 16) }, createText(label, 'caption')],
    6,
  );
}

function createLegend({ traces }: MapGeometry, { t }: Translator): PdfElement {
  const line = { d: 'M2 8h28', fill: 'none', strokeWidth: MAP_STYLES.traceWidth };
  const familyItems = SLIP_FAMILIES.filter((family) =>
    traces.some(({ trace }) => trace.slipFamily === family),
  ).map((family) =>
    createLegendItem(
      renderShape({ ...line, id: `traces-${family}`, stroke: COLORS.faults[family] }),
      family === 'OTHER' ? t('map.legend.otherFaults') : t(`terms.slipType.${family}`),
    ),
  );
  const nearestItems = traces
    .filter(({ trace }) => trace.isHighlighted)
    .map(({ trace }) => {
      const highlight = {
        ...line,
        d: 'M7 8h18',
        id: trace.id,
        stroke: COLORS.faults[trace.slipFamily],
      };
      const symbol = html`${renderShape({ ...highlight, strokeWidth: MAP_STYLES.haloWidth, strokeOpacity: MAP_STYLES.haloOpacity })}
      ${renderShape({ ...highlight, strokeWidth: MAP_STYLES.highlightWidth })}`;
      return createLegendItem(symbol, t('report.fault.title'));
    });
  const buildingItem = createLegendItem(
    renderBuildingMarker({ x: 16, y: 8 }),
    t('pdf.thisBuilding'),
  );
  return createGrid([buildingItem, ...nearestItems, ...familyItems], 3, 3, 12);
}

export function createFaultMap(
  assessment: Assessment,
  datasets: Datasets,
  translator: Translator,
): PdfElement {
  const { camera, overlays } = buildAssessmentMap(assessment, datasets, 'region', translator);
  const geometry = buildMapGeometry({
    viewport: createViewport(camera, MAP_SIZE),
    overlays,
    land: datasets.land,
    colors: COLORS,
    translator,
  });
  return createStack(
    [
      createFixedHeightElement(renderMap(geometry), MAP_SIZE.height),
      createLegend(geometry, translator),
    ],
    8,
  );
}
