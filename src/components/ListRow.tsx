import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { useColors } from '../theme/useColors';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

interface ListRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description?: string;
  /** The current choice, shown before the chevron. */
  value?: string;
  onPress?: () => void;
  /** A control at the end of a row that has no `onPress`. */
  children?: ReactNode;
}

export function ListRow({
  icon,
  tone,
  title,
  description,
  value,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const content = (
    <>
      {!isNarrow && <IconTile icon={icon} tone={tone} />}
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text variant="rowTitle" weight="500">
            {title}
          </Text>
          {description !== undefined && (
            <Text variant="caption" isSecondary>
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text isSecondary style={styles.value}>
            {value}
          </Text>
        )}
        {children}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, value].filter(Boolean).join(', ')}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-right" color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingStart: 16,
    paddingEnd: 12,
    paddingVertical: 8,
  },
  // The value wraps below the title when both do not fit on one line.
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
