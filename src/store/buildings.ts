import { createSelector, createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import {
  type BuildingSummary,
  compareNewestFirst,
  type LoadedBuildings,
} from '../storage/buildingRecord';
import type { BuildingsState, LoadStatus, RootState } from './types';

export type { BuildingSummary };

const initialState: BuildingsState = {
  status: 'loading',
  summaryById: {},
  unreadableRecordCount: 0,
};

const slice = createSlice({
  name: 'buildings',
  initialState,
  reducers: {
    buildingsLoadStarted(state) {
      if (state.status === 'failed') state.status = 'loading';
    },
    buildingsLoaded(_state, { payload }: PayloadAction<LoadedBuildings>): BuildingsState {
      // Immer skips a frozen value; otherwise it would traverse every field of every assessment.
      const entries = payload.summaries.map((summary) => [summary.building.id, freeze(summary)]);
      return {
        status: 'ready',
        summaryById: Object.fromEntries(entries),
        unreadableRecordCount: payload.unreadableRecordCount,
      };
    },
    buildingsLoadFailed(state) {
      state.status = 'failed';
    },
    buildingSaved(state, { payload: summary }: PayloadAction<BuildingSummary>) {
      state.summaryById[summary.building.id] = summary;
    },
    buildingDeleted(state, { payload: buildingId }: PayloadAction<string>) {
      delete state.summaryById[buildingId];
    },
  },
});

export const buildingsReducer = slice.reducer;
export const buildingsActions = slice.actions;

/** The most recently assessed building comes first. */
export const selectBuildingSummaries = createSelector(
  (state: RootState) => state.buildings.summaryById,
  (summaryById): BuildingSummary[] =>
    Object.values(summaryById).sort((a, b) =>
      compareNewestFirst(a.latestAssessment, b.latestAssessment),
    ),
);

export function selectBuildingSummary(state: RootState, id: string): BuildingSummary | undefined {
  return state.buildings.summaryById[id];
}

export function selectBuildingsStatus(state: RootState): LoadStatus {
  return state.buildings.status;
}

export function selectUnreadableRecordCount(state: RootState): number {
  return state.buildings.unreadableRecordCount;
}
