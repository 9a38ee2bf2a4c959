import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SlipFamily } from '../../../risk/site';
import { useColors } from '../../../theme/useColors';

/** A short line in the colour that the map gives to `family`. */
export function TraceSwatch({ family }: { family: SlipFamily }): ReactElement {
  return <View style={[styles.line, { backgroundColor: useColors().faults[family] }]} />;
}

const styles = StyleSheet.create({ line: { width: 20, height: 4, borderRadius: 2 } });
