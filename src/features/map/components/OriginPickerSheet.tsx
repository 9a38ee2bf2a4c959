import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { ListSheet } from '../../../components/ListSheet';
import { describeBuildingMarker } from '../../../components/map/BuildingMarker';
import { OptionRow } from '../../../components/OptionRow';
import { ReferralMark } from '../../../components/ReferralMark';
import { MIN_SEARCHABLE_COUNT } from '../../../components/SearchField';
import { SelectionMark } from '../../../components/SelectionMark';
import { SheetSearchField } from '../../../components/SheetSearchField';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { buildBuildingPin } from '../../../graphics/map/overlays';
import { createSearch } from '../../../i18n/search';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { Assessment } from '../../../risk/assessment';
import { selectBuildingSummaries } from '../../../store/buildings';
import { useAppSelector } from '../../../store/hooks';
import { RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';

interface OriginPickerSheetProps {
  /** Undefined stands for the device's location, here and in `onSelect`. */
  selectedBuildingId: string | undefined;
  onSelect: (buildingId: string | undefined) => void;
  onClose: () => void;
}

export function OriginPickerSheet({
  selectedBuildingId,
  onSelect,
  onClose,
}: OriginPickerSheetProps): ReactElement {
  const { t } = useTranslator();
  const summaries = useAppSelector(selectBuildingSummaries);
  const [query, setQuery] = useState('');
  const search = useMemo(
    () => createSearch(summaries, ({ building }) => building.name),
    [summaries],
  );

  return (
    <ListSheet
      isVisible
      title={t('map.picker.title')}
      onClose={onClose}
      header={
        <>
          {summaries.length >= MIN_SEARCHABLE_COUNT && (
            <SheetSearchField label={t('map.picker.search')} onQueryChange={setQuery} />
          )}
          <OptionRow
            label={t('map.currentLocation')}
            leading={<IconTile icon="crosshairs-gps" size={44} />}
            isSelected={selectedBuildingId === undefined}
            onPress={() => onSelect(undefined)}
          />
        </>
      }
      items={search(query)}
      getKey={({ building }) => building.id}
      renderItem={({ building, latestAssessment }) => (
        <BuildingOption
          assessment={latestAssessment}
          isSelected={building.id === selectedBuildingId}
          onPress={() => onSelect(building.id)}
        />
      )}
      emptyState={
        <Text isSecondary isCentered style={styles.empty}>
          {t(summaries.length > 0 ? 'map.picker.noMatch' : 'map.picker.noBuildings')}
        </Text>
      }
    />
  );
}

interface BuildingOptionProps {
  assessment: Assessment;
  isSelected: boolean;
  onPress: () => void;
}

function BuildingOption({ assessment, isSelected, onPress }: BuildingOptionProps): ReactElement {
  const translator = useTranslator();
  const { tones } = useColors();
  const pin = buildBuildingPin(assessment);
  const country = translator.getCountryName(assessment.input.countryCode);
  return (
    <Touchable
      role="radio"
      aria-label={describeBuildingMarker({ pin, coveredCount: 0 }, translator)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: tones.PRIMARY.tint }]}
    >
      <View style={[styles.score, { backgroundColor: tones[pin.band].tint }]}>
        <Text variant="cardTitle" weight="700" color={tones[pin.band].text} isCentered>
          {pin.score}
        </Text>
      </View>
      <View style={styles.labels}>
        <Text variant="rowTitle" weight={isSelected ? '600' : '500'}>
          {pin.name}
        </Text>
        <Text variant="caption" isSecondary>
          {`${translator.t(`terms.band.${pin.band}`)} · ${country}`}
        </Text>
        {pin.referralLevel && <ReferralMark level={pin.referralLevel} />}
      </View>
      <SelectionMark role="radio" isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  empty: { padding: 24 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
  score: { minWidth: 44, minHeight: 44, borderRadius: RADII.control, justifyContent: 'center' },
  labels: { flex: 1, gap: 1 },
});
