import { I18nManager } from 'react-native';

import type { LayoutDirectionService } from '../../src/services/types';

const DIRECTION_KEY = 'preview:direction';

export function isStoredDirectionRtl(): boolean {
  return localStorage.getItem(DIRECTION_KEY) === 'rtl';
}

export function storeDirection(isRtl: boolean): void {
  localStorage.setItem(DIRECTION_KEY, isRtl ? 'rtl' : 'ltr');
}

export const layoutDirection: LayoutDirectionService = {
  isRtl: () => I18nManager.isRTL,
  setRtl: storeDirection,
  reloadApp: async () => location.reload(),
};
