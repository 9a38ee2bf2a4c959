import {
  DARK_ILLUSTRATION_COLORS,
  type IllustrationColors,
  LIGHT_ILLUSTRATION_COLORS,
} from '../theme/illustrationColors';
import { useAppTheme } from '../theme/useColors';

export function useIllustrationColors(): IllustrationColors {
  return useAppTheme().dark ? DARK_ILLUSTRATION_COLORS : LIGHT_ILLUSTRATION_COLORS;
}
