import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import type { Services } from '../../services/types';
import { useIsOnline } from '../../services/useIsOnline';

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
  const [tileStatus, setTileStatus] = useState<'loading' | 'loaded' | 'timeout'>('loading');
  const onTilesLoaded = useCallback(() => setTileStatus('loaded'), []);
  if (isOffline && tileStatus !== 'loading') setTileStatus('loading');

  const isLoading = TileMap !== null && !isOffline && tileStatus === 'loading';
  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => setTileStatus('timeout'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);

  if (isOffline) return { TileMap: null, fallbackReason: 'offline', onTilesLoaded };
  if (!TileMap) return { TileMap, fallbackReason: 'unavailable', onTilesLoaded };
  return { TileMap, fallbackReason: tileStatus === 'timeout' ? 'timeout' : null, onTilesLoaded };
}
