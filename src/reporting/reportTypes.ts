import type {
  FactorKey,
  RecommendationGroup,
  ReferralLevel,
  RiskBand,
  SiteNotice,
} from '../risk/assessment';
import type { BuildingInput } from '../risk/building';
import type { RecommendationKey } from '../risk/recommendationCatalog';
import type { CodeLevel } from '../risk/site';
import type { Tone } from '../theme/colors';
import type { ReportIcon } from './reportIcons';

// Every string is translated and formatted plain text. Names and notes in it are not escaped.

export interface LabelledValue {
  label: string;
  value: string;
}

export interface ScoreSection {
  title: string;
  value: number;
  valueText: string;
  band: RiskBand;
  bandLabel: string;
  /** One sentence that names the factors that add the most. */
  summary: string;
  bandMeaning: string;
  /** Reasons why this score may mislead. They belong beside the score. */
  cautions: string[];
  /** The site's share, then the building's. The points add up to `value`. */
  shares: { key: 'SITE' | 'BUILDING'; label: string; points: number; pointsText: string }[];
}

export interface ReportNotice {
  icon: ReportIcon;
  tone: Tone;
  title: string;
  body: string;
}

/** Without a referral, `level` is null and the text says what the answers cannot show. */
export interface ReferralSection extends ReportNotice {
  level: ReferralLevel | null;
  reasons: string[];
}

export interface CostBandRow {
  /** From 1 to 4. */
  level: number;
  label: string;
  meaning: string;
}

export interface ActionRow {
  key: RecommendationKey;
  icon: ReportIcon;
  tone: Tone;
  title: string;
  body: string;
  cost: CostBandRow;
  actor: string;
}

interface ActionGroup {
  key: RecommendationGroup;
  title: string;
  actions: ActionRow[];
}

export interface ActionsSection {
  firstTitle: string;
  /** The first three actions of `groups`. */
  first: ActionRow[];
  title: string;
  /** Empty groups are left out. */
  groups: ActionGroup[];
  /** Follows the last group. */
  note: string;
  costTitle: string;
  costBands: CostBandRow[];
}

export interface FactorRow {
  key: FactorKey;
  icon: ReportIcon;
  tone: Tone;
  label: string;
  value: string;
  explanation: string;
  included: boolean;
  /** Rounded, from 0 to 100; 0 when the factor is excluded. */
  subScore: number;
  /** A dash when the factor is excluded. */
  subScoreText: string;
  /** Such as "22.2%"; a dash when the factor is excluded. */
  weightText: string;
}

export interface FaultSection {
  title: string;
  /** The fault's name, "Unnamed fault", or that none is mapped in range. */
  name: string;
  distance: string | null;
  /** Slip type and slip rate, where known. */
  details: string[];
}

export interface EarthquakeSection {
  title: string;
  summary: string;
  largest: { magnitude: string; year: string; distance: string }[];
  note: string;
}

export interface CodeTimeline {
  /** In order of time, to be drawn at equal widths. */
  periods: { level: CodeLevel; tone: Tone; label: string; years: string; isActive: boolean }[];
  markerLabel: string;
  /** The construction year's position along the whole bar, from 0 to 1. */
  markerRatio: number;
}

export interface CodeSection {
  title: string;
  summary: string;
  /** Null for a country without a timeline. */
  timeline: CodeTimeline | null;
  notes: string[];
}

export interface ZoneSection {
  title: string;
  /** PGA and design class; empty when the factor is excluded. */
  values: LabelledValue[];
  /** What the values mean, or the reason for the exclusion. */
  note: string;
}

export interface AnswerRow extends LabelledValue {
  key: keyof BuildingInput | 'coordinates';
  /** The app chose the value, and `value` says so. */
  isAssumed: boolean;
}

export interface TextSection {
  title: string;
  paragraphs: string[];
}

/** One assessment, ready to render. The Report screen and the PDF share it. */
export interface ReportModel {
  name: string;
  countryName: string;
  date: string;
  score: ScoreSection;
  referral: ReferralSection;
  actions: ActionsSection;
  contacts: TextSection;
  factors: { title: string; rows: FactorRow[] };
  fault: FaultSection;
  siteNotices: (ReportNotice & { key: SiteNotice })[];
  earthquakes: EarthquakeSection;
  code: CodeSection;
  zone: ZoneSection;
  /** Includes the coordinates, and the notes when there are any. */
  answers: { title: string; rows: AnswerRow[] };
  limits: TextSection;
  disclaimer: string;
  attribution: string;
  datasetVersion: string;
}
