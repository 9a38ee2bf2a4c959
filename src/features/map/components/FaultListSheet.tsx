import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSheet } from '../../../components/ListSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrow } from '../../../components/useIsNarrow';
import type { Coordinates } from '../../../geo/types';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { type NearbyFault, SLIP_FAMILY_BY_TYPE } from '../../../risk/site';
import { RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';
import { describeFault } from '../faultText';
import { TraceSwatch } from './TraceSwatch';

interface FaultListSheetProps {
  faults: NearbyFault[];
  origin: Coordinates;
  selectedFaultId: string | undefined;
  onSelect: (fault: NearbyFault) => void;
  onClose: () => void;
}

/** Everything that tapping the traces would show, for use without the map. */
export function FaultListSheet({
  faults,
  origin,
  selectedFaultId,
  onSelect,
  onClose,
}: FaultListSheetProps): ReactElement {
  const { t } = useTranslator();
  return (
    <ListSheet
      isVisible
      title={t('map.list.title')}
      onClose={onClose}
      items={faults}
      getKey={(fault) => fault.id}
      renderItem={(fault) => (
        <FaultRow
          fault={fault}
          origin={origin}
          isSelected={fault.id === selectedFaultId}
          onPress={() => onSelect(fault)}
        />
      )}
    />
  );
}

interface FaultRowProps {
  fault: NearbyFault;
  origin: Coordinates;
  isSelected: boolean;
  onPress: () => void;
}

function FaultRow({ fault, origin, isSelected, onPress }: FaultRowProps): ReactElement {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const text = describeFault(fault, origin, useTranslator());
  const facts = [text.name, text.distance, text.direction, text.slipType, text.slipRate];
  return (
    <Touchable
      aria-label={facts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      accessibilityHint={text.movement}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.tones.PRIMARY.tint }]}
    >
      <TraceSwatch family={SLIP_FAMILY_BY_TYPE[fault.slipType]} />
      <View style={[styles.content, !isNarrow && styles.columns]}>
        <View style={!isNarrow && styles.identity}>
          <Text variant="rowTitle" weight="500">
            {text.name}
          </Text>
          <View style={styles.facts}>
            <Text variant="caption" isSecondary>
              {text.slipType}
            </Text>
            {text.slipRate !== null && (
              <Text variant="caption" weight="500" isSecondary>
                {text.slipRate}
              </Text>
            )}
          </View>
        </View>
        <View style={isNarrow ? styles.facts : styles.position}>
          <Text variant="rowTitle">{text.distance}</Text>
          <Text variant="caption" isSecondary>
            {text.direction}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    borderRadius: RADII.control,
  },
  content: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  identity: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  position: { maxWidth: '40%', alignItems: 'flex-end' },
});
