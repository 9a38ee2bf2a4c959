import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirectionService } from '../services/types';

export const layoutDirection: LayoutDirectionService = {
  isRtl: () => I18nManager.isRTL,
  setRtl(isRtl) {
    // Without allowRTL(false), English stays right-to-left on a device that is set to Arabic.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },
  reloadApp: () => reloadAppAsync('Layout direction changed'),
};
