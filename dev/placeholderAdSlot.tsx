import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../src/components/Text';
import type { AdSlot } from '../src/services/types';
import { useColors } from '../src/theme/useColors';

function PlaceholderAd({ label }: { label: string }): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[styles.box, { backgroundColor: colors.field, borderColor: colors.controlBorder }]}
    >
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export const placeholderAdSlot: AdSlot = {
  show: (placement, { isPersonalized }) => (
    <PlaceholderAd
      label={`Ad placeholder: ${placement}, ${isPersonalized ? 'personalised' : 'not personalised'}`}
    />
  ),
};

const styles = StyleSheet.create({
  box: {
    minHeight: 50,
    padding: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: 12,
  },
});
