import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PinMarker } from '../../graphics/map/markers';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/TranslatorContext';
import { MIN_TARGET_SIZE, RADII } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Icon } from '../Icon';
import { describeRisk } from '../scoreLabel';
import { Text } from '../Text';

type BuildingMarkerProps = Pick<PinMarker, 'pin' | 'coveredCount'>;

const MAX_SHOWN_COUNT = 99;
const BADGE_SIZE = 20;

export function describeBuildingMarker(
  { pin, coveredCount }: BuildingMarkerProps,
  { t }: Translator,
): string {
  return [
    pin.name,
    ...describeRisk(pin.score, pin.band, pin.referralLevel, t),
    coveredCount > 0 && t('map.coveredBuildings', { count: coveredCount }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** A pin whose tip is the middle of its bottom edge. Its label is `describeBuildingMarker`. */
export function BuildingMarker({ pin, coveredCount }: BuildingMarkerProps): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  const { text, tint, fill } = colors.tones[pin.band];
  const isUrgent = pin.referralLevel === 'URGENT';
  const referralTone = colors.tones[isUrgent ? 'VERY_HIGH' : 'HIGH'];
  const textProps = { color: text, isCentered: true, allowFontScaling: false };
  return (
    <View aria-hidden style={styles.marker}>
      <View style={[styles.body, { backgroundColor: tint, borderColor: fill }]}>
        <Text {...textProps} variant="rowTitle" weight="700" style={styles.score}>
          {pin.score}
        </Text>
        <Text {...textProps} variant="caption" weight="600" numberOfLines={1} style={styles.band}>
          {t(`terms.band.${pin.band}`)}
        </Text>
      </View>
      <View style={[styles.tip, { borderTopColor: fill }]} />
      {pin.referralLevel && (
        <View
          style={[
            styles.badge,
            styles.referral,
            { backgroundColor: colors.card, borderColor: referralTone.text },
          ]}
        >
          <Icon
            name={isUrgent ? 'alert-octagon' : 'alert-outline'}
            size={14}
            color={referralTone.text}
          />
        </View>
      )}
      {coveredCount > 0 && (
        <View
          style={[
            styles.badge,
            styles.count,
            { backgroundColor: colors.card, borderColor: colors.controlBorder },
          ]}
        >
          <Text {...textProps} color={colors.text} weight="600" style={[styles.band, styles.ltr]}>
            {coveredCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : `+${coveredCount}`}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The tile map cuts a marker off at its bounds, so the padding makes room for the badges.
  marker: { alignItems: 'center', paddingTop: 9, paddingHorizontal: 12 },
  body: {
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.control,
    borderWidth: 2,
  },
  score: { lineHeight: 18 },
  band: { fontSize: 11, lineHeight: 14 },
  ltr: { writingDirection: 'ltr' },
  tip: {
    marginTop: -1,
    borderWidth: 6,
    borderTopWidth: 8,
    borderBottomWidth: 0,
    borderColor: 'transparent',
  },
  badge: {
    position: 'absolute',
    top: 0,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  referral: { end: 2 },
  count: { start: 0, paddingHorizontal: 3 },
});
