import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { Coordinates } from '../../../geo/types';
import {
  type BuildingSummary,
  selectBuildingSummaries,
  selectBuildingSummary,
} from '../../../store/buildings';
import { useAppSelector } from '../../../store/hooks';
import { type DeviceOrigin, useDeviceOrigin } from './useDeviceOrigin';

export interface OriginRequest {
  buildingId?: string;
}

export interface MapOrigin {
  /** The point that distances are measured from; null while there is neither a building nor a fix. */
  coordinates: Coordinates | null;
  /** Undefined when the origin is the device. */
  summary: BuildingSummary | undefined;
  device: DeviceOrigin;
  /** Changes its identity with each choice, also a repeated one. */
  request: OriginRequest | undefined;
  /** Pass undefined for the device's location. */
  selectBuilding: (buildingId: string | undefined) => void;
}

/**
 * The origin is the selected building, else the device. Where the location is unavailable and the
 * user did not ask for it, the newest building takes over, so that the map has content.
 */
export function useMapOrigin(routeRequest: OriginRequest | undefined): MapOrigin {
  const [choice, setChoice] = useState<{ request: OriginRequest; routeRequest?: OriginRequest }>();
  // A newer route, as from a report's mini map, replaces the choice made in the picker.
  const pickerRequest = choice?.routeRequest === routeRequest ? choice?.request : undefined;
  const request = pickerRequest ?? routeRequest;

  const selectedSummary = useAppSelector((state) =>
    request?.buildingId === undefined
      ? undefined
      : selectBuildingSummary(state, request.buildingId),
  );
  const newestSummary = useAppSelector((state) => selectBuildingSummaries(state)[0]);
  const device = useDeviceOrigin(useIsFocused() && selectedSummary === undefined);

  const isDeviceRequested = pickerRequest !== undefined && pickerRequest.buildingId === undefined;
  const isDeviceUsed = isDeviceRequested || device.position !== null || device.isLocating;
  const summary = selectedSummary ?? (isDeviceUsed ? undefined : newestSummary);

  return {
    coordinates: summary?.building ?? device.position,
    summary,
    device,
    request,
    selectBuilding: (buildingId) => setChoice({ request: { buildingId }, routeRequest }),
  };
}
