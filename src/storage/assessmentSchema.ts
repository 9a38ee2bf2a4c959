import { z } from 'zod';

import {
  type Assessment,
  FACTOR_KEYS,
  REFERRAL_LEVELS,
  REFERRAL_REASONS,
  RISK_BANDS,
  SITE_NOTICES,
} from '../risk/assessment';
import {
  IRREGULARITIES,
  MAX_FLOORS,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MIN_CONSTRUCTION_YEAR,
  MIN_FLOORS,
  SOIL_CLASSES,
  STRUCTURE_TYPES,
  WARNING_SIGNS,
} from '../risk/building';
import { RECOMMENDATION_KEYS } from '../risk/recommendationCatalog';
import { CODE_LEVELS, SLIP_TYPES } from '../risk/site';

/** Ids become storage keys and path segments, so they hold no separator. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

/** The fixed precision makes timestamps sort chronologically as strings. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

const inputSchema = coordinatesSchema.extend({
  accuracyM: z.number().nullable(),
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  countryCode: z.string().regex(/^[A-Z]{2}$/),
  constructionYear: z.int().min(MIN_CONSTRUCTION_YEAR),
  floors: z.int().min(MIN_FLOORS).max(MAX_FLOORS),
  soilClass: z.enum(SOIL_CLASSES),
  isSoilAssumed: z.boolean(),
  structureType: z.enum(STRUCTURE_TYPES),
  irregularities: z.array(z.enum(IRREGULARITIES)),
  warningSigns: z.array(z.enum(WARNING_SIGNS)),
  notes: z.string().max(MAX_NOTES_LENGTH),
});

const factorSchema = z.object({
  key: z.enum(FACTOR_KEYS),
  value: z.string(),
  subScore: z.number(),
  weight: z.number(),
  included: z.boolean(),
});

const faultSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  slipType: z.enum(SLIP_TYPES),
  slipRateMmPerYear: z.number().nullable(),
  distanceKm: z.number(),
  closestPoint: z.object({ lat: z.number(), lon: z.number() }),
});

const earthquakeHistorySchema = z.object({
  count: z.number(),
  largest: z.array(z.object({ year: z.number(), magnitude: z.number(), distanceKm: z.number() })),
  catalogStartYear: z.number(),
  catalogEndYear: z.number(),
});

const milestoneSchema = z.object({
  year: z.number(),
  level: z.enum(CODE_LEVELS),
  codeName: z.string().nullable(),
});

const recommendationKeysSchema = z.array(z.enum(RECOMMENDATION_KEYS));

/**
 * Parsing emits keys in the order declared here, and record checksums depend on that order. Adding,
 * removing or moving a key therefore needs a new `SCHEMA_VERSION`.
 */
export const assessmentSchema: z.ZodType<Assessment> = z.object({
  id: idSchema,
  buildingId: idSchema,
  createdAt: timestampSchema,
  input: inputSchema,
  assessmentYear: z.int(),
  score: z.int().min(0).max(100),
  band: z.enum(RISK_BANDS),
  factors: z.array(factorSchema).length(FACTOR_KEYS.length),
  referral: z
    .object({ level: z.enum(REFERRAL_LEVELS), reasons: z.array(z.enum(REFERRAL_REASONS)) })
    .nullable(),
  siteNotices: z.array(z.enum(SITE_NOTICES)),
  recommendations: z.object({
    REFERRAL: recommendationKeysSchema,
    FACTOR: recommendationKeysSchema,
    GENERAL: recommendationKeysSchema,
  }),
  datasetVersion: z.string(),
  nearestFault: faultSchema.nullable(),
  isNearSubductionZone: z.boolean(),
  groundMotion: z.object({ pga475: z.number(), ss475: z.number() }).nullable(),
  earthquakes: earthquakeHistorySchema,
  code: z.object({ milestone: milestoneSchema, levelChanges: z.array(milestoneSchema) }).nullable(),
});
