import { useCallback, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import type { Services } from '../../services/types';
import { useIsOnline } from '../../services/useIsOnline';
import { useTimeout } from '../../services/useTimeout';

export const TILE_TIMEOUT_MS = 8000;

export type FallbackReason = 'offline' | 'unavailable' | 'timeout';

interface TileMapStatus {
  /** Stays mounted after a timeout, so that tiles which arrive late end the fallback. */
  TileMap: Services['TileMap'];
  /** Why the vector map is shown; null while the tile map is. */
  fallbackReason: FallbackReason | null;
  onTilesLoaded: () => void;
}

/** The tile map has no error event, so a bad key or a dead connection shows only as a timeout. */
export function useTileMapStatus(): TileMapStatus {
  const { TileMap } = useServices();
  const isOffline = useIsOnline() === false;
  const [isLoaded, setIsLoaded] = useState(false);
  const onTilesLoaded = useCallback(() => setIsLoaded(true), []);
  if (isOffline && isLoaded) setIsLoaded(false);
  const hasTimedOut = useTimeout(isOffline || isLoaded ? null : TileMap, TILE_TIMEOUT_MS);

  if (isOffline) return { TileMap: null, fallbackReason: 'offline', onTilesLoaded };
  if (!TileMap) return { TileMap, fallbackReason: 'unavailable', onTilesLoaded };
  return { TileMap, fallbackReason: hasTimedOut ? 'timeout' : null, onTilesLoaded };
}
