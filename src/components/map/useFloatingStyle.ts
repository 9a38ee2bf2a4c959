import { StyleSheet, type ViewStyle } from 'react-native';

import { getFloatingShadow } from '../../theme/layout';
import { useColors } from '../../theme/useColors';

/** The surface of a card over the map. The outline separates it where a dark map hides the shadow. */
export function useFloatingStyle(): ViewStyle {
  const { card, border, shadow } = useColors();
  return {
    backgroundColor: card,
    borderColor: border,
    borderWidth: StyleSheet.hairlineWidth,
    ...getFloatingShadow(shadow),
  };
}
