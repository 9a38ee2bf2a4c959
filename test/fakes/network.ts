import type { NetworkService } from '../../src/services/types';

export interface FakeNetwork extends NetworkService {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(isInitiallyOnline = true): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
