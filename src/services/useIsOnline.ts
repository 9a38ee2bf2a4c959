import { useEffect, useState } from 'react';

import { useServices } from './ServicesContext';

/** Returns null until the platform has reported the network state. */
export function useIsOnline(): boolean | null {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState<boolean | null>(null);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return isOnline;
}
