import { useState } from 'react';

import { useTranslator } from '../i18n/TranslatorContext';
import type { Settings } from '../storage/settings';
import { getErrorMessage } from '../store/errorMessage';
import { useAppDispatch } from '../store/hooks';
import { updateSettings } from '../store/settings';

interface SettingsUpdate {
  /** Never rejects; a failed write sets `errorMessage` and leaves the settings unchanged. */
  saveSettings(changes: Partial<Settings>): Promise<void>;
  errorMessage: string | null;
}

/** `onSaved` is called after each successful write. */
export function useSettingsUpdate(onSaved?: () => void): SettingsUpdate {
  const dispatch = useAppDispatch();
  const translator = useTranslator();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function saveSettings(changes: Partial<Settings>): Promise<void> {
    setErrorMessage(null);
    try {
      await dispatch(updateSettings(changes));
      onSaved?.();
    } catch (error) {
      setErrorMessage(getErrorMessage(error, translator));
    }
  }

  return { saveSettings, errorMessage };
}
