import { type RouteProp, StackActions, useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/IconButton';
import { MapButton } from '../../../components/map/MapButton';
import { MapTopCard } from '../../../components/map/MapTopCard';
import { MapView } from '../../../components/map/MapView';
import type { Coordinates } from '../../../geo/types';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { BuildingLocation } from '../../../risk/building';
import { CARD_GAP, GUTTER } from '../../../theme/layout';
import { CoordinatesSheet } from '../components/CoordinatesSheet';
import { LocatePanel } from '../components/LocatePanel';
import { useLocate } from '../hooks/useLocate';

interface LocateScreenProps {
  route: RouteProp<Pick<ReactNavigation.RootParamList, 'Locate'>>;
}

/** With an `initialLocation`, the screen lies over the form and returns the new location to it. */
export function LocateScreen({ route }: LocateScreenProps): ReactElement {
  const initialLocation = route.params?.initialLocation;
  const { t } = useTranslator();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const locate = useLocate(initialLocation);

  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const mapPadding = useMemo(
    () => ({ top: headerHeight, bottom: panelHeight }),
    [headerHeight, panelHeight],
  );

  function handleLongPress(coordinates: Coordinates): void {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    locate.dropPressedPin(coordinates);
  }

  function handleCoordinates(coordinates: Coordinates): void {
    setIsSheetVisible(false);
    locate.dropTypedPin(coordinates);
  }

  function confirmLocation(location: BuildingLocation): void {
    if (initialLocation) {
      navigation.dispatch(StackActions.popTo('BuildingDetails', { location }, { merge: true }));
    } else {
      navigation.navigate('BuildingDetails', { location });
    }
  }

  return (
    <View style={styles.screen}>
      <MapView
        camera={locate.camera}
        overlays={locate.overlays}
        padding={mapPadding}
        isInteractive
        onCameraChange={locate.setCamera}
        onLongPress={handleLongPress}
        accessibilityLabel={t('locate.mapLabel')}
      />
      <View
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        style={[styles.header, { paddingTop: insets.top + 8 }]}
      >
        <MapTopCard
          title={t(initialLocation ? 'locate.moveTitle' : 'locate.title')}
          subtitle={t(initialLocation ? 'locate.moveSubtitle' : 'locate.subtitle')}
          leading={
            <IconButton
              icon="arrow-left"
              surface="field"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          }
        />
      </View>
      {'location' in locate.status && (
        <View style={[styles.gpsButton, { bottom: panelHeight + CARD_GAP }]}>
          <MapButton
            icon="crosshairs-gps"
            label={t('locate.useGps')}
            onPress={locate.returnToGps}
          />
        </View>
      )}
      <LocatePanel
        status={locate.status}
        onConfirm={confirmLocation}
        onRecover={locate.runRecoveryAction}
        onEnterCoordinates={() => setIsSheetVisible(true)}
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
      />
      <CoordinatesSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSubmit={handleCoordinates}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { position: 'absolute', top: 0, start: GUTTER, end: GUTTER },
  gpsButton: { position: 'absolute', end: GUTTER },
});
