import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScaleBar } from '../../graphics/map/scaleBar';
import { useTranslator } from '../../i18n/TranslatorContext';
import { GUTTER } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Text } from '../Text';

export function MapScaleBar({ width, label, bottom }: ScaleBar & { bottom: number }): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.scale', { distance: label })}
      style={[styles.container, { bottom, backgroundColor: colors.card }]}
    >
      <Text variant="caption" weight="500" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <View style={[styles.bar, { width, borderColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    start: GUTTER,
    marginBottom: 6,
    paddingHorizontal: 6,
    paddingBottom: 4,
    borderRadius: 6,
    pointerEvents: 'none',
  },
  bar: { height: 5, marginTop: -2, borderWidth: 1.5, borderTopWidth: 0 },
});
