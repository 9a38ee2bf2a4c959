import { memo, type ReactElement } from 'react';

import type { Size } from '../graphics/shapes';
import { createSoilDrawing } from '../graphics/soil';
import type { SoilClass } from '../risk/building';
import { DrawingView } from './DrawingView';
import { useIllustrationColors } from './useIllustrationColors';

interface SoilDiagramProps extends Size {
  soilClass: SoilClass;
}

export const SoilDiagram = memo(function SoilDiagram({
  soilClass,
  ...size
}: SoilDiagramProps): ReactElement {
  const colors = useIllustrationColors();
  return <DrawingView drawing={createSoilDrawing(soilClass, size, colors)} />;
});
