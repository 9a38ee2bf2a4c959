import { memo, type ReactElement } from 'react';

import { createIrregularityDrawing } from '../graphics/irregularityDrawing';
import type { Size } from '../graphics/shapes';
import type { Irregularity } from '../risk/building';
import { DrawingView } from './DrawingView';
import { useIllustrationColors } from './useIllustrationColors';

interface IrregularityDiagramProps extends Size {
  irregularity: Irregularity;
}

export const IrregularityDiagram = memo(function IrregularityDiagram({
  irregularity,
  ...size
}: IrregularityDiagramProps): ReactElement {
  const colors = useIllustrationColors();
  return <DrawingView drawing={createIrregularityDrawing(irregularity, size, colors)} />;
});
