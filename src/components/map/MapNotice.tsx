import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { RADII } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useFloatingStyle } from './useFloatingStyle';
import type { FallbackReason } from './useTileMapStatus';

export function MapNotice({ reason }: { reason: FallbackReason }): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  const floatingStyle = useFloatingStyle();
  return (
    <View aria-live="polite" style={[styles.notice, floatingStyle]}>
      <Icon
        name={reason === 'offline' ? 'cloud-off-outline' : 'map-outline'}
        size={15}
        color={colors.secondaryText}
      />
      <Text variant="caption" isSecondary maxFontSizeMultiplier={1.4} style={styles.message}>
        {t(`map.notice.${reason}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.group,
  },
  message: { flexShrink: 1 },
});
