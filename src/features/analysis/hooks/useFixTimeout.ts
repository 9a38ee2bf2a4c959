import { useEffect, useState } from 'react';

import { FIX_TIMEOUT_MS } from '../locateStatus';

/** Whether the watch `watchId` has run for `FIX_TIMEOUT_MS`. Pass null while nothing is watched. */
export function useFixTimeout(watchId: number | null): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (watchId === null) return;
    const timer = setTimeout(() => setHasTimedOut(true), FIX_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [watchId]);

  return hasTimedOut;
}
