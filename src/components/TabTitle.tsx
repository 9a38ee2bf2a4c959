import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../theme/layout';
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
    <View style={styles.row}>
      <View style={styles.titles}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text isSecondary maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    paddingBottom: 10,
  },
  titles: { flexGrow: 1, flexShrink: 1, marginStart: 4 },
});
