import { useRef, useState } from 'react';

import {
  pickBackupFile,
  previewRestore,
  restoreBackup,
  type RestorePreview,
} from '../../../../store/backupThunks';
import { useAppDispatch } from '../../../../store/hooks';

type RestoreState =
  | { step: 'closed' }
  | { step: 'checking' | 'restoring'; ratio: number }
  | { step: 'rejected'; error: unknown }
  /** `error` is that of an interrupted attempt, which can be repeated. */
  | { step: 'preview'; preview: RestorePreview; error?: unknown }
  | { step: 'done'; preview: RestorePreview };

export interface RestoreFlow {
  state: RestoreState;
  chooseFile: () => Promise<void>;
  confirmRestore: (preview: RestorePreview) => Promise<void>;
  close: () => void;
}

export function useRestore(): RestoreFlow {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<RestoreState>({ step: 'closed' });
  // The native picker rejects a second request while the first is open.
  const isChoosingRef = useRef(false);

  async function chooseFile(): Promise<void> {
    if (isChoosingRef.current) return;
    isChoosingRef.current = true;
    const showProgress = (ratio: number): void => setState({ step: 'checking', ratio });
    try {
      const picked = await dispatch(pickBackupFile());
      if (!picked) return;
      showProgress(0);
      setState({ step: 'preview', preview: await dispatch(previewRestore(picked, showProgress)) });
    } catch (error) {
      setState({ step: 'rejected', error });
    } finally {
      isChoosingRef.current = false;
    }
  }

  async function confirmRestore(preview: RestorePreview): Promise<void> {
    const showProgress = (ratio: number): void => setState({ step: 'restoring', ratio });
    showProgress(0);
    try {
      await dispatch(restoreBackup(preview.backup, showProgress));
      // The preview's counts also cover what an interrupted attempt had already written.
      setState({ step: 'done', preview });
    } catch (error) {
      setState({ step: 'preview', preview, error });
    }
  }

  return { state, chooseFile, confirmRestore, close: () => setState({ step: 'closed' }) };
}
