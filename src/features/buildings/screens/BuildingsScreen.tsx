import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { SkylineCard } from '../../../components/SkylineCard';
import { TabTitle } from '../../../components/TabTitle';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { selectBuildingsStatus, selectBuildingSummaries } from '../../../store/buildings';
import { loadBuildings } from '../../../store/buildingThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { BuildingListSkeleton } from '../components/BuildingListSkeleton';
import { SavedBuildings } from '../components/SavedBuildings';
import { UnreadableRecordsNotice } from '../components/UnreadableRecordsNotice';

export function BuildingsScreen(): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectBuildingsStatus);
  const summaries = useAppSelector(selectBuildingSummaries);

  if (status === 'ready' && summaries.length > 0) return <SavedBuildings summaries={summaries} />;
  return (
    <Screen hasTabBar header={<TabTitle title={t('common.tab.Buildings')} />}>
      {status === 'loading' && <BuildingListSkeleton />}
      {status === 'failed' && (
        <EmptyState
          icon="database-alert-outline"
          tone="VERY_HIGH"
          title={t('buildings.loadFailed.title')}
          message={t('buildings.loadFailed.body')}
        >
          <Button label={t('common.retry')} onPress={() => void dispatch(loadBuildings())} />
        </EmptyState>
      )}
      {status === 'ready' && (
        <>
          <UnreadableRecordsNotice />
          <SkylineCard />
          <EmptyState title={t('buildings.empty.title')} message={t('buildings.empty.body')}>
            <Button
              icon="plus"
              label={t('common.newAnalysis')}
              onPress={() => navigation.navigate('Locate')}
            />
          </EmptyState>
        </>
      )}
    </Screen>
  );
}
