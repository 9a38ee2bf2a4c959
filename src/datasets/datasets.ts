import { type EarthquakeRecord, encodeEarthquakes, openEarthquakes } from './earthquakes';
import { encodeFaults, type FaultRecord, openFaults } from './faults';
import { encodeHazard, type HazardGrid, openHazard } from './hazard';
import { encodePolygons, openPolygons, type PolygonLevels } from './polygons';
import type { DatasetName, Datasets } from './types';

export interface DatasetRecords {
  faults: FaultRecord[];
  hazard: HazardGrid;
  earthquakes: EarthquakeRecord[];
  land: PolygonLevels;
  disputed: PolygonLevels;
}

export type EncodedDatasets = Record<DatasetName, Uint8Array>;

export function encodeDatasets(records: DatasetRecords): EncodedDatasets {
  return {
    faults: encodeFaults(records.faults),
    hazard: encodeHazard(records.hazard),
    earthquakes: encodeEarthquakes(records.earthquakes),
    land: encodePolygons(records.land),
    disputed: encodePolygons(records.disputed),
  };
}

/** Creates views over `encoded`; nothing is parsed or copied. */
export function openDatasets(version: string, encoded: EncodedDatasets): Datasets {
  return {
    version,
    faults: openFaults(encoded.faults),
    hazard: openHazard(encoded.hazard),
    earthquakes: openEarthquakes(encoded.earthquakes),
    land: openPolygons(encoded.land),
    disputed: openPolygons(encoded.disputed),
  };
}
