import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { selectBuildingSummary } from '../../../store/buildings';
import { useAppSelector } from '../../../store/hooks';
import { BuildingForm } from '../components/BuildingForm';

type BuildingDetailsScreenProps = StaticScreenProps<
  ReactNavigation.RootParamList['BuildingDetails']
>;

/** Edits `buildingId`, or describes a new building at `location`. With both, the building moves. */
export function BuildingDetailsScreen({ route }: BuildingDetailsScreenProps): ReactElement {
  const { buildingId, location: chosenLocation } = route.params;
  const building = useAppSelector((state) =>
    buildingId === undefined ? undefined : selectBuildingSummary(state, buildingId)?.building,
  );
  const savedLocation = useMemo(
    () => building && { lat: building.lat, lon: building.lon, accuracyM: building.accuracyM },
    [building],
  );

  const location = chosenLocation ?? savedLocation;
  if (!location) {
    throw new Error(`BuildingDetails requires a location or a saved buildingId; got ${buildingId}`);
  }
  return <BuildingForm building={building} location={location} />;
}
