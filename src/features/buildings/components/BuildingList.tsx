import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../../components/EmptyState';
import { MIN_SEARCHABLE_COUNT, SearchField } from '../../../components/SearchField';
import { createSearch } from '../../../i18n/search';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { BuildingSummary } from '../../../store/buildings';
import { CARD_GAP, CONTROL_HEIGHT, getTabBarClearance, GUTTER } from '../../../theme/layout';
import { sortBuildings, type SortOrder } from '../buildingOrder';
import { SortChips } from './SortChips';
import { UnreadableRecordsNotice } from './UnreadableRecordsNotice';

/** FlashList would otherwise hold the first visible row in position when the order changes. */
const SCROLL_ANCHORING = { disabled: true };

interface BuildingListProps {
  summaries: BuildingSummary[];
  renderCard: (summary: BuildingSummary) => ReactElement;
}

/** The saved buildings with their sort and search controls. */
export function BuildingList({ summaries, renderCard }: BuildingListProps): ReactElement {
  const { t, compareText } = useTranslator();
  const insets = useSafeAreaInsets();
  const [order, setOrder] = useState<SortOrder>('DATE');
  const [query, setQuery] = useState('');
  const search = useMemo(
    () =>
      createSearch(sortBuildings(summaries, order, compareText), ({ building }) => building.name),
    [summaries, order, compareText],
  );
  const matches = useMemo(() => search(query), [search, query]);

  return (
    <FlashList
      data={matches}
      keyExtractor={({ building }) => building.id}
      renderItem={({ item }) => <View style={styles.row}>{renderCard(item)}</View>}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingBottom: getTabBarClearance(insets.bottom) + CONTROL_HEIGHT + CARD_GAP,
      }}
      ListHeaderComponent={
        <View style={styles.controls}>
          <UnreadableRecordsNotice />
          {(summaries.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
            <SearchField
              label={t('buildings.search')}
              surface="card"
              value={query}
              onChangeText={setQuery}
            />
          )}
          {summaries.length > 1 && <SortChips value={order} onChange={setOrder} />}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          tone="NEUTRAL"
          title={t('buildings.noMatch.title')}
          message={t('buildings.noMatch.body', { query: query.trim() })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: CARD_GAP, paddingHorizontal: GUTTER },
  row: { paddingTop: CARD_GAP, paddingHorizontal: GUTTER },
});
