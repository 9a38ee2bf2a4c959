import type { SoilClass } from './building';

/** The earthquake design class (DTS) of Türkiye's 2018 code; 1 is the most demanding. */
type DesignClass = 1 | 2 | 3 | 4;

const SS_COLUMN_STEP_G = 0.25;

/** TBDY 2018, table 2.1: the site coefficient Fs at Ss = 0.25, 0.50, … 1.50 g. */
const SITE_COEFFICIENTS: Record<SoilClass, number[]> = {
  ZA: [0.8, 0.8, 0.8, 0.8, 0.8, 0.8],
  ZB: [0.9, 0.9, 0.9, 0.9, 0.9, 0.9],
  ZC: [1.3, 1.3, 1.2, 1.2, 1.2, 1.2],
  ZD: [1.6, 1.4, 1.2, 1.1, 1.0, 1.0],
  ZE: [2.4, 1.7, 1.3, 1.1, 0.9, 0.8],
};

/** The first row that matches applies. */
const DESIGN_CLASSES = [
  { minSds: 0.75, designClass: 1 },
  { minSds: 0.5, designClass: 2 },
  { minSds: 0.33, designClass: 3 },
] as const;

/** Linear between the table's columns and constant beyond them. */
export function getSiteCoefficient(ss475: number, soilClass: SoilClass): number {
  const row = SITE_COEFFICIENTS[soilClass];
  const position = Math.min(Math.max(ss475 / SS_COLUMN_STEP_G - 1, 0), row.length - 1);
  // Only the two columns beside `position` get a weight above 0.
  return row.reduce(
    (sum, coefficient, column) => sum + coefficient * Math.max(0, 1 - Math.abs(column - position)),
    0,
  );
}

export function getDesignClass(ss475: number, soilClass: SoilClass): DesignClass {
  const sds = ss475 * getSiteCoefficient(ss475, soilClass);
  return DESIGN_CLASSES.find(({ minSds }) => sds >= minSds)?.designClass ?? 4;
}
