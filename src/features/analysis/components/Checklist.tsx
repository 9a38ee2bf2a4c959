import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Holds `OptionRow`s, whose padding extends into the card's so that their text aligns with it. */
export function Checklist({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.list}>{children}</View>;
}

const styles = StyleSheet.create({ list: { gap: 2, marginHorizontal: -10, marginBottom: -6 } });
