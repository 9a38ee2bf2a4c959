import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapCamera } from '../../graphics/map/types';
import { zoomCamera } from '../../graphics/map/viewport';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { MapSurfaceProps } from '../../services/types';
import { GUTTER } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { MapButton } from './MapButton';
import { MapButtonColumn } from './MapButtonColumn';
import { MapNotice } from './MapNotice';
import { SvgMap } from './SvgMap';
import { useTileMapStatus } from './useTileMapStatus';

interface MapViewProps extends MapSurfaceProps {
  accessibilityLabel: string;
}

const ZOOM_FACTOR = 2.5;
/** Clears the notice above, and the scale bar or the tile map's logo below. */
const ZOOM_BUTTONS_OFFSET = 40;

/** Fills its parent with the tile map, or with the vector map and the reason for it. */
export function MapView({ accessibilityLabel, ...props }: MapViewProps): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  const { TileMap, fallbackReason, onTilesLoaded } = useTileMapStatus();

  // Both maps follow one camera, so the user's view survives a change from one to the other.
  const [camera, setCamera] = useState(props.camera);
  const [requestedCamera, setRequestedCamera] = useState(props.camera);
  if (props.camera !== requestedCamera) {
    setRequestedCamera(props.camera);
    setCamera(props.camera);
  }

  function moveCamera(movedCamera: MapCamera): void {
    setCamera(movedCamera);
    props.onCameraChange?.(movedCamera);
  }

  const { top = 0, bottom = 0 } = props.padding ?? {};
  const padding = useMemo(() => ({ top, bottom }), [top, bottom]);
  const surfaceProps = { ...props, camera, padding, onCameraChange: moveCamera };

  return (
    <View style={[styles.container, { backgroundColor: colors.map.land }]}>
      <View accessible role="img" aria-label={accessibilityLabel} style={StyleSheet.absoluteFill} />
      {TileMap && (
        <View aria-hidden={fallbackReason !== null} style={StyleSheet.absoluteFill}>
          <TileMap {...surfaceProps} onTilesLoaded={onTilesLoaded} />
        </View>
      )}
      {fallbackReason && (
        <>
          <SvgMap {...surfaceProps} />
          <View style={props.isInteractive ? [styles.topNotice, { top }] : styles.cornerNotice}>
            <MapNotice reason={fallbackReason} />
          </View>
        </>
      )}
      {props.isInteractive && (
        <MapButtonColumn
          side="start"
          top={top + ZOOM_BUTTONS_OFFSET}
          bottom={bottom + ZOOM_BUTTONS_OFFSET}
        >
          <MapButton
            icon="plus"
            label={t('map.zoomIn')}
            onPress={() => moveCamera(zoomCamera(camera, ZOOM_FACTOR))}
          />
          <MapButton
            icon="minus"
            label={t('map.zoomOut')}
            onPress={() => moveCamera(zoomCamera(camera, 1 / ZOOM_FACTOR))}
          />
        </MapButtonColumn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden' },
  topNotice: {
    position: 'absolute',
    start: GUTTER,
    maxWidth: '72%',
    marginTop: 8,
    pointerEvents: 'none',
  },
  cornerNotice: { position: 'absolute', end: 8, bottom: 8, maxWidth: '52%' },
});
