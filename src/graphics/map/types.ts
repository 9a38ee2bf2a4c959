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
  name: string;
  coordinates: Coordinates;
  score: number;
  band: RiskBand;
  referralLevel: ReferralLevel | null;
}

export interface MapRing {
  center: Coordinates;
  radiusKm: number;
  label: string;
}

/** Everything that is drawn over the base map. */
export interface MapOverlays {
  traces?: MapTrace[];
  /** Where pins overlap, only the first is drawn. */
  buildingPins?: BuildingPin[];
  rings?: MapRing[];
  /** A dashed line, such as from a building to the closest point of a trace. */
  connector?: [Coordinates, Coordinates];
  /** The device's position, with its accuracy circle when `accuracyM` is known. */
  devicePosition?: Coordinates & { accuracyM: number | null };
  droppedPin?: Coordinates;
}

/** In layout points from the top left corner, whatever the layout direction. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Heights of the cards that cover the map. */
export interface MapPadding {
  top: number;
  bottom: number;
}
