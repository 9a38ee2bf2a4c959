import type { FactorKey, ReferralLevel, SiteNotice } from '../risk/assessment';
import type { RecommendationKey } from '../risk/recommendationCatalog';

// Every value is a Material Community Icons name.

export const FACTOR_ICONS = {
  FAULT: 'map-marker-distance',
  AGE: 'calendar-clock-outline',
  CODE: 'book-check-outline',
  SOIL: 'layers-triple-outline',
  STRUCTURE: 'pillar',
  REGULARITY: 'shape-outline',
  ZONE: 'waveform',
  FLOORS: 'stairs',
} as const satisfies Record<FactorKey, string>;

export const REFERRAL_ICONS = {
  URGENT: 'alert-octagon-outline',
  ADVISED: 'alert-outline',
  NONE: 'information-outline',
} as const satisfies Record<ReferralLevel | 'NONE', string>;

export const SITE_NOTICE_ICONS = {
  ON_FAULT: 'alert-outline',
  NO_MAPPED_FAULT: 'map-search-outline',
  SUBDUCTION_ZONE: 'waves',
} as const satisfies Record<SiteNotice, string>;

export const ACTION_ICONS = {
  URGENT_INSPECTION: 'phone-alert-outline',
  LEAVE_IF_WORSENING: 'exit-run',
  RECORD_DAMAGE: 'camera-outline',
  STRUCTURAL_ASSESSMENT: 'account-hard-hat-outline',
  FOLLOW_UP_REPORT: 'file-search-outline',
  FIND_REPAIR_RECORDS: 'file-search-outline',
  COMPARE_PERMIT: 'file-document-outline',
  FIND_DRAWINGS: 'floor-plan',
  FIND_SOIL_REPORT: 'layers-search-outline',
  CHECK_FAULT_MAP: 'map-search-outline',
  CHECK_HAZARD_MAP: 'waveform',
  KEEP_GROUND_FLOOR_WALLS: 'wall',
  UNLOAD_OVERHANGS: 'weight',
  LOOK_FOR_DECAY: 'flashlight',
  PLAN_FOR_OUTAGES: 'stairs',
  RENEW_DASK: 'shield-home-outline',
  INVESTIGATE_GROUND: 'layers-triple-outline',
  CHECK_SLOPE: 'slope-downhill',
  CHECK_NEIGHBOUR_GAP: 'arrow-collapse-horizontal',
  CHECK_RUPTURE_ZONE: 'map-marker-distance',
  RESTORE_STRUCTURE: 'pillar',
  REPAIR_CORROSION: 'hammer-wrench',
  REPAIR_ROT: 'hammer-wrench',
  JACKET_SOFT_STOREY: 'pillar',
  BRACE_SOFT_STOREY: 'pillar',
  FIX_SHORT_COLUMNS: 'hammer-wrench',
  BRACE_OPEN_SIDE: 'wall',
  SUPPORT_OVERHANGS: 'hammer-wrench',
  TIE_WINGS: 'link-variant',
  STRENGTHEN_CONCRETE: 'crane',
  UPGRADE_STEEL_JOINTS: 'screw-machine-flat-top',
  ANCHOR_WALLS: 'link-variant',
  BOLT_TIMBER_FRAME: 'screw-machine-flat-top',
  TIE_PRECAST_JOINTS: 'link-variant',
  IMPROVE_FOUNDATIONS: 'crane',
  SECURE_FURNITURE: 'bookshelf',
  MAKE_FAMILY_PLAN: 'bag-personal-outline',
  PRACTISE_DRILL: 'table-furniture',
  LEARN_SHUTOFFS: 'pipe-valve',
  STRAP_WATER_HEATER: 'water-boiler',
  CHECK_INSURANCE: 'shield-home-outline',
  SECURE_FACADE: 'home-roof',
} as const satisfies Record<RecommendationKey, string>;

type ValueOf<T> = T[keyof T];

export type ReportIcon =
  | ValueOf<typeof FACTOR_ICONS>
  | ValueOf<typeof REFERRAL_ICONS>
  | ValueOf<typeof SITE_NOTICE_ICONS>
  | ValueOf<typeof ACTION_ICONS>;
