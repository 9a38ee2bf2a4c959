import type { ReactElement } from 'react';

import { createLogoDrawing } from '../graphics/logoDrawing';
import { DrawingView } from './DrawingView';

const LOGO_DRAWING = createLogoDrawing();

export function Logo({ size }: { size: number }): ReactElement {
  return <DrawingView drawing={LOGO_DRAWING} style={{ width: size, height: size }} />;
}
