import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/Button';
import { useFloatingStyle } from '../../../components/map/useFloatingStyle';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { getErrorMessage } from '../../../store/errorMessage';
import type { DatasetsResult } from '../../../store/useDatasets';
import { RADII } from '../../../theme/layout';
import type { FaultSelection } from '../hooks/useFaultSelection';
import type { MapOrigin } from '../hooks/useMapOrigin';
import { FaultDetails } from './FaultDetails';
import { LocationHelp } from './LocationHelp';
import { NoFaultMessage } from './NoFaultMessage';
import { ProgressMessage, StatusMessage } from './StatusMessage';

interface MapPanelProps {
  datasetsResult: DatasetsResult;
  origin: MapOrigin;
  selection: FaultSelection;
  onChooseBuilding: () => void;
}

/** Beyond this share of the window the panel scrolls, so that part of the map stays visible. */
const MAX_HEIGHT_RATIO = 0.34;
/** Without faults the map has little to show, and the panel's buttons matter more. */
const MAX_STATUS_HEIGHT_RATIO = 0.5;

/** The card under the map: the selected fault, or the reason why there is none. */
export function MapPanel(props: MapPanelProps): ReactElement {
  const floatingStyle = useFloatingStyle();
  const { height } = useWindowDimensions();
  const heightRatio = props.selection.nearbyFaults ? MAX_HEIGHT_RATIO : MAX_STATUS_HEIGHT_RATIO;
  return (
    <View style={[styles.card, floatingStyle]}>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        style={[styles.card, { maxHeight: height * heightRatio }]}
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
  const { t } = translator;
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
  if (datasetsResult.status === 'loading')
    return <ProgressMessage label={t('map.status.loading')} />;
  if (!selectedFault)
    return <NoFaultMessage faults={datasetsResult.datasets.faults} origin={coordinates} />;
  const isNearest = selectedFault === nearbyFaults?.[0];
  return <FaultDetails fault={selectedFault} origin={coordinates} isNearest={isNearest} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card },
  content: { padding: 16 },
});
