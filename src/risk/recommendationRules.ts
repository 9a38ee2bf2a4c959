import type { FactorKey, ReferralReason } from './assessment';
import type { BuildingInput, Irregularity, StructureType } from './building';
import type { RecommendationKey } from './recommendationCatalog';

/** In every report. They reduce injury and loss; they do not strengthen the building. */
export const BASELINE_ACTIONS: readonly RecommendationKey[] = [
  'SECURE_FURNITURE',
  'MAKE_FAMILY_PLAN',
  'PRACTISE_DRILL',
  'LEARN_SHUTOFFS',
  'STRAP_WATER_HEATER',
  'CHECK_INSURANCE',
  'SECURE_FACADE',
];

const RETROFITS: Record<StructureType, RecommendationKey> = {
  RC_FRAME: 'STRENGTHEN_CONCRETE',
  RC_SHEAR_WALL: 'STRENGTHEN_CONCRETE',
  STEEL: 'UPGRADE_STEEL_JOINTS',
  MASONRY_UNREINFORCED: 'ANCHOR_WALLS',
  MASONRY_REINFORCED: 'ANCHOR_WALLS',
  TIMBER: 'BOLT_TIMBER_FRAME',
  PREFAB: 'TIE_PRECAST_JOINTS',
};

function getIrregularityActions({
  structureType,
}: BuildingInput): Record<Irregularity, RecommendationKey[]> {
  const hasConcreteColumns = RETROFITS[structureType] === 'STRENGTHEN_CONCRETE';
  return {
    SOFT_STOREY: [
      'KEEP_GROUND_FLOOR_WALLS',
      hasConcreteColumns ? 'JACKET_SOFT_STOREY' : 'BRACE_SOFT_STOREY',
    ],
    SHORT_COLUMNS: ['FIX_SHORT_COLUMNS'],
    HEAVY_OVERHANGS: ['UNLOAD_OVERHANGS', 'SUPPORT_OVERHANGS'],
    PLAN_IRREGULARITY: ['TIE_WINGS'],
    TORSION: ['BRACE_OPEN_SIDE'],
  };
}

/** Every referral also gets `STRUCTURAL_ASSESSMENT`. */
export function getReasonActions(
  input: BuildingInput,
): Record<ReferralReason, RecommendationKey[]> {
  const { SOFT_STOREY, SHORT_COLUMNS, TORSION } = getIrregularityActions(input);
  const retrofit = RETROFITS[input.structureType];
  return {
    STRUCTURAL_CRACKS: ['URGENT_INSPECTION', 'LEAVE_IF_WORSENING', 'RECORD_DAMAGE'],
    ALTERED_STRUCTURE: ['URGENT_INSPECTION', 'LEAVE_IF_WORSENING', 'RESTORE_STRUCTURE'],
    TILT: ['URGENT_INSPECTION', 'LEAVE_IF_WORSENING', 'RECORD_DAMAGE', 'INVESTIGATE_GROUND'],
    CORROSION: [input.structureType === 'TIMBER' ? 'REPAIR_ROT' : 'REPAIR_CORROSION'],
    PREVIOUS_DAMAGE: ['FIND_REPAIR_RECORDS'],
    ADDED_FLOORS: ['COMPARE_PERMIT'],
    POUNDING: ['CHECK_NEIGHBOUR_GAP'],
    STEEP_SLOPE: ['CHECK_SLOPE'],
    UNSTABLE_GROUND: ['INVESTIGATE_GROUND'],
    ADVERSE_REPORT: ['FOLLOW_UP_REPORT'],
    SOFT_STOREY,
    SHORT_COLUMNS,
    TORSION,
    MASONRY_UNREINFORCED: ['SECURE_FACADE', retrofit],
    OLDER_CONCRETE: [retrofit],
    ON_FAULT: ['CHECK_RUPTURE_ZONE'],
    HIGH_SCORE: [],
  };
}

export function getSelectedIrregularityActions(input: BuildingInput): RecommendationKey[] {
  const actions = getIrregularityActions(input);
  return input.irregularities.flatMap((irregularity) => actions[irregularity]);
}

/** With `isSoilAssumed`, no paid ground work is recommended, because the class is unconfirmed. */
function getSoilActions({ soilClass, isSoilAssumed }: BuildingInput): RecommendationKey[] {
  if (isSoilAssumed) return ['FIND_SOIL_REPORT'];
  if (soilClass === 'ZE') return ['FIND_SOIL_REPORT', 'INVESTIGATE_GROUND', 'IMPROVE_FOUNDATIONS'];
  return ['FIND_SOIL_REPORT', 'INVESTIGATE_GROUND'];
}

export function getFactorActions(input: BuildingInput): Record<FactorKey, RecommendationKey[]> {
  const retrofit = RETROFITS[input.structureType];
  return {
    FAULT: ['CHECK_FAULT_MAP', 'CHECK_INSURANCE'],
    AGE: ['FIND_DRAWINGS', 'LOOK_FOR_DECAY'],
    CODE: ['STRUCTURAL_ASSESSMENT', retrofit],
    SOIL: getSoilActions(input),
    STRUCTURE: ['STRUCTURAL_ASSESSMENT', retrofit],
    REGULARITY: ['STRUCTURAL_ASSESSMENT', ...getSelectedIrregularityActions(input)],
    ZONE: ['CHECK_HAZARD_MAP', 'RENEW_DASK'],
    FLOORS: ['COMPARE_PERMIT', 'PLAN_FOR_OUTAGES'],
  };
}
