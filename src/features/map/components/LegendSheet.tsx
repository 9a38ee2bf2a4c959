import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { ReferralMark } from '../../../components/ReferralMark';
import { Text } from '../../../components/Text';
import { RING_RADII_KM } from '../../../graphics/map/overlays';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { REFERRAL_LEVELS, RISK_BANDS } from '../../../risk/assessment';
import { useColors } from '../../../theme/useColors';
import { TraceSwatch } from './TraceSwatch';

const NAMED_FAMILIES = ['STRIKE_SLIP', 'NORMAL', 'REVERSE'] as const;

export function LegendSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t, formatList, formatRadius } = useTranslator();
  const colors = useColors();
  return (
    <BottomSheet isVisible title={t('map.legend.title')} onClose={onClose}>
      {NAMED_FAMILIES.map((family) => (
        <LegendRow
          key={family}
          symbol={<TraceSwatch family={family} />}
          title={t(`terms.slipType.${family}`)}
          body={t(`map.movement.${family}`)}
        />
      ))}
      <LegendRow symbol={<TraceSwatch family="OTHER" />} title={t('map.legend.otherFaults')} />
      <LegendRow
        symbol={<Icon name="circle-double" color={colors.primary} />}
        title={t('map.legend.rings')}
        body={t('map.legend.ringsBody', { distances: formatList(RING_RADII_KM.map(formatRadius)) })}
      />
      <LegendRow
        symbol={<Icon name="tooltip" color={colors.secondaryText} />}
        title={t('map.legend.buildings')}
        body={t('map.legend.buildingsBody')}
      >
        <View style={styles.pills}>
          {RISK_BANDS.map((band) => (
            <Pill key={band} isSmall tone={band} label={t(`terms.band.${band}`)} />
          ))}
        </View>
        <View style={styles.pills}>
          {REFERRAL_LEVELS.map((level) => (
            <ReferralMark key={level} level={level} />
          ))}
        </View>
      </LegendRow>
      <Notice kind="neutral" message={t('map.legend.caution')} />
    </BottomSheet>
  );
}

interface LegendRowProps {
  symbol: ReactElement;
  title: string;
  body?: string;
  children?: ReactNode;
}

function LegendRow({ symbol, title, body, children }: LegendRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.symbol}>{symbol}</View>
      <View style={styles.text}>
        <Text variant="rowTitle" weight="500">
          {title}
        </Text>
        {body !== undefined && (
          <Text variant="caption" isSecondary>
            {body}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  symbol: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
