import { z } from 'zod';

import {
  type BuildingInput,
  IRREGULARITIES,
  MAX_FLOORS,
  MIN_CONSTRUCTION_YEAR,
  MIN_FLOORS,
  SOIL_CLASSES,
  STRUCTURE_TYPES,
  WARNING_SIGNS,
} from '../../src/risk/building';

const MAX_REPORTED_ISSUE_COUNT = 20;

/** A repeated irregularity would be scored twice, which the form cannot produce. */
function removeDuplicates<Value>(values: Value[]): Value[] {
  return [...new Set(values)];
}

function createRowSchema(defaultYear: number): z.ZodType<SurveyRow> {
  return z
    .object({
      lat: z.number().min(-90).max(90),
      lon: z.number().min(-180).max(180),
      constructionYear: z.int().min(MIN_CONSTRUCTION_YEAR),
      floors: z.int().min(MIN_FLOORS).max(MAX_FLOORS),
      soilClass: z.enum(SOIL_CLASSES),
      structureType: z.enum(STRUCTURE_TYPES),
      irregularities: z.array(z.enum(IRREGULARITIES)).transform(removeDuplicates),
      warningSigns: z.array(z.enum(WARNING_SIGNS)).transform(removeDuplicates).default([]),
      countryCode: z
        .string()
        .regex(/^[A-Za-z]{2}$/, 'Expected an ISO 3166-1 alpha-2 code')
        .toUpperCase()
        .nullable()
        .default(null),
      currentYear: z.int().default(defaultYear),
    })
    .refine((row) => row.constructionYear <= row.currentYear, {
      path: ['constructionYear'],
      error: 'Later than currentYear',
    });
}

export interface SurveyRow extends Omit<
  BuildingInput,
  'name' | 'notes' | 'accuracyM' | 'isSoilAssumed' | 'countryCode'
> {
  /** Null to resolve it from the coordinates. */
  countryCode: string | null;
  currentYear: number;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch (cause) {
    throw new Error(`The input is not valid JSON: ${(cause as Error).message}`, { cause });
  }
}

/** Throws an error that names each invalid field by its zero-based row, as in `[3].floors`. */
export function parseSurveyRows(text: string, defaultYear: number): SurveyRow[] {
  const result = z
    .array(createRowSchema(defaultYear), 'The input must be a JSON array of buildings')
    .safeParse(parseJson(text));
  if (result.success) return result.data;

  const { issues } = result.error;
  const lines = issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) =>
      path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message,
    );
  if (issues.length > lines.length) lines.push(`${issues.length - lines.length} more errors`);
  throw new Error(lines.join('\n'));
}
