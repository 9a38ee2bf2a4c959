import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { MapButton } from '../../../components/map/MapButton';
import { MapButtonColumn } from '../../../components/map/MapButtonColumn';
import { MapTopCard } from '../../../components/map/MapTopCard';
import { MapView } from '../../../components/map/MapView';
import { useLayoutSize } from '../../../components/useLayoutSize';
import type { Translator } from '../../../i18n/translator';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { NEARBY_FAULT_RADIUS_KM } from '../../../risk/site';
import { useDatasets } from '../../../store/useDatasets';
import { CARD_GAP, getTabBarClearance, GUTTER } from '../../../theme/layout';
import { FaultListSheet } from '../components/FaultListSheet';
import { LegendSheet } from '../components/LegendSheet';
import { MapPanel } from '../components/MapPanel';
import { OriginPickerSheet } from '../components/OriginPickerSheet';
import { useFaultSelection } from '../hooks/useFaultSelection';
import { type MapOrigin, type OriginRequest, useMapOrigin } from '../hooks/useMapOrigin';
import { useMapOverlays } from '../hooks/useMapOverlays';

type MapRoute = RouteProp<{ Map: OriginRequest | undefined }>;

function getOriginName({ summary, coordinates, device }: MapOrigin, { t }: Translator): string {
  if (summary) return summary.building.name;
  if (!coordinates && !device.isLocating) return t('map.choosePlace');
  return t(device.isApproximate ? 'map.approximateLocation' : 'map.currentLocation');
}

export function MapScreen(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [headerSize, onHeaderLayout] = useLayoutSize();
  const [footerSize, onFooterLayout] = useLayoutSize();
  const [openSheet, setOpenSheet] = useState<'picker' | 'faults' | 'legend' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const datasetsResult = useDatasets();
  const faults = datasetsResult.status === 'ready' ? datasetsResult.datasets.faults : null;
  const origin = useMapOrigin(useRoute<MapRoute>().params);
  const selection = useFaultSelection(origin, faults);
  const overlays = useMapOverlays(origin, selection, faults);
  const { nearbyFaults, selectedFault } = selection;
  const padding = { top: headerSize?.height ?? 0, bottom: footerSize?.height ?? 0 };
  const distance = translator.formatRadius(NEARBY_FAULT_RADIUS_KM);

  return (
    <View style={styles.screen}>
      <MapView
        isInteractive
        camera={selection.camera}
        overlays={overlays}
        padding={padding}
        accessibilityLabel={t('map.description')}
        onTracePress={selection.selectFault}
        onBuildingPress={(buildingId) => navigation.navigate('Report', { buildingId })}
      />
      <View onLayout={onHeaderLayout} style={[styles.bar, { paddingTop: insets.top + 8 }]}>
        <MapTopCard
          title={getOriginName(origin, translator)}
          subtitle={
            nearbyFaults ? t('map.faultCount', { count: nearbyFaults.length, distance }) : undefined
          }
          leading={
            <IconTile icon={origin.summary ? 'office-building' : 'crosshairs-gps'} size={40} />
          }
          trailing={<Icon name="chevron-down" />}
          accessibilityHint={t('map.choosePlace')}
          onPress={() => setOpenSheet('picker')}
        />
      </View>
      {origin.coordinates && (
        <MapButtonColumn side="end" top={padding.top} bottom={padding.bottom + CARD_GAP}>
          {selectedFault && (
            <MapButton
              icon="format-list-bulleted"
              label={t('map.list.title')}
              onPress={() => setOpenSheet('faults')}
            />
          )}
          <MapButton
            icon="information-outline"
            label={t('map.legend.title')}
            onPress={() => setOpenSheet('legend')}
          />
          <MapButton
            icon="crosshairs-gps"
            label={t('map.recentre')}
            onPress={selection.resetCamera}
          />
        </MapButtonColumn>
      )}
      <View
        onLayout={onFooterLayout}
        style={[styles.bar, { paddingBottom: getTabBarClearance(insets.bottom) }]}
      >
        <MapPanel
          datasetsResult={datasetsResult}
          origin={origin}
          selection={selection}
          onChooseBuilding={() => setOpenSheet('picker')}
        />
      </View>

      {openSheet === 'picker' && (
        <OriginPickerSheet
          selectedBuildingId={origin.summary?.building.id}
          onSelect={(buildingId) => {
            origin.selectBuilding(buildingId);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'faults' && nearbyFaults && origin.coordinates && (
        <FaultListSheet
          faults={nearbyFaults}
          origin={origin.coordinates}
          selectedFaultId={selectedFault?.id}
          onSelect={(fault) => {
            selection.revealFault(fault);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'legend' && <LegendSheet onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between' },
  bar: { paddingHorizontal: GUTTER, pointerEvents: 'box-none' },
});
