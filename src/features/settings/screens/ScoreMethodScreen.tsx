import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { InfoCard } from '../../../components/InfoCard';
import { Pill } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { FACTOR_KEYS, RISK_BANDS } from '../../../risk/assessment';
import { BAND_RANGES } from '../../../risk/score';
import { ON_FAULT_RADIUS_KM } from '../../../risk/siteNotices';
import { FactorMethod } from '../components/FactorMethod';
import { buildMethodTables } from '../methodTables';

export function ScoreMethodScreen(): ReactElement {
  const translator = useTranslator();
  const { t, formatRadius } = translator;
  const tables = buildMethodTables(translator);
  return (
    <Screen header={<ScreenHeader title={t('method.title')} />}>
      <Card title={t('method.factors')}>
        <Text isSecondary>{t('method.intro')}</Text>
        <View style={styles.factors}>
          {FACTOR_KEYS.map((key) => (
            <FactorMethod key={key} factorKey={key} rows={tables[key]} />
          ))}
        </View>
        <Text variant="caption" isSecondary>
          {t('method.renormalized')}
        </Text>
      </Card>
      <Card title={t('method.bands')}>
        {RISK_BANDS.map((band) => (
          <View key={band} accessible style={styles.band}>
            <Pill tone={band} label={t(`terms.band.${band}`)} />
            <Text variant="rowTitle">{t('method.range', { ...BAND_RANGES[band] })}</Text>
          </View>
        ))}
      </Card>
      <InfoCard
        icon="account-hard-hat-outline"
        tone="HIGH"
        title={t('method.referral.title')}
        message={t('method.referral.body', {
          distance: formatRadius(ON_FAULT_RADIUS_KM),
          score: BAND_RANGES.HIGH.min,
        })}
      />
      <InfoCard
        icon="eye-off-outline"
        tone="MODERATE"
        title={t('method.limits.title')}
        message={t('method.limits.body')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  factors: { gap: 6 },
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
