import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SharePdfButton } from '../../../components/SharePdfButton';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { BuildingSummary } from '../../../store/buildings';
import { ReportBody } from './ReportBody';
import { RerunNotice } from './RerunNotice';

interface LatestReportProps {
  summary: BuildingSummary;
  onDelete: () => void;
}

export function LatestReport({ summary, onDelete }: LatestReportProps): ReactElement {
  const { t, formatDate, getCountryName } = useTranslator();
  const navigation = useNavigation();
  const { building, latestAssessment: assessment, assessmentCount } = summary;
  const buildingId = building.id;

  const header = (
    <ScreenHeader
      title={building.name}
      subtitle={`${getCountryName(building.countryCode)} · ${formatDate(assessment.createdAt)}`}
    >
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('BuildingDetails', { buildingId })}
      />
      <IconButton icon="trash-can-outline" label={t('common.delete')} onPress={onDelete} />
    </ScreenHeader>
  );
  const historyRow = (
    <ListRow
      icon="history"
      title={t('history.title')}
      value={t('history.count', { count: assessmentCount })}
      onPress={() => navigation.navigate('History', { buildingId })}
    />
  );

  return (
    <Screen header={header} footer={<SharePdfButton assessments={[assessment]} />}>
      <ReportBody
        assessment={assessment}
        notice={<RerunNotice assessment={assessment} />}
        historyRow={historyRow}
      />
    </Screen>
  );
}
