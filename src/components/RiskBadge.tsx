import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import type { RiskBand } from '../risk/assessment';
import { RADII } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { describeScore } from './scoreLabel';
import { Text } from './Text';

interface RiskBadgeProps {
  score: number;
  band: RiskBand;
}

export function RiskBadge({ score, band }: RiskBadgeProps): ReactElement {
  const { t } = useTranslator();
  const { text, tint } = useColors().tones[band];
  return (
    <View
      accessible
      role="img"
      aria-label={describeScore(score, band, t)}
      style={[styles.badge, { backgroundColor: tint }]}
    >
      <Text variant="numeral" color={text} isCentered>
        {score}
      </Text>
      <Text variant="caption" weight="600" color={text} isCentered maxFontSizeMultiplier={1.3}>
        {t(`terms.band.${band}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 76,
    maxWidth: 104,
    minHeight: 64,
    padding: 6,
    borderRadius: RADII.group,
    justifyContent: 'center',
  },
});
