import { screen } from '@testing-library/react-native';
import { type ReactElement, useEffect } from 'react';
import { Pressable, View } from 'react-native';

import { describeBuildingMarker } from '../../src/components/map/BuildingMarker';
import { useTranslator } from '../../src/i18n/TranslatorContext';
import type { TileMapProps } from '../../src/services/types';

/**
 * A tile map whose tiles do not load until `fireEvent(getByTestId('tile-map'), 'tilesLoaded')`.
 * The same element takes `longPress` with coordinates and `cameraChange` with a camera.
 */
export function StalledTileMap(props: TileMapProps): ReactElement {
  const { overlays, onTracePress, onBuildingPress } = props;
  const translator = useTranslator();
  return (
    <View testID="tile-map">
      {overlays.traces?.map(({ id, isHighlighted }) => (
        <Pressable
          key={id}
          testID={`trace-${id}`}
          aria-selected={isHighlighted}
          onPress={() => onTracePress?.(id)}
        />
      ))}
      {overlays.buildingPins?.map((pin) => (
        <Pressable
          key={pin.id}
          role={onBuildingPress && 'button'}
          aria-label={describeBuildingMarker({ pin, coveredCount: 0 }, translator)}
          onPress={() => onBuildingPress?.(pin.id)}
        />
      ))}
      {overlays.droppedPin && <View testID="dropped-pin" />}
    </View>
  );
}

/** Renders traces and pins as plain views, and loads its tiles at once. */
export function FakeTileMap(props: TileMapProps): ReactElement {
  const { onTilesLoaded } = props;
  useEffect(() => onTilesLoaded(), [onTilesLoaded]);
  return <StalledTileMap {...props} />;
}

/** Returns the props of the tile map that was mounted last. */
export function getTileMapProps(): TileMapProps {
  return screen.UNSAFE_getAllByType(StalledTileMap).at(-1)?.props;
}
