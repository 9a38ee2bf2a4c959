import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../theme/layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useFloatingStyle } from './useFloatingStyle';

interface MapTopCardProps {
  title: string;
  subtitle?: string;
  leading: ReactNode;
  trailing?: ReactNode;
  /** Makes the whole card one button. */
  onPress?: () => void;
  accessibilityHint?: string;
}

/** The card floats over the map, so larger text would leave none of the map visible. */
const MAX_TEXT_SCALE = 1.4;

export function MapTopCard({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  accessibilityHint,
}: MapTopCardProps): ReactElement {
  const floatingStyle = useFloatingStyle();
  const content = (
    <>
      {leading}
      <View style={styles.titles}>
        <Text
          variant="rowTitle"
          role={onPress ? undefined : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" isSecondary maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={[styles.card, floatingStyle]}>
      {onPress ? (
        <Touchable
          aria-label={[title, subtitle].filter(Boolean).join(', ')}
          accessibilityHint={accessibilityHint}
          onPress={onPress}
          style={[styles.card, styles.row]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.group },
  row: { minHeight: 68, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  titles: { flex: 1 },
});
