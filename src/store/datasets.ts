import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { Datasets } from '../datasets/types';
import { withErrorCode } from '../storage/storageError';
import type { AppThunk, DatasetsState, RootState } from './types';

const slice = createSlice({
  name: 'datasets',
  initialState: (): DatasetsState => ({ status: 'loading' }),
  reducers: {
    // The shallow freeze stops Immer from freezing the datasets' own objects.
    datasetsStateChanged: (_state, action: PayloadAction<DatasetsState>) => freeze(action.payload),
  },
});

const { datasetsStateChanged } = slice.actions;

export const datasetsReducer = slice.reducer;

export function selectDatasetsState(state: RootState): DatasetsState {
  return state.datasets;
}

/** Returns the datasets, unpacking them on first use and again after a failure. */
export function loadDatasets(): AppThunk<Datasets> {
  return async (dispatch, getState, { datasetLoader }) => {
    const state = selectDatasetsState(getState());
    if (state.status === 'ready') return state.datasets;
    if (state.status === 'failed') dispatch(datasetsStateChanged({ status: 'loading' }));
    try {
      const datasets = await withErrorCode('DATASETS_UNAVAILABLE', datasetLoader.load());
      dispatch(datasetsStateChanged({ status: 'ready', datasets }));
      return datasets;
    } catch (error) {
      dispatch(datasetsStateChanged({ status: 'failed', error }));
      throw error;
    }
  };
}
