import {
  type Referral,
  REFERRAL_REASONS,
  type ReferralReason,
  type SiteNotice,
} from './assessment';
import type { BuildingInput, StructureType } from './building';
import { BAND_RANGES } from './score';
import type { CodeLevel } from './site';

const URGENT_REASONS: readonly ReferralReason[] = [
  'STRUCTURAL_CRACKS',
  'ALTERED_STRUCTURE',
  'TILT',
];

const CONCRETE_TYPES: readonly StructureType[] = ['RC_FRAME', 'RC_SHEAR_WALL', 'PREFAB'];

interface ReferralInputs {
  input: BuildingInput;
  codeLevel: CodeLevel | null;
  siteNotices: SiteNotice[];
  score: number;
}

export function getReferral(inputs: ReferralInputs): Referral | null {
  const { input, codeLevel, siteNotices, score } = inputs;

  // A finding is a reason when `REFERRAL_REASONS` lists it under the same name.
  const findings = new Set<string>([
    ...input.warningSigns,
    ...input.irregularities,
    input.structureType,
    ...siteNotices,
  ]);
  const isOlderCode = codeLevel === 'NONE' || codeLevel === 'EARLY';
  if (isOlderCode && CONCRETE_TYPES.includes(input.structureType)) findings.add('OLDER_CONCRETE');
  if (score >= BAND_RANGES.HIGH.min) findings.add('HIGH_SCORE');

  const reasons = REFERRAL_REASONS.filter((reason) => findings.has(reason));
  if (reasons.length === 0) return null;
  const isUrgent = reasons.some((reason) => URGENT_REASONS.includes(reason));
  return { level: isUrgent ? 'URGENT' : 'ADVISED', reasons };
}
