import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, MIN_TARGET_SIZE } from '../theme/layout';
import { Text } from './Text';

interface TabTitleProps {
  title: string;
  subtitle?: string;
  /** A button at the end of the row, which wraps below a long title. */
  children?: ReactNode;
}

/** The large title that a tab shows in place of a header bar. */
export function TabTitle({ title, subtitle, children }: TabTitleProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Text variant="title" role="heading" style={styles.title}>
          {title}
        </Text>
        {children}
      </View>
      {subtitle !== undefined && (
        <Text isSecondary maxFontSizeMultiplier={1.4}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingStart: GUTTER + 4, paddingEnd: GUTTER, paddingTop: 8, paddingBottom: 12 },
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
