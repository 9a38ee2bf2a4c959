import { memo, type ReactElement } from 'react';

import type { Size } from '../graphics/shapes';
import { createStructureDrawing } from '../graphics/structureDrawing';
import type { StructureType } from '../risk/building';
import { DrawingView } from './DrawingView';
import { useIllustrationColors } from './useIllustrationColors';

interface StructureDiagramProps extends Size {
  structureType: StructureType;
}

export const StructureDiagram = memo(function StructureDiagram({
  structureType,
  ...size
}: StructureDiagramProps): ReactElement {
  const colors = useIllustrationColors();
  return <DrawingView drawing={createStructureDrawing(structureType, size, colors)} />;
});
