import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';

/** Says how to recognise the selected picture, so that the user can check the choice. */
export function SelectionHint({ title, text }: { title: string; text: string }): ReactElement {
  const colors = useColors();
  return (
    <View accessible style={[styles.hint, { backgroundColor: colors.field }]}>
      <Text variant="label">{title}</Text>
      <Text variant="label" weight="400" isSecondary>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ hint: { padding: 12, gap: 2, borderRadius: RADII.control } });
