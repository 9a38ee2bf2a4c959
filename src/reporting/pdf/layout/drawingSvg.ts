import type { Drawing, Shape, Size } from '../../../graphics/shapes';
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

export function renderDrawing(drawing: Drawing, { width, height }: Size = drawing): Html {
  const viewBox = `0 0 ${drawing.width} ${drawing.height}`;
  return html`<svg width="${width}" height="${height}" viewBox="${viewBox}">
    ${renderShapes(drawing.shapes)}
  </svg>`;
}
