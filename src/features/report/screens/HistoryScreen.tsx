import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { selectBuildingSummary } from '../../../store/buildings';
import { useAppSelector } from '../../../store/hooks';
import { HistoryList } from '../components/HistoryList';
import { MissingReportScreen } from '../components/StatusScreens';

export function HistoryScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['History']>): ReactElement {
  const { t } = useTranslator();
  const summary = useAppSelector((state) => selectBuildingSummary(state, route.params.buildingId));

  if (!summary) return <MissingReportScreen title={t('history.title')} />;
  return <HistoryList latestAssessment={summary.latestAssessment} />;
}
