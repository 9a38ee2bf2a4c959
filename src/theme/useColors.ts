import { useTheme } from 'react-native-paper';

import type { Colors } from './colors';
import type { AppTheme } from './paperTheme';

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function useColors(): Colors {
  return useAppTheme().tokens;
}
