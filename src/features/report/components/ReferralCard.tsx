import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { ReferralSection } from '../../../reporting/reportTypes';
import { RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';

export function ReferralCard({ referral }: { referral: ReferralSection }): ReactElement {
  const colors = useColors();
  const { text, tint } = colors.tones[referral.tone];
  // A solid fill sets an urgent referral apart from an advised one by more than its hue.
  const [backgroundColor, color] =
    referral.level === 'URGENT' ? [colors.danger, colors.onDanger] : [tint, text];

  return (
    <View style={[styles.card, { backgroundColor }]}>
      <Icon name={referral.icon} size={24} color={color} />
      <View style={styles.content}>
        <Text variant="rowTitle" role="heading" color={color} style={styles.title}>
          {referral.title}
        </Text>
        <Text color={color}>{referral.body}</Text>
        {referral.reasons.map((reason) => (
          <View key={reason} style={styles.reason}>
            <Text aria-hidden weight="700" color={color}>
              •
            </Text>
            <Text weight="500" color={color} style={styles.reasonText}>
              {reason}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, padding: 18, borderRadius: RADII.card },
  content: { flex: 1, gap: 4 },
  title: { fontSize: 18, lineHeight: 24 },
  reason: { flexDirection: 'row', gap: 8 },
  reasonText: { flex: 1 },
});
