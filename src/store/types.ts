import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Datasets } from '../datasets/types';
import type { Services } from '../services/types';
import type { BuildingSummary } from '../storage/buildingRecord';
import type { BuildingRepository } from '../storage/buildingRepository';
import type { Settings, SettingsRepository } from '../storage/settings';

export type LoadStatus = 'loading' | 'ready' | 'failed';

export interface BuildingsState {
  status: LoadStatus;
  summaryById: Record<string, BuildingSummary>;
  unreadableRecordCount: number;
}

export interface SettingsState {
  status: LoadStatus;
  values: Settings;
}

export type DatasetsState =
  | { status: 'loading' }
  | { status: 'ready'; datasets: Datasets }
  | { status: 'failed'; error: unknown };

export interface RootState {
  buildings: BuildingsState;
  datasets: DatasetsState;
  settings: SettingsState;
}

export interface ThunkDependencies {
  services: Services;
  buildingRepository: BuildingRepository;
  settingsRepository: SettingsRepository;
  datasetLoader: { load(): Promise<Datasets> };
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
