import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getDefaultSettings, type Settings } from '../storage/settings';
import type { AppThunk, LoadStatus, RootState, SettingsState } from './types';

const slice = createSlice({
  name: 'settings',
  initialState: (): SettingsState => ({ status: 'loading', values: getDefaultSettings() }),
  reducers: {
    settingsReceived(state, action: PayloadAction<Settings>) {
      state.status = 'ready';
      state.values = action.payload;
    },
    settingsLoadFailed(state) {
      state.status = 'failed';
    },
  },
});

export const settingsReducer = slice.reducer;

export function selectSettings(state: RootState): Settings {
  return state.settings.values;
}

export function selectSettingsStatus(state: RootState): LoadStatus {
  return state.settings.status;
}

/** Never throws: a failure sets the status to 'failed'. */
export function loadSettings(): AppThunk {
  return async (dispatch, _getState, { settingsRepository }) => {
    try {
      dispatch(slice.actions.settingsReceived(await settingsRepository.load()));
    } catch {
      dispatch(slice.actions.settingsLoadFailed());
    }
  };
}

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch, _getState, { settingsRepository }) => {
    dispatch(slice.actions.settingsReceived(await settingsRepository.update(changes)));
  };
}
