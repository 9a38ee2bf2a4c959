import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { MapGeometry } from '../../graphics/map/geometry';
import type { Point, Size } from '../../graphics/map/types';
import type { Viewport } from '../../graphics/map/viewport';
import { useTranslator } from '../../i18n/TranslatorContext';
import { BuildingMarker, describeBuildingMarker } from './BuildingMarker';
import { DeviceMarker, DroppedPinMarker, RingLabelMarker } from './PointMarkers';

interface SvgMapCanvasProps {
  /** The viewport of `geometry`, which includes `overscan`. */
  viewport: Viewport;
  liveViewport: SharedValue<Viewport>;
  overscan: number;
  geometry: MapGeometry;
  onBuildingPress?: (buildingId: string) => void;
}

/** A finished drawing, which the UI thread moves and scales to follow `liveViewport`. */
export function SvgMapCanvas({
  viewport,
  liveViewport,
  overscan,
  geometry,
  onBuildingPress,
}: SvgMapCanvasProps): ReactElement {
  const translator = useTranslator();
  const transformStyle = useAnimatedStyle(() => {
    const live = liveViewport.get();
    return {
      transform: [
        { translateX: (viewport.centerLon - live.centerLon) * live.pointsPerDegree },
        { translateY: (live.centerNorthing - viewport.centerNorthing) * live.pointsPerDegree },
        { scale: live.pointsPerDegree / viewport.pointsPerDegree },
      ],
    };
  });

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.canvas, { inset: -overscan }, transformStyle]}
    >
      <View aria-hidden style={styles.drawing}>
        <Svg width={viewport.width} height={viewport.height}>
          {geometry.shapes.map(({ id, ...attributes }) => (
            <Path
              key={id}
              testID={`map-${id}`}
              fillRule="evenodd"
              strokeLinecap="round"
              strokeLinejoin="round"
              {...attributes}
            />
          ))}
        </Svg>
        {geometry.ringLabels.map(({ text, point }) => (
          <MarkerAnchor key={text} size={viewport} point={point}>
            <RingLabelMarker text={text} />
          </MarkerAnchor>
        ))}
        {geometry.devicePoint && (
          <MarkerAnchor size={viewport} point={geometry.devicePoint}>
            <DeviceMarker />
          </MarkerAnchor>
        )}
        {geometry.droppedPinPoint && (
          <MarkerAnchor size={viewport} point={geometry.droppedPinPoint} isAbovePoint>
            <DroppedPinMarker />
          </MarkerAnchor>
        )}
      </View>
      {geometry.pins.map((marker) => (
        <MarkerAnchor key={marker.pin.id} size={viewport} point={marker.point} isAbovePoint>
          {onBuildingPress ? (
            <Pressable
              role="button"
              aria-label={describeBuildingMarker(marker, translator)}
              onPress={() => onBuildingPress(marker.pin.id)}
              style={({ pressed }) => pressed && styles.pressed}
            >
              <BuildingMarker {...marker} />
            </Pressable>
          ) : (
            <BuildingMarker {...marker} />
          )}
        </MarkerAnchor>
      ))}
    </Animated.View>
  );
}

interface MarkerAnchorProps {
  size: Size;
  point: Point;
  /** Puts the bottom of the marker on `point`, in place of its centre. */
  isAbovePoint?: boolean;
  children: ReactNode;
}

const ANCHOR_SIZE = 160;

/** Translates from the middle of the canvas, because a right-to-left layout mirrors `left`. */
function MarkerAnchor({ size, point, isAbovePoint, children }: MarkerAnchorProps): ReactElement {
  const transform = [
    { translateX: point.x - size.width / 2 },
    { translateY: point.y - size.height / 2 - (isAbovePoint ? ANCHOR_SIZE / 2 : 0) },
  ];
  return (
    <View style={[styles.anchor, isAbovePoint && styles.abovePoint, { transform }]}>
      {children}
    </View>
  );
}

const CENTERED = { position: 'absolute', alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  canvas: CENTERED,
  drawing: { ...CENTERED, inset: 0, pointerEvents: 'none' },
  anchor: { ...CENTERED, width: ANCHOR_SIZE, height: ANCHOR_SIZE, pointerEvents: 'box-none' },
  abovePoint: { justifyContent: 'flex-end' },
  pressed: { opacity: 0.7 },
});
