import { type ReactElement, useMemo } from 'react';

import { Notice } from '../../../components/Notice';
import type { FaultDataset } from '../../../datasets/types';
import type { Coordinates } from '../../../geo/types';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { NEARBY_FAULT_RADIUS_KM, SUBDUCTION_RADIUS_KM } from '../../../risk/site';
import { StatusMessage } from './StatusMessage';

interface NoFaultMessageProps {
  faults: FaultDataset;
  origin: Coordinates;
}

/** An empty map looks the same in Lima as in Berlin, so a subduction zone beyond it is named. */
export function NoFaultMessage({ faults, origin }: NoFaultMessageProps): ReactElement {
  const { t, formatDistance, formatRadius } = useTranslator();
  const subductionZone = useMemo(
    () => faults.findNearest(origin, SUBDUCTION_RADIUS_KM, 'SUBDUCTION_THRUST'),
    [faults, origin],
  );
  return (
    <StatusMessage
      icon="information-outline"
      tone="NEUTRAL"
      title={t('map.status.noFaultTitle', { distance: formatRadius(NEARBY_FAULT_RADIUS_KM) })}
      body={t('map.status.noFaultBody')}
    >
      {subductionZone && (
        <Notice
          kind="warning"
          message={t('map.status.subductionZone', {
            distance: formatDistance(subductionZone.distanceKm),
          })}
        />
      )}
    </StatusMessage>
  );
}
