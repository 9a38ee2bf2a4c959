import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { RADII } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  isSmall?: boolean;
}

export function Pill({ label, tone, icon, isSmall = false }: PillProps): ReactElement {
  const { text, tint } = useColors().tones[tone];
  return (
    <View style={[styles.pill, isSmall && styles.small, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={isSmall ? 14 : 16} color={text} />}
      <Text variant={isSmall ? 'caption' : 'label'} weight="600" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: RADII.group,
  },
  small: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: RADII.control },
  label: { flexShrink: 1 },
});
