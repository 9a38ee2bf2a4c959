import { useEffect, useState } from 'react';

/** Whether `runKey` has kept its identity for `timeoutMs`. A null key stops the timer. */
export function useTimeout(runKey: unknown, timeoutMs: number): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (runKey === null) return;
    const timer = setTimeout(() => setHasTimedOut(true), timeoutMs);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [runKey, timeoutMs]);

  return hasTimedOut && runKey !== null;
}
