import type { Drawing, Shape } from '../../graphics/shapes';
import { type Html, html } from './html';

export function renderShapes(shapes: Shape[]): Html[] {
  return shapes.map(
    ({ path, fill = 'none', stroke = 'none', strokeWidth = 0, opacity = 1 }) =>
      html`<path
        d="${path}"
        fill="${fill}"
        stroke="${stroke}"
        stroke-width="${strokeWidth}"
        stroke-linecap="round"
        stroke-linejoin="round"
        opacity="${opacity}"
      />`,
  );
}

export function renderDrawing({ width, height, shapes }: Drawing): Html {
  return html`<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    ${renderShapes(shapes)}
  </svg>`;
}
