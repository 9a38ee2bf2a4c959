import { configureStore } from '@reduxjs/toolkit';

import type { Services } from '../services/types';
import { createBuildingRepository } from '../storage/buildingRepository';
import { createDatasetLoader } from '../storage/datasetLoader';
import { createSettingsRepository } from '../storage/settings';
import { buildingsReducer } from './buildings';
import { datasetsReducer } from './datasets';
import { settingsReducer } from './settings';
import type { AppStore, ThunkDependencies } from './types';

export function createAppStore(services: Services): AppStore {
  const dependencies: ThunkDependencies = {
    services,
    buildingRepository: createBuildingRepository(services.keyValueStorage),
    settingsRepository: createSettingsRepository(services.keyValueStorage),
    datasetLoader: createDatasetLoader(services),
  };
  return configureStore({
    reducer: { buildings: buildingsReducer, datasets: datasetsReducer, settings: settingsReducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse every building on each action, and the datasets hold functions.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
