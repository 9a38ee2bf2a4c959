import { parse } from 'csv-parse/sync';

import type { HazardGrid } from '../../src/datasets/hazard';
import type { GroundMotion } from '../../src/risk/site';

const NODE_SPACING_DEGREES = 0.1;
const CELLS_PER_NODE = 4;

type HazardRow = Record<'LON' | 'LAT' | 'PGA-DD2' | 'Ss-DD2', string>;
type NodeTable = (GroundMotion | undefined)[][];

/** Returns the weights of the nodes at -1, 0, 1 and 2 for a point at `t`, from 0 to 1. */
type Kernel = (t: number) => number[];

const getCatmullRomWeights: Kernel = (t) => [
  (-(t ** 3) + 2 * t ** 2 - t) / 2,
  (3 * t ** 3 - 5 * t ** 2 + 2) / 2,
  (-3 * t ** 3 + 4 * t ** 2 + t) / 2,
  (t ** 3 - t ** 2) / 2,
];

const getLinearWeights: Kernel = (t) => [0, 1 - t, t, 0];

/** `row` and `column` are fractional node indexes. Returns null if a weighted node is missing. */
function interpolateNodes(
  nodes: NodeTable,
  row: number,
  column: number,
  getWeights: Kernel,
): GroundMotion | null {
  const rowWeights = getWeights(row % 1);
  const columnWeights = getWeights(column % 1);
  const sum = { pga475: 0, ss475: 0 };
  for (let rowOffset = 0; rowOffset < 4; rowOffset++) {
    for (let columnOffset = 0; columnOffset < 4; columnOffset++) {
      const weight = rowWeights[rowOffset]! * columnWeights[columnOffset]!;
      if (weight === 0) continue;
      const node = nodes[Math.floor(row) + rowOffset - 1]?.[Math.floor(column) + columnOffset - 1];
      if (!node) return null;
      sum.pga475 += weight * node.pga475;
      sum.ss475 += weight * node.ss475;
    }
  }
  return sum;
}

/**
 * Resamples AFAD's 0.1° table to 0.025° cells, so that the nearest cell is close to the value of an
 * official point report. Interpolation is bicubic, and bilinear along the edge of the table.
 */
export function parseHazard(csv: string): HazardGrid {
  const records = parse<HazardRow>(csv, { columns: true, bom: true });
  const origin = {
    lat: Math.min(...records.map((record) => Number(record.LAT))),
    lon: Math.min(...records.map((record) => Number(record.LON))),
  };
  const nodes: NodeTable = [];
  for (const record of records) {
    const row = Math.round((Number(record.LAT) - origin.lat) / NODE_SPACING_DEGREES);
    const column = Math.round((Number(record.LON) - origin.lon) / NODE_SPACING_DEGREES);
    (nodes[row] ??= [])[column] = {
      pga475: Number(record['PGA-DD2']),
      ss475: Number(record['Ss-DD2']),
    };
  }

  const getCellPositions = (nodeCount: number): number[] =>
    Array.from(
      { length: (nodeCount - 1) * CELLS_PER_NODE + 1 },
      (_, cellIndex) => cellIndex / CELLS_PER_NODE,
    );
  const rows = getCellPositions(nodes.length).map((row) =>
    getCellPositions(nodes[Math.floor(row)]?.length ?? 0).map(
      (column) =>
        interpolateNodes(nodes, row, column, getCatmullRomWeights) ??
        interpolateNodes(nodes, row, column, getLinearWeights),
    ),
  );
  return { origin, cellSizeDegrees: NODE_SPACING_DEGREES / CELLS_PER_NODE, rows };
}
