import type { ComponentType } from 'react';

import { isRtlLanguage } from '../../src/i18n/languages';
import { createDeviceStore } from './deviceStore';
import { emulatePhone } from './emulatePhone';
import { isStoredDirectionRtl, storeDirection } from './layoutDirection';
import { APP_PATH, parsePreviewQuery } from './previewState';
import { Workbench } from './Workbench';

const { device, seed } = parsePreviewQuery(location.search);
const deviceStore = createDeviceStore(device);

function createAppRoot(): ComponentType {
  if (seed) {
    localStorage.clear();
    storeDirection(isRtlLanguage(seed.language ?? 'en'));
  }
  window.updateDeviceState = deviceStore.update;
  // Libraries read the direction when they are imported, so the app is loaded after the emulation.
  emulatePhone({ isRtl: isStoredDirectionRtl(), textScale: device.textScale });
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would be evaluated first.
  const { createPreviewApp }: typeof import('./PreviewApp') = require('./PreviewApp');
  return createPreviewApp(deviceStore, seed);
}

export const PreviewRoot: ComponentType =
  location.pathname === APP_PATH
    ? createAppRoot()
    : () => <Workbench deviceStore={deviceStore} initialSeed={seed} />;
