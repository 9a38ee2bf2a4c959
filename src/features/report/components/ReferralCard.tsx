import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { ReferralSection } from '../../../reporting/reportTypes';
import { RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';

const ICON_SIZE = 24;

export function ReferralCard({ referral }: { referral: ReferralSection }): ReactElement {
  const colors = useColors();
  const { text, tint } = colors.tones[referral.tone];
  // A solid heading sets an urgent referral apart from an advised one by more than its hue.
  const isUrgent = referral.level === 'URGENT';
  const headingColor = isUrgent ? colors.onDanger : text;

  return (
    <View style={[styles.card, { backgroundColor: tint }]}>
      <View
        style={[
          styles.row,
          styles.heading,
          isUrgent && [styles.urgentHeading, { backgroundColor: colors.danger }],
        ]}
      >
        <Icon name={referral.icon} size={ICON_SIZE} color={headingColor} />
        <View style={styles.text}>
          <Text variant="rowTitle" role="heading" color={headingColor} style={styles.title}>
            {referral.title}
          </Text>
          <Text color={headingColor}>{referral.body}</Text>
        </View>
      </View>
      {referral.reasons.map((reason) => (
        <View key={reason} style={styles.row}>
          <View style={styles.bulletCell}>
            <View style={[styles.bullet, { backgroundColor: text }]} />
          </View>
          <Text style={styles.text}>{reason}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: 18, borderRadius: RADII.card, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 18 },
  heading: { paddingTop: 18 },
  urgentHeading: { paddingBottom: 16, marginBottom: 8 },
  title: { fontSize: 18, lineHeight: 24 },
  text: { flex: 1 },
  bulletCell: { width: ICON_SIZE, alignItems: 'center', paddingTop: 8 },
  bullet: { width: 6, height: 6, borderRadius: 3 },
});
