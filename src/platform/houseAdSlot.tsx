import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { Pill } from '../components/Pill';
import { Text } from '../components/Text';
import { useTranslator } from '../i18n/TranslatorContext';
import { useServices } from '../services/ServicesContext';
import type { AdSlot } from '../services/types';
import { RADII } from '../theme/layout';
import { useColors } from '../theme/useColors';

const TIPS = [
  { key: 'cover', icon: 'table-furniture' },
  { key: 'bag', icon: 'bag-personal-outline' },
  { key: 'meeting', icon: 'account-group-outline' },
  { key: 'shoes', icon: 'shoe-sneaker' },
  { key: 'aftershocks', icon: 'pulse' },
] as const satisfies readonly { key: string; icon: IconName }[];

function HouseBanner(): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  const dayOfMonth = useServices().getCurrentDate().getDate();
  const { key, icon } = TIPS[dayOfMonth % TIPS.length] ?? TIPS[0];

  return (
    <View
      accessible
      style={[styles.banner, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <IconTile icon={icon} size={40} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="label" style={styles.content}>
            {t(`ads.tips.${key}.title`)}
          </Text>
          <Pill label={t('ads.houseLabel')} tone="NEUTRAL" isSmall />
        </View>
        <Text variant="caption" isSecondary>
          {t(`ads.tips.${key}.body`)}
        </Text>
      </View>
    </View>
  );
}

/** Shows a bundled preparedness tip, a different one each day. It makes no request, so it cannot fail. */
export const houseAdSlot: AdSlot = { show: () => <HouseBanner /> };

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
    borderWidth: 1,
    borderRadius: RADII.group,
  },
  content: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
