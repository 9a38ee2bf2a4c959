import type { FeatureCollection, LineString } from 'geojson';

import type { FaultRecord } from '../../src/datasets/faults';
import type { Position } from '../../src/geo/types';
import type { SlipType } from '../../src/risk/site';
import { type FaultNameProperties, getFaultName } from './faultNames';

interface FaultProperties extends FaultNameProperties {
  slip_type?: string | null;
  /** A tuple of the preferred, minimum and maximum rate, such as "(21.4,15.0,27.9)". */
  net_slip_rate?: string | null;
}

const SLIP_TYPE_BY_SOURCE_VALUE: Record<string, SlipType> = {
  Dextral: 'DEXTRAL',
  Sinistral: 'SINISTRAL',
  'Strike-Slip': 'STRIKE_SLIP',
  'Dextral-Normal': 'OBLIQUE_STRIKE_SLIP',
  'Dextral-Oblique': 'OBLIQUE_STRIKE_SLIP',
  'Dextral-Reverse': 'OBLIQUE_STRIKE_SLIP',
  'Sinistral-Normal': 'OBLIQUE_STRIKE_SLIP',
  'Sinistral-Reverse': 'OBLIQUE_STRIKE_SLIP',
  Dextral_Transform: 'TRANSFORM',
  Sinistral_Transform: 'TRANSFORM',
  Normal: 'NORMAL',
  'Normal-Dextral': 'OBLIQUE_NORMAL',
  'Normal-Sinistral': 'OBLIQUE_NORMAL',
  'Normal-Strike-Slip': 'OBLIQUE_NORMAL',
  Spreading_Ridge: 'SPREADING_RIDGE',
  Reverse: 'REVERSE',
  'Blind Thrust': 'REVERSE',
  'Reverse-Dextral': 'OBLIQUE_REVERSE',
  'Reverse-Sinistral': 'OBLIQUE_REVERSE',
  'Reverse-Strike-Slip': 'OBLIQUE_REVERSE',
  Subduction_Thrust: 'SUBDUCTION_THRUST',
  Anticline: 'FOLD',
  Syncline: 'FOLD',
};

function parseSlipType(sourceValue: string | null | undefined): SlipType {
  if (!sourceValue) return 'UNKNOWN';
  const slipType = SLIP_TYPE_BY_SOURCE_VALUE[sourceValue];
  if (!slipType) throw new Error(`Unknown slip_type "${sourceValue}"`);
  return slipType;
}

function parseSlipRate(tuple: string | null | undefined): number | null {
  const rateMmPerYear = Number(/^\(([^,]*),/.exec(tuple ?? '')?.[1]);
  return rateMmPerYear > 0 ? rateMmPerYear : null;
}

/** Keeps the source's order, because a trace's id is its feature index. */
export function parseFaults(geoJson: string): FaultRecord[] {
  const { features } = JSON.parse(geoJson) as FeatureCollection<LineString, FaultProperties>;
  return features.map(({ properties, geometry }) => ({
    name: getFaultName(properties),
    slipType: parseSlipType(properties.slip_type),
    slipRateMmPerYear: parseSlipRate(properties.net_slip_rate),
    coords: geometry.coordinates.map((vertex) => vertex.slice(0, 2) as Position),
  }));
}
