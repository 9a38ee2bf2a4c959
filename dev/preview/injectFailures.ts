import type { Services } from '../../src/services/types';
import type { DeviceStore } from './deviceStore';

type Operation = 'storageRead' | 'storageWrite' | 'fileWrite' | 'datasets' | 'pdf';

const FAILURE_MESSAGES: Record<Operation, string> = {
  storageRead: 'Simulated storage read failure',
  storageWrite: 'Simulated storage write failure',
  fileWrite: 'ENOSPC: No space left on device (simulated)',
  datasets: 'Simulated dataset read failure',
  pdf: 'Simulated PDF rendering failure',
};

function waitForChange(deviceStore: DeviceStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = deviceStore.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Makes each operation fail or wait as the device state says at the time of the call. */
export function injectFailures(services: Services, deviceStore: DeviceStore): Services {
  function guardOperation<Args extends unknown[], Result>(
    operation: Operation,
    run: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return async (...args) => {
      while (deviceStore.getState()[operation] === 'pending') await waitForChange(deviceStore);
      if (deviceStore.getState()[operation] === 'failing') {
        throw new Error(FAILURE_MESSAGES[operation]);
      }
      return run(...args);
    };
  }

  const { keyValueStorage, files, datasetAssets, pdfRenderer } = services;
  const getGuardedItem = guardOperation('storageRead', keyValueStorage.getItem);
  return {
    ...services,
    keyValueStorage: {
      // The settings still load, so that the app reaches the screens that read buildings.
      getItem: (key) =>
        key.startsWith('building:') ? getGuardedItem(key) : keyValueStorage.getItem(key),
      getAllKeys: guardOperation('storageRead', keyValueStorage.getAllKeys),
      multiGet: guardOperation('storageRead', keyValueStorage.multiGet),
      setItem: guardOperation('storageWrite', keyValueStorage.setItem),
      multiSet: guardOperation('storageWrite', keyValueStorage.multiSet),
      multiRemove: guardOperation('storageWrite', keyValueStorage.multiRemove),
      removeItem: guardOperation('storageWrite', keyValueStorage.removeItem),
    },
    files: {
      ...files,
      // Seeding has unpacked the datasets, so a read of those copies must follow the same mode.
      readBytes: guardOperation('datasets', files.readBytes),
      write: guardOperation('fileWrite', files.write),
    },
    datasetAssets: {
      ...datasetAssets,
      readCompressed: guardOperation('datasets', datasetAssets.readCompressed),
    },
    pdfRenderer: { render: guardOperation('pdf', pdfRenderer.render) },
  };
}
