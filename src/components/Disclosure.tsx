import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { MIN_TARGET_SIZE } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ENTER_ANIMATION = FadeIn.duration(180);

interface DisclosureProps {
  label: string;
  /** Replaces the visible `label`, which is still spoken. */
  summary?: ReactNode;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

export function Disclosure({
  label,
  summary,
  isInitiallyExpanded = false,
  children,
}: DisclosureProps): ReactElement {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.summary}>
          {summary ?? (
            <Text weight="600" color={colors.primary}>
              {label}
            </Text>
          )}
        </View>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color={summary ? colors.secondaryText : colors.primary}
        />
      </Touchable>
      {isExpanded && (
        <Animated.View entering={ENTER_ANIMATION} style={styles.content}>
          {children}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8 },
  summary: { flex: 1 },
  content: { gap: 12, paddingTop: 8 },
});
