import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useIsNarrow } from '../../../components/useIsNarrow';
import type { Coordinates } from '../../../geo/types';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { type NearbyFault, SLIP_FAMILY_BY_TYPE } from '../../../risk/site';
import { RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';
import { describeFault } from '../faultText';
import { TraceSwatch } from './TraceSwatch';

interface FaultDetailsProps {
  fault: NearbyFault;
  origin: Coordinates;
  isNearest: boolean;
}

export function FaultDetails({ fault, origin, isNearest }: FaultDetailsProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const isNarrow = useIsNarrow();
  const text = describeFault(fault, origin, translator);
  return (
    <View aria-live="polite" style={styles.container}>
      <View>
        <View style={[styles.titleRow, isNarrow && styles.wrapped]}>
          <Text variant="cardTitle" role="heading" style={styles.title}>
            {text.name}
          </Text>
          {isNearest && (
            <View style={styles.pill}>
              <Pill isSmall tone="VERY_HIGH" label={t('map.fault.nearest')} />
            </View>
          )}
        </View>
        <View style={styles.typeRow}>
          <TraceSwatch family={SLIP_FAMILY_BY_TYPE[fault.slipType]} />
          <Text variant="label" weight="500" style={styles.title}>
            {text.slipType}
          </Text>
        </View>
        <Text variant="caption" isSecondary>
          {text.movement}
        </Text>
      </View>
      <View style={styles.figures}>
        <Figure value={text.distance} caption={text.direction} />
        <Figure
          value={text.slipRate ?? t('map.fault.noSlipRate')}
          caption={t('map.fault.slipRate')}
        />
      </View>
    </View>
  );
}

function Figure({ value, caption }: { value: string; caption: string }): ReactElement {
  const colors = useColors();
  return (
    <View accessible style={[styles.figure, { backgroundColor: colors.field }]}>
      <Text variant="rowTitle" isCentered>
        {value}
      </Text>
      <Text variant="caption" isSecondary isCentered>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  title: { flexShrink: 1 },
  wrapped: { flexWrap: 'wrap' },
  pill: { marginTop: 3 },
  typeRow: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  figure: { flexGrow: 1, flexShrink: 1, padding: 8, borderRadius: RADII.control },
});
