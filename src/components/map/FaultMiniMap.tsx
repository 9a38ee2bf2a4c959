import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildAssessmentMap } from '../../graphics/map/overlays';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { Assessment } from '../../risk/assessment';
import { useDatasets } from '../../store/useDatasets';
import { Touchable } from '../Touchable';
import { MapView } from './MapView';

interface FaultMiniMapProps {
  assessment: Assessment;
  onPress: () => void;
}

/** Lowers the content, because the pin stands above the building's position. */
const PADDING = { top: 28, bottom: 0 };

export function FaultMiniMap({ assessment, onPress }: FaultMiniMapProps): ReactElement {
  const translator = useTranslator();
  const datasetsState = useDatasets();
  const datasets = datasetsState.status === 'ready' ? datasetsState.datasets : null;
  const { camera, overlays } = useMemo(
    () => buildAssessmentMap(assessment, datasets, 'nearestFault', translator),
    [assessment, datasets, translator],
  );
  return (
    <View style={styles.container}>
      <MapView
        camera={camera}
        overlays={overlays}
        padding={PADDING}
        isInteractive={false}
        accessibilityLabel={translator.t('map.description')}
      />
      <Touchable aria-label={translator.t('map.openMap')} onPress={onPress} style={styles.button}>
        {null}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({ container: { height: 210 }, button: { flex: 1 } });
