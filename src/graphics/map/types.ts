import type { Coordinates, Position } from '../../geo/types';
import type { ReferralLevel, RiskBand } from '../../risk/assessment';
import type { SlipFamily } from '../../risk/site';

/** A view in which a circle of `radiusKm` around `center` fits the shorter side. */
export interface MapCamera {
  center: Coordinates;
  radiusKm: number;
}

export interface MapTrace {
  id: string;
  coords: Position[];
  slipFamily: SlipFamily;
  isHighlighted: boolean;
}

export interface BuildingPin {
  id: string;
  coordinates: Coordinates;
  score: number;
  band: RiskBand;
  referralLevel: ReferralLevel | null;
  accessibilityLabel: string;
}

export interface MapRing {
  center: Coordinates;
  radiusKm: number;
  label: string;
}

/** Everything that is drawn over the base map. */
export interface MapOverlays {
  traces?: MapTrace[];
  buildingPins?: BuildingPin[];
  rings?: MapRing[];
  /** A dashed line, such as from a building to the closest point of a trace. */
  connector?: [Coordinates, Coordinates];
  /** The device's position, with its accuracy circle when `accuracyM` is known. */
  devicePosition?: Coordinates & { accuracyM: number | null };
  droppedPin?: Coordinates;
}
