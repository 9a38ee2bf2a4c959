import { useEffect, useRef, useState } from 'react';

import { useTranslator } from '../i18n/TranslatorContext';
import { useServices } from '../services/ServicesContext';
import type { Services } from '../services/types';
import {
  readLayoutRequest,
  removeLayoutRequest,
  writeLayoutRequest,
} from '../storage/layoutRequest';
import type { TabParamList } from './routes';

/**
 * Reloads at most once for each change of direction: a host such as Expo Go resets the preference,
 * and would otherwise reload for ever. Resolves to whether the previous reload left from Settings.
 */
async function applyLayoutDirection(
  { layoutDirection, keyValueStorage }: Services,
  isRtl: boolean,
  isOnSettings: boolean,
): Promise<boolean> {
  layoutDirection.setRtl(isRtl);
  const request = await readLayoutRequest(keyValueStorage);

  if (layoutDirection.isRtl() === isRtl) {
    if (request) await removeLayoutRequest(keyValueStorage);
  } else if (request?.isRtl !== isRtl) {
    await writeLayoutRequest(keyValueStorage, { isRtl, shouldOpenSettings: isOnSettings });
    await layoutDirection.reloadApp();
  } else if (request.shouldOpenSettings) {
    await writeLayoutRequest(keyValueStorage, { isRtl, shouldOpenSettings: false });
  }
  return request?.shouldOpenSettings ?? false;
}

/** Keeps the layout direction in step with the language. Returns the first tab, once it is known. */
export function useLayoutDirection(isOnboarded: boolean): keyof TabParamList | null {
  const services = useServices();
  const { isRtl } = useTranslator();
  const [initialTab, setInitialTab] = useState<keyof TabParamList | null>(null);
  const appliedIsRtl = useRef<boolean | null>(null);

  useEffect(() => {
    if (appliedIsRtl.current === isRtl) return;
    // After onboarding, the language changes only in Settings.
    const isOnSettings = isOnboarded && appliedIsRtl.current !== null;
    appliedIsRtl.current = isRtl;
    void applyLayoutDirection(services, isRtl, isOnSettings)
      // Without its record a reload could repeat, so the direction applies at the next launch.
      .catch(() => false)
      .then((wasOnSettings) =>
        setInitialTab((tab) => tab ?? (wasOnSettings ? 'Settings' : 'Buildings')),
      );
  }, [services, isRtl, isOnboarded]);

  return initialTab;
}
