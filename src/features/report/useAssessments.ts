import { useEffect, useState } from 'react';

import type { Assessment } from '../../risk/assessment';
import { loadAssessments } from '../../store/buildingThunks';
import { useAppDispatch } from '../../store/hooks';

type AssessmentsState =
  | { status: 'loading' }
  | { status: 'ready'; assessments: Assessment[] }
  | { status: 'failed'; error: unknown };

/** Reads a building's assessments from storage, newest first. */
export function useAssessments(buildingId: string): {
  state: AssessmentsState;
  retry: () => void;
} {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<AssessmentsState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadAssessments(buildingId)).then(
      (assessments) => isCurrent && setState({ status: 'ready', assessments }),
      (error: unknown) => isCurrent && setState({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, buildingId, retryCount]);

  const retry = (): void => {
    setState({ status: 'loading' });
    setRetryCount(retryCount + 1);
  };
  return { state, retry };
}
