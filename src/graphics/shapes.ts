export type Point = [x: number, y: number];

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

/** One SVG path. Repeated parts share a shape, so a tower has no more shapes than a house. */
export interface Shape {
  path: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

/** Shapes in painting order, in a coordinate space of `width` by `height`. */
export interface Drawing extends Size {
  shapes: Shape[];
}

export function fillPaths(fill: string, paths: string[], opacity?: number): Shape {
  return { path: paths.join(''), fill, opacity };
}

export function strokePaths(
  stroke: string,
  strokeWidth: number,
  paths: string[],
  opacity?: number,
): Shape {
  return { path: paths.join(''), stroke, strokeWidth, opacity };
}

export function createDrawing({ width, height }: Size, shapes: Shape[]): Drawing {
  return { width, height, shapes: shapes.filter((shape) => shape.path !== '') };
}

/** A template tag for path data that rounds each number to two decimals. */
export function formatPath(commands: TemplateStringsArray, ...values: number[]): string {
  return String.raw(commands, ...values.map((value) => Math.round(value * 100) / 100));
}

export function traceLine(...points: Point[]): string {
  return `M${points.map(([x, y]) => formatPath`${x} ${y}`).join('L')}`;
}

export function tracePolygon(...points: Point[]): string {
  return `${traceLine(...points)}Z`;
}

export function traceRect(x: number, y: number, width: number, height: number): string {
  return formatPath`M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function traceBox({ x, y, width, height }: Box, cornerRadius = 0): string {
  if (cornerRadius === 0) {
    return traceRect(x, y, width, height);
  }
  const r = Math.min(cornerRadius, width / 2, height / 2);
  return [
    formatPath`M${x + r} ${y}H${x + width - r}a${r} ${r} 0 0 1 ${r} ${r}`,
    formatPath`V${y + height - r}a${r} ${r} 0 0 1 ${-r} ${r}`,
    formatPath`H${x + r}a${r} ${r} 0 0 1 ${-r} ${-r}V${y + r}a${r} ${r} 0 0 1 ${r} ${-r}Z`,
  ].join('');
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const traceHalf = (direction: number): string =>
    formatPath`a${radiusX} ${radiusY} 0 0 1 ${2 * direction * radiusX} 0`;
  return `${formatPath`M${x - radiusX} ${y}`}${traceHalf(1)}${traceHalf(-1)}Z`;
}

/** Returns the part of `box` that is given in fractions of its width and height. */
export function getSubBox(box: Box, x: number, y: number, width: number, height: number): Box {
  return {
    x: box.x + x * box.width,
    y: box.y + y * box.height,
    width: width * box.width,
    height: height * box.height,
  };
}

/** Returns the point of `box` that is given in fractions of its width and height. */
export function getPoint(box: Box, x: number, y: number): Point {
  return [box.x + x * box.width, box.y + y * box.height];
}

export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export interface Cell extends Box {
  row: number;
  column: number;
}

export function splitIntoCells(box: Box, rowCount: number, columnCount: number): Cell[] {
  return createRange(rowCount).flatMap((row) =>
    createRange(columnCount).map((column) => ({
      ...getSubBox(box, column / columnCount, row / rowCount, 1 / columnCount, 1 / rowCount),
      row,
      column,
    })),
  );
}

/** A repeatable pseudo-random value in [0, 1), so that a drawing never changes between renders. */
export function getNoise({ row, column }: Cell, seed = 0): number {
  const value = Math.sin(row * 12.9898 + column * 78.233 + seed * 37.719 + 1) * 43758.5453;
  return value - Math.floor(value);
}
