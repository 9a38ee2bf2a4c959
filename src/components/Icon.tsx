import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { I18nManager, StyleSheet } from 'react-native';

import { useColors } from '../theme/useColors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** These point along the reading direction, so a right-to-left layout mirrors them. */
const DIRECTIONAL_ICONS: IconName[] = ['arrow-left', 'arrow-right', 'chevron-right'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const colors = useColors();
  const isMirrored = I18nManager.isRTL && DIRECTIONAL_ICONS.includes(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.text}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
