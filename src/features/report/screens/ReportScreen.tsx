import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DeleteBuildingSheet } from '../../../components/DeleteBuildingSheet';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { type BuildingSummary, selectBuildingSummary } from '../../../store/buildings';
import { useAppSelector } from '../../../store/hooks';
import { EarlierReport } from '../components/EarlierReport';
import { LatestReport } from '../components/LatestReport';
import { MissingReportScreen } from '../components/StatusScreens';

export function ReportScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['Report']>): ReactElement {
  const { buildingId, assessmentId } = route.params;
  const { t } = useTranslator();
  const navigation = useNavigation();
  const storedSummary = useAppSelector((state) => selectBuildingSummary(state, buildingId));
  const [summaryToDelete, setSummaryToDelete] = useState<BuildingSummary | null>(null);
  const [isDeleted, setIsDeleted] = useState(false);

  // The deleted building stays drawn while the screen slides away.
  const summary = storedSummary ?? summaryToDelete;
  if (!summary) return <MissingReportScreen title={t('report.title')} />;

  const { latestAssessment } = summary;
  if (assessmentId !== undefined && assessmentId !== latestAssessment.id) {
    return <EarlierReport assessmentId={assessmentId} latestAssessment={latestAssessment} />;
  }

  const leaveReport = (): void => {
    setIsDeleted(true);
    navigation.goBack();
  };
  return (
    <>
      <LatestReport summary={summary} onDelete={() => setSummaryToDelete(summary)} />
      <DeleteBuildingSheet
        building={summaryToDelete && !isDeleted ? summaryToDelete.building : null}
        onClose={() => setSummaryToDelete(null)}
        onDeleted={leaveReport}
      />
    </>
  );
}
