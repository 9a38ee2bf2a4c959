import { memo, type ReactElement } from 'react';

import type { Size } from '../graphics/shapes';
import { createSkylineDrawing } from '../graphics/skylineDrawing';
import { RADII } from '../theme/layout';
import { DrawingView } from './DrawingView';
import { useIllustrationColors } from './useIllustrationColors';

export const SkylineIllustration = memo(function SkylineIllustration(size: Size): ReactElement {
  const colors = useIllustrationColors();
  return (
    <DrawingView
      drawing={createSkylineDrawing(size, colors)}
      style={{ borderRadius: RADII.hero }}
    />
  );
});
