import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import * as materialIcons from '@mdi/js';
import { Resvg } from '@resvg/resvg-js';

import { createLogoDrawing, drawLogoMark } from '../src/graphics/logoDrawing';
import { renderShapes } from '../src/reporting/pdf/layout/drawingSvg';
import { type Html, html } from '../src/reporting/pdf/layout/html';
import * as reportIcons from '../src/reporting/reportIcons';
import { LOGO_COLORS } from '../src/theme/illustrationColors';
import { PROJECT_DIRECTORY } from './data/paths';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/images');
const OUTLINE_FILE = path.join(PROJECT_DIRECTORY, 'src/reporting/pdf/iconOutlines.json');
const ICON_SIZE_PX = 1024;

/** Android may crop an adaptive icon to the circle that spans its central 61%. */
const ADAPTIVE_SAFE_ZONE_TRANSFORM = 'translate(17 17) scale(0.66)';

/** Luminance becomes opacity in the themed icon, so the black windows are cut out. */
const MASK_COLORS: typeof LOGO_COLORS = {
  background: 'black',
  top: 'white',
  litFace: 'gainsboro',
  frontFace: 'silver',
  shadedFace: 'gray',
  window: 'black',
  fault: 'white',
};

const mark = renderShapes(drawLogoMark(LOGO_COLORS));

const ICONS: Record<string, Html> = {
  icon: html`<rect width="100" height="100" fill="${LOGO_COLORS.background}" />${mark}`,
  'adaptive-icon': html`<g transform="${ADAPTIVE_SAFE_ZONE_TRANSFORM}">${mark}</g>`,
  'monochrome-icon': html`
    <mask id="mark">
      <g transform="${ADAPTIVE_SAFE_ZONE_TRANSFORM}">${renderShapes(drawLogoMark(MASK_COLORS))}</g>
    </mask>
    <rect width="100" height="100" fill="white" mask="url(#mark)" />
  `,
  // Android 12 and later crop the splash icon to a circle too.
  'splash-icon': html`<g transform="${ADAPTIVE_SAFE_ZONE_TRANSFORM}"
    >${renderShapes(createLogoDrawing().shapes)}</g
  >`,
};

function writeAppIcons(): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, content] of Object.entries(ICONS)) {
    const svg = html`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
      ${content}
    </svg>`;
    const image = new Resvg(svg.toString(), {
      fitTo: { mode: 'width', value: ICON_SIZE_PX },
      font: { loadSystemFonts: false },
    }).render();
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), image.asPng());
  }
}

/** The PDF cannot use the app's icon font, and Metro would bundle all 7,000 outlines of @mdi/js. */
function writeReportIconOutlines(): void {
  const outlinesByExportName: Record<string, unknown> = materialIcons;
  const names = Object.values(reportIcons).flatMap((icons) => Object.values<string>(icons));
  const entries = names.sort().map((name) => {
    const exportName = `mdi-${name}`.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
    const outline = outlinesByExportName[exportName];
    if (!outline) throw new Error(`@mdi/js has no export ${exportName} for the icon "${name}"`);
    return [name, outline];
  });
  writeFileSync(OUTLINE_FILE, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}

writeAppIcons();
writeReportIconOutlines();
