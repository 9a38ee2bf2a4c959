import type { ReactElement } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { BuildingThumbnail } from '../../../components/BuildingThumbnail';
import { ReferralMark } from '../../../components/ReferralMark';
import { RiskBadge } from '../../../components/RiskBadge';
import { SelectionMark } from '../../../components/SelectionMark';
import { describeRisk } from '../../../components/scoreLabel';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { BuildingSummary } from '../../../store/buildings';
import { useColors } from '../../../theme/useColors';

export const BUILDING_CARD_RADIUS = 20;
export const THUMBNAIL_SIZE = 64;

interface BuildingCardProps extends AccessibilityProps {
  summary: BuildingSummary;
  /** Given only while buildings are being chosen, when the card is a checkbox. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function BuildingCard({
  summary: { building, latestAssessment },
  isSelected,
  isDisabled = false,
  ...touchableProps
}: BuildingCardProps): ReactElement {
  const { t, formatDate, getCountryName } = useTranslator();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const { score, band, referral, createdAt } = latestAssessment;
  const floors = t('common.floorCount', { count: building.floors });
  const date = formatDate(createdAt);
  const spokenParts = [building.name, ...describeRisk(score, band, referral?.level, t), date];
  const referralMark = referral && (
    <View style={styles.referral}>
      <ReferralMark level={referral.level} />
    </View>
  );

  return (
    <Touchable
      {...touchableProps}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={spokenParts.join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: isSelected ? colors.primary : colors.card },
        isDisabled && styles.disabled,
      ]}
    >
      {!isNarrow && <BuildingThumbnail building={building} size={THUMBNAIL_SIZE} />}
      {isSelected !== undefined && (
        <View style={!isNarrow && [styles.cornerMark, { backgroundColor: colors.card }]}>
          <SelectionMark role="checkbox" isSelected={isSelected} />
        </View>
      )}
      <View style={styles.details}>
        <Text variant="rowTitle" numberOfLines={isNarrow ? 4 : 2}>
          {building.name}
        </Text>
        <Text variant="caption" isSecondary>
          {floors} · {building.constructionYear}
        </Text>
        <Text variant="caption" isSecondary>
          {getCountryName(building.countryCode)} · {date}
        </Text>
        {!isNarrow && referralMark}
      </View>
      <RiskBadge score={score} band={band} />
      {isNarrow && referralMark}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    padding: 12,
    borderWidth: 2,
    borderRadius: BUILDING_CARD_RADIUS,
  },
  cornerMark: { position: 'absolute', top: 6, start: 6, borderRadius: 6 },
  disabled: { opacity: 0.55 },
  details: { flex: 1 },
  referral: { width: '100%', marginTop: 6 },
});
