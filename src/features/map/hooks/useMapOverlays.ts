import { useMemo } from 'react';

import type { FaultDataset } from '../../../datasets/types';
import { buildRings, buildTraces, highlightTrace } from '../../../graphics/map/overlays';
import type { MapOverlays } from '../../../graphics/map/types';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { selectBuildingSummaries } from '../../../store/buildings';
import { useAppSelector } from '../../../store/hooks';
import { buildPinsByPriority } from '../buildingPins';
import type { FaultSelection } from './useFaultSelection';
import type { MapOrigin } from './useMapOrigin';

export function useMapOverlays(
  { coordinates, summary, device }: MapOrigin,
  { nearbyFaults, selectedFault }: FaultSelection,
  faults: FaultDataset | null,
): MapOverlays {
  const translator = useTranslator();
  const summaries = useAppSelector(selectBuildingSummaries);
  const buildingId = summary?.building.id;
  const devicePosition = summary ? null : device.position;

  // Traces and pins can number thousands, so a change of selection does not rebuild them.
  const traces = useMemo(
    () => (faults && nearbyFaults ? buildTraces(faults, nearbyFaults) : []),
    [faults, nearbyFaults],
  );
  const buildingPins = useMemo(
    () => buildPinsByPriority(summaries, buildingId),
    [summaries, buildingId],
  );

  return useMemo(
    () => ({
      traces: highlightTrace(traces, selectedFault?.id),
      buildingPins,
      rings: coordinates ? buildRings(coordinates, translator) : [],
      connector:
        coordinates && selectedFault ? [coordinates, selectedFault.closestPoint] : undefined,
      devicePosition: devicePosition ?? undefined,
    }),
    [traces, buildingPins, coordinates, selectedFault, devicePosition, translator],
  );
}
