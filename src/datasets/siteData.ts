import type { Coordinates } from '../geo/types';
import {
  FAULT_SEARCH_RADIUS_KM,
  HAZARD_COUNTRY_CODE,
  type SiteData,
  SUBDUCTION_RADIUS_KM,
} from '../risk/site';
import { getCodeMilestones } from './codeTimelines';
import type { Datasets } from './types';

export function getSiteData(
  { version, faults, hazard, earthquakes }: Datasets,
  location: Coordinates,
  countryCode: string,
): SiteData {
  return {
    datasetVersion: version,
    nearestFault: faults.findNearest(location, FAULT_SEARCH_RADIUS_KM),
    isNearSubductionZone:
      faults.findNearest(location, SUBDUCTION_RADIUS_KM, 'SUBDUCTION_THRUST') !== null,
    groundMotion: countryCode === HAZARD_COUNTRY_CODE ? hazard.getGroundMotion(location) : null,
    earthquakes: earthquakes.getHistory(location),
    codeMilestones: getCodeMilestones(countryCode),
  };
}
