import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { DeleteBuildingSheet } from '../../../components/DeleteBuildingSheet';
import { Screen } from '../../../components/Screen';
import { TabTitle } from '../../../components/TabTitle';
import { useBackHandler } from '../../../components/useBackHandler';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { MAX_COMPARED_BUILDINGS, MIN_COMPARED_BUILDINGS } from '../../../reporting/comparisonModel';
import type { Building } from '../../../risk/building';
import type { BuildingSummary } from '../../../store/buildings';
import { BuildingCard } from './BuildingCard';
import { BuildingList } from './BuildingList';
import { FloatingAction } from './FloatingAction';
import { SwipeableBuildingCard } from './SwipeableBuildingCard';

/** The Buildings tab when there is at least one building, for browsing or for choosing a comparison. */
export function SavedBuildings({ summaries }: { summaries: BuildingSummary[] }): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const [buildingToDelete, setBuildingToDelete] = useState<Building | null>(null);
  /** Null while browsing. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  useBackHandler(selectedIds ? () => setSelectedIds(null) : null);

  function openComparison(buildingIds: string[]): void {
    setSelectedIds(null);
    navigation.navigate('Comparison', { buildingIds });
  }

  function renderCard(summary: BuildingSummary): ReactElement {
    const { id } = summary.building;
    if (!selectedIds) {
      return (
        <SwipeableBuildingCard
          summary={summary}
          onPress={() => navigation.navigate('Report', { buildingId: id })}
          onDelete={() => setBuildingToDelete(summary.building)}
        />
      );
    }
    const isSelected = selectedIds.includes(id);
    return (
      <BuildingCard
        summary={summary}
        isSelected={isSelected}
        isDisabled={!isSelected && selectedIds.length === MAX_COMPARED_BUILDINGS}
        onPress={() =>
          setSelectedIds(
            isSelected ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
          )
        }
      />
    );
  }

  const header = selectedIds ? (
    <TabTitle
      title={t('buildings.compare.start')}
      subtitle={t('buildings.compare.instruction', {
        min: MIN_COMPARED_BUILDINGS,
        max: MAX_COMPARED_BUILDINGS,
      })}
    >
      <Button
        variant="card"
        isCompact
        label={t('common.cancel')}
        onPress={() => setSelectedIds(null)}
      />
    </TabTitle>
  ) : (
    <TabTitle
      title={t('common.tab.Buildings')}
      subtitle={t('buildings.savedCount', { count: summaries.length })}
    >
      {summaries.length >= MIN_COMPARED_BUILDINGS && (
        <Button
          variant="card"
          isCompact
          icon="compare-horizontal"
          label={t('buildings.compare.start')}
          onPress={() => setSelectedIds([])}
        />
      )}
    </TabTitle>
  );

  return (
    <Screen isScrollable={false} header={header}>
      <BuildingList summaries={summaries} renderCard={renderCard} />
      {selectedIds ? (
        <FloatingAction
          icon="compare-horizontal"
          label={t('buildings.compare.open', { selected: selectedIds.length })}
          isDisabled={selectedIds.length < MIN_COMPARED_BUILDINGS}
          onPress={() => openComparison(selectedIds)}
        />
      ) : (
        <FloatingAction
          icon="plus"
          label={t('common.newAnalysis')}
          onPress={() => navigation.navigate('Locate')}
        />
      )}
      <DeleteBuildingSheet
        building={buildingToDelete}
        onClose={() => setBuildingToDelete(null)}
        onDeleted={() => setBuildingToDelete(null)}
      />
    </Screen>
  );
}
