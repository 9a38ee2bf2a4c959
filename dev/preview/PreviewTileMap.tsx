import { type ReactElement, useEffect } from 'react';

import { SvgMap } from '../../src/components/map/SvgMap';
import type { TileMapProps } from '../../src/services/types';

/** Stands in for Google's map in a browser: the vector map, reporting its tiles as loaded. */
export function PreviewTileMap({ onTilesLoaded, ...surfaceProps }: TileMapProps): ReactElement {
  useEffect(() => onTilesLoaded(), [onTilesLoaded]);
  return <SvgMap {...surfaceProps} />;
}
