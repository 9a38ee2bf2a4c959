import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/Button';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { NEARBY_FAULT_RADIUS_KM } from '../../../risk/site';
import { getErrorMessage } from '../../../store/errorMessage';
import type { DatasetsResult } from '../../../store/useDatasets';
import { getFloatingShadow, RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';
import type { FaultSelection } from '../hooks/useFaultSelection';
import type { MapOrigin } from '../hooks/useMapOrigin';
import { FaultDetails } from './FaultDetails';
import { LocationHelp } from './LocationHelp';
import { ProgressMessage, StatusMessage } from './StatusMessage';

interface MapPanelProps {
  datasetsResult: DatasetsResult;
  origin: MapOrigin;
  selection: FaultSelection;
  onChooseBuilding: () => void;
}

/** Beyond this share of the window the panel scrolls, so that part of the map stays visible. */
const MAX_HEIGHT_RATIO = 0.34;

/** The card under the map: the selected fault, or the reason why there is none. */
export function MapPanel(props: MapPanelProps): ReactElement {
  const colors = useColors();
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }, getFloatingShadow(colors.shadow)]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.card, { maxHeight: height * MAX_HEIGHT_RATIO }]}
        contentContainerStyle={styles.content}
      >
        <PanelContent {...props} />
      </ScrollView>
    </View>
  );
}

function PanelContent({
  datasetsResult,
  origin: { coordinates, device },
  selection: { nearbyFaults, selectedFault },
  onChooseBuilding,
}: MapPanelProps): ReactElement {
  const translator = useTranslator();
  const { t, formatRadius } = translator;
  if (datasetsResult.status === 'failed') {
    return (
      <StatusMessage
        icon="alert-circle-outline"
        tone="VERY_HIGH"
        title={t('map.status.failed')}
        body={getErrorMessage(datasetsResult.error, translator)}
      >
        <Button label={t('common.retry')} onPress={datasetsResult.retry} />
      </StatusMessage>
    );
  }
  if (!coordinates && device.isLocating)
    return <ProgressMessage label={t('map.status.locating')} />;
  if (!coordinates) return <LocationHelp device={device} onChooseBuilding={onChooseBuilding} />;
  if (!nearbyFaults) return <ProgressMessage label={t('map.status.loading')} />;
  if (!selectedFault) {
    return (
      <StatusMessage
        icon="information-outline"
        tone="NEUTRAL"
        title={t('map.status.noFaultTitle', { distance: formatRadius(NEARBY_FAULT_RADIUS_KM) })}
        body={t('map.status.noFaultBody')}
      />
    );
  }
  const isNearest = selectedFault === nearbyFaults[0];
  return <FaultDetails fault={selectedFault} origin={coordinates} isNearest={isNearest} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card },
  content: { padding: 16 },
});
