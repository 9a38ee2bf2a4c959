import { useCallback, useEffect, useMemo } from 'react';

import type { Datasets } from '../datasets/types';
import { loadDatasets, selectDatasetsState } from './datasets';
import { useAppDispatch, useAppSelector } from './hooks';

export type DatasetsResult =
  | { status: 'loading' }
  | { status: 'ready'; datasets: Datasets }
  | { status: 'failed'; error: unknown; retry: () => void };

/** Starts loading the datasets on mount, unless they are loaded. */
export function useDatasets(): DatasetsResult {
  const dispatch = useAppDispatch();
  const state = useAppSelector(selectDatasetsState);

  const startLoading = useCallback(() => {
    // The failure reaches the caller through `state`.
    dispatch(loadDatasets()).catch(() => undefined);
  }, [dispatch]);

  useEffect(startLoading, [startLoading]);

  return useMemo(
    () => (state.status === 'failed' ? { ...state, retry: startLoading } : state),
    [state, startLoading],
  );
}
