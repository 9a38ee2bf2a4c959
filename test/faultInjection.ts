import type { Services } from '../src/services/types';

/**
 * 'before' rejects without any effect. 'after' applies the operation and then rejects, as when the
 * result is lost. 'crash' also rejects every later operation, and tears a `multiSet` in half.
 */
export const FAULT_MODES = ['before', 'after', 'crash'] as const;
export type FaultMode = (typeof FAULT_MODES)[number];

export interface FaultInjector {
  services: Services;
  /** Fails the storage or file operation that comes `operationIndex` operations from now. */
  scheduleFault(operationIndex: number, mode: FaultMode): void;
  /** Cancels the scheduled fault, and returns whether it occurred. */
  clearFault(): boolean;
}

export function createFaultInjector(services: Services): FaultInjector {
  let fault: { remainingCount: number; mode: FaultMode } | null = null;

  async function runOperation(
    name: string,
    args: unknown[],
    operation: (...args: unknown[]) => unknown,
  ) {
    if (!fault) return operation(...args);
    const { mode } = fault;
    const remainingCount = fault.remainingCount--;
    if (remainingCount > 0 || (remainingCount < 0 && mode !== 'crash')) return operation(...args);
    if (mode === 'after') await operation(...args);
    if (mode === 'crash' && remainingCount === 0 && name === 'multiSet') {
      const entries = args[0] as unknown[];
      await operation(entries.slice(0, Math.floor(entries.length / 2)));
    }
    throw new Error(`Injected fault in ${name}`);
  }

  function wrapOperations<T extends object>(service: T): T {
    const entries = Object.entries(service).map(([name, member]) => [
      name,
      typeof member === 'function' && name !== 'joinPath'
        ? (...args: unknown[]) => runOperation(name, args, member)
        : member,
    ]);
    return Object.fromEntries(entries);
  }

  return {
    services: {
      ...services,
      keyValueStorage: wrapOperations(services.keyValueStorage),
      files: wrapOperations(services.files),
    },
    scheduleFault(operationIndex, mode) {
      fault = { remainingCount: operationIndex, mode };
    },
    clearFault() {
      const hasOccurred = fault !== null && fault.remainingCount < 0;
      fault = null;
      return hasOccurred;
    },
  };
}
