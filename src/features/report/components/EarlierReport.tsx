import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/Notice';
import { ReferralMark } from '../../../components/ReferralMark';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SharePdfButton } from '../../../components/SharePdfButton';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { Assessment } from '../../../risk/assessment';
import { useAssessments } from '../useAssessments';
import { ReportBody } from './ReportBody';
import { LoadFailedScreen, LoadingScreen, MissingReportScreen } from './StatusScreens';

/** An earlier report opens only from History, which opens only from the latest report. */
const LATEST_REPORT_DEPTH = 2;

interface EarlierReportProps {
  assessmentId: string;
  latestAssessment: Assessment;
}

/** Has no Edit or Delete, because both act on the building as it is now. */
export function EarlierReport({
  assessmentId,
  latestAssessment,
}: EarlierReportProps): ReactElement {
  const { t, formatDate } = useTranslator();
  const navigation = useNavigation();
  const { state, retry } = useAssessments(latestAssessment.buildingId);
  const title = t('history.earlier.title');

  if (state.status === 'loading') return <LoadingScreen title={title} />;
  if (state.status === 'failed') {
    return <LoadFailedScreen title={title} error={state.error} onRetry={retry} />;
  }
  const assessment = state.assessments.find(({ id }) => id === assessmentId);
  if (!assessment) return <MissingReportScreen title={title} />;

  const { score, band, referral } = latestAssessment;
  const date = formatDate(assessment.createdAt);
  const openLatest = (): void => navigation.dispatch(StackActions.pop(LATEST_REPORT_DEPTH));

  return (
    <Screen
      header={
        <ScreenHeader
          title={assessment.input.name}
          subtitle={t('history.earlier.subtitle', { date })}
        />
      }
      footer={<SharePdfButton assessments={[assessment]} />}
    >
      <Notice
        kind="info"
        icon="history"
        title={title}
        message={t('history.earlier.body', { date, score, band: t(`terms.band.${band}`) })}
        action={{ label: t('history.earlier.open'), onPress: openLatest }}
      >
        {referral && <ReferralMark level={referral.level} />}
      </Notice>
      <ReportBody assessment={assessment} />
    </Screen>
  );
}
