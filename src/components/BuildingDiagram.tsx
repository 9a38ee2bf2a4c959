import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  type BuildingSubject,
  type BuildingVariant,
  createBuildingDrawing,
} from '../graphics/buildingDrawing';
import type { Size } from '../graphics/shapes';
import { useServices } from '../services/ServicesContext';
import { DrawingView } from './DrawingView';
import { useIllustrationColors } from './useIllustrationColors';

const THUMBNAIL_RADIUS_RATIO = 0.22;

interface BuildingDiagramProps extends BuildingSubject, Size {
  variant: BuildingVariant;
  accessibilityLabel?: string;
}

/** The user's building, drawn from their answers. */
export const BuildingDiagram = memo(function BuildingDiagram({
  width,
  height,
  variant,
  accessibilityLabel,
  ...building
}: BuildingDiagramProps): ReactElement {
  const colors = useIllustrationColors();
  const { layoutDirection } = useServices();
  return (
    <DrawingView
      drawing={createBuildingDrawing(building, variant, { width, height }, colors)}
      accessibilityLabel={accessibilityLabel}
      style={[
        variant === 'thumbnail' && { borderRadius: height * THUMBNAIL_RADIUS_RATIO },
        variant === 'scene' && layoutDirection.isRtl() && styles.mirrored,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
