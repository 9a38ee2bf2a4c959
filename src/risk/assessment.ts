import { type BuildingInput, WARNING_SIGNS } from './building';
import type { RecommendationKey } from './recommendationCatalog';
import type { CodeMilestone, SiteData } from './site';

export const RISK_BANDS = ['LOW', 'MODERATE', 'HIGH', 'VERY_HIGH'] as const;
export type RiskBand = (typeof RISK_BANDS)[number];

export const FACTOR_KEYS = [
  'FAULT',
  'AGE',
  'CODE',
  'SOIL',
  'STRUCTURE',
  'REGULARITY',
  'ZONE',
  'FLOORS',
] as const;
export type FactorKey = (typeof FACTOR_KEYS)[number];

export interface FactorResult {
  key: FactorKey;
  /** The scored input in a language-neutral form, such as "ZD" or "33"; empty when unknown. */
  value: string;
  /** From 0 to 100, unrounded. */
  subScore: number;
  /** Share of the total after renormalisation; 0 when the factor is excluded. */
  weight: number;
  included: boolean;
}

export const REFERRAL_LEVELS = ['ADVISED', 'URGENT'] as const;
export type ReferralLevel = (typeof REFERRAL_LEVELS)[number];

export const REFERRAL_REASONS = [
  ...WARNING_SIGNS,
  'SOFT_STOREY',
  'SHORT_COLUMNS',
  'TORSION',
  'MASONRY_UNREINFORCED',
  'OLDER_CONCRETE',
  'ON_FAULT',
  'HIGH_SCORE',
] as const;
export type ReferralReason = (typeof REFERRAL_REASONS)[number];

/** Advice to call an engineer, decided independently of the weighted score. */
export interface Referral {
  level: ReferralLevel;
  reasons: ReferralReason[];
}

export const SITE_NOTICES = ['ON_FAULT', 'NO_MAPPED_FAULT', 'SUBDUCTION_ZONE'] as const;
export type SiteNotice = (typeof SITE_NOTICES)[number];

export const RECOMMENDATION_GROUPS = ['REFERRAL', 'FACTOR', 'GENERAL'] as const;
export type RecommendationGroup = (typeof RECOMMENDATION_GROUPS)[number];

/** The code edition that applied in the construction year, and the country's changes of level. */
export interface CodeContext {
  milestone: CodeMilestone;
  levelChanges: CodeMilestone[];
}

/** The engine's output, with a snapshot of its input so that it reads the same later. */
export interface AssessmentResult extends Omit<SiteData, 'codeMilestones'> {
  input: BuildingInput;
  /** The calendar year from which the building's age was counted. */
  assessmentYear: number;
  score: number;
  band: RiskBand;
  /** One entry per `FACTOR_KEYS` member, in that order. */
  factors: FactorResult[];
  /** Null for a country without a timeline. */
  code: CodeContext | null;
  referral: Referral | null;
  siteNotices: SiteNotice[];
  recommendations: Record<RecommendationGroup, RecommendationKey[]>;
}

export interface Assessment extends AssessmentResult {
  id: string;
  buildingId: string;
  /** ISO 8601. */
  createdAt: string;
}
