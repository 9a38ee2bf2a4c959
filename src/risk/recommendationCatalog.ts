export const COST_BANDS = ['LOW', 'MEDIUM', 'HIGH', 'VERY_HIGH'] as const;
export type CostBand = (typeof COST_BANDS)[number];

/** TENANT is whoever lives there, OWNER owns one home, and ALL_OWNERS decide for the building. */
type Actor = 'TENANT' | 'OWNER' | 'ALL_OWNERS';

interface Recommendation {
  costBand: CostBand;
  actor: Actor;
  /** Lower comes first: 1-2 urgent, 3 assessment, 4 free checks, 5 surveys, 6-7 building work. */
  priority: number;
}

/** Saved assessments hold these keys, so a key is never renamed or removed. */
export const RECOMMENDATIONS = {
  URGENT_INSPECTION: { costBand: 'MEDIUM', actor: 'OWNER', priority: 1 },
  LEAVE_IF_WORSENING: { costBand: 'LOW', actor: 'TENANT', priority: 2 },
  RECORD_DAMAGE: { costBand: 'LOW', actor: 'TENANT', priority: 2 },
  STRUCTURAL_ASSESSMENT: { costBand: 'MEDIUM', actor: 'ALL_OWNERS', priority: 3 },

  FOLLOW_UP_REPORT: { costBand: 'LOW', actor: 'OWNER', priority: 4 },
  FIND_REPAIR_RECORDS: { costBand: 'LOW', actor: 'OWNER', priority: 4 },
  COMPARE_PERMIT: { costBand: 'LOW', actor: 'OWNER', priority: 4 },
  FIND_DRAWINGS: { costBand: 'LOW', actor: 'OWNER', priority: 4 },
  FIND_SOIL_REPORT: { costBand: 'LOW', actor: 'OWNER', priority: 4 },
  CHECK_FAULT_MAP: { costBand: 'LOW', actor: 'TENANT', priority: 4 },
  CHECK_HAZARD_MAP: { costBand: 'LOW', actor: 'TENANT', priority: 4 },
  KEEP_GROUND_FLOOR_WALLS: { costBand: 'LOW', actor: 'ALL_OWNERS', priority: 4 },
  UNLOAD_OVERHANGS: { costBand: 'LOW', actor: 'TENANT', priority: 4 },

  LOOK_FOR_DECAY: { costBand: 'LOW', actor: 'TENANT', priority: 5 },
  PLAN_FOR_OUTAGES: { costBand: 'LOW', actor: 'TENANT', priority: 5 },
  RENEW_DASK: { costBand: 'LOW', actor: 'OWNER', priority: 5 },
  INVESTIGATE_GROUND: { costBand: 'MEDIUM', actor: 'ALL_OWNERS', priority: 5 },
  CHECK_SLOPE: { costBand: 'MEDIUM', actor: 'ALL_OWNERS', priority: 5 },
  CHECK_NEIGHBOUR_GAP: { costBand: 'MEDIUM', actor: 'ALL_OWNERS', priority: 5 },
  CHECK_RUPTURE_ZONE: { costBand: 'MEDIUM', actor: 'ALL_OWNERS', priority: 5 },

  RESTORE_STRUCTURE: { costBand: 'HIGH', actor: 'ALL_OWNERS', priority: 6 },
  REPAIR_CORROSION: { costBand: 'HIGH', actor: 'ALL_OWNERS', priority: 6 },
  REPAIR_ROT: { costBand: 'MEDIUM', actor: 'ALL_OWNERS', priority: 6 },
  JACKET_SOFT_STOREY: { costBand: 'VERY_HIGH', actor: 'ALL_OWNERS', priority: 6 },
  BRACE_SOFT_STOREY: { costBand: 'HIGH', actor: 'ALL_OWNERS', priority: 6 },
  FIX_SHORT_COLUMNS: { costBand: 'MEDIUM', actor: 'ALL_OWNERS', priority: 6 },
  BRACE_OPEN_SIDE: { costBand: 'HIGH', actor: 'ALL_OWNERS', priority: 6 },

  SUPPORT_OVERHANGS: { costBand: 'HIGH', actor: 'ALL_OWNERS', priority: 7 },
  TIE_WINGS: { costBand: 'HIGH', actor: 'ALL_OWNERS', priority: 7 },
  STRENGTHEN_CONCRETE: { costBand: 'VERY_HIGH', actor: 'ALL_OWNERS', priority: 7 },
  UPGRADE_STEEL_JOINTS: { costBand: 'HIGH', actor: 'ALL_OWNERS', priority: 7 },
  ANCHOR_WALLS: { costBand: 'HIGH', actor: 'ALL_OWNERS', priority: 7 },
  BOLT_TIMBER_FRAME: { costBand: 'MEDIUM', actor: 'ALL_OWNERS', priority: 7 },
  TIE_PRECAST_JOINTS: { costBand: 'HIGH', actor: 'ALL_OWNERS', priority: 7 },
  IMPROVE_FOUNDATIONS: { costBand: 'VERY_HIGH', actor: 'ALL_OWNERS', priority: 7 },

  SECURE_FURNITURE: { costBand: 'LOW', actor: 'TENANT', priority: 4 },
  MAKE_FAMILY_PLAN: { costBand: 'LOW', actor: 'TENANT', priority: 4 },
  PRACTISE_DRILL: { costBand: 'LOW', actor: 'TENANT', priority: 4 },
  LEARN_SHUTOFFS: { costBand: 'LOW', actor: 'TENANT', priority: 4 },
  STRAP_WATER_HEATER: { costBand: 'LOW', actor: 'OWNER', priority: 5 },
  CHECK_INSURANCE: { costBand: 'LOW', actor: 'OWNER', priority: 5 },
  SECURE_FACADE: { costBand: 'MEDIUM', actor: 'ALL_OWNERS', priority: 6 },
} as const satisfies Record<string, Recommendation>;

export type RecommendationKey = keyof typeof RECOMMENDATIONS;

export const RECOMMENDATION_KEYS = Object.keys(RECOMMENDATIONS) as readonly RecommendationKey[];
