import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { Assessment } from '../../../risk/assessment';
import { useServices } from '../../../services/ServicesContext';
import { analyzeBuilding } from '../../../store/buildingThunks';
import { getErrorMessage } from '../../../store/errorMessage';
import { useAppDispatch } from '../../../store/hooks';

type RerunState =
  | { status: 'idle' | 'running' }
  | { status: 'done'; assessmentId: string }
  | { status: 'failed'; error: unknown };

/** Offers a new analysis when the bundled data or the year differs from the assessment's. */
export function RerunNotice({ assessment }: { assessment: Assessment }): ReactElement | null {
  const translator = useTranslator();
  const { t } = translator;
  const { datasetAssets, getCurrentDate } = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<RerunState>({ status: 'idle' });
  const isDone = state.status === 'done' && state.assessmentId === assessment.id;
  useAnnouncement(isDone ? t('history.rerun.done') : undefined);

  const rerunAnalysis = async (): Promise<void> => {
    setState({ status: 'running' });
    try {
      const { input, buildingId } = assessment;
      const { latestAssessment } = await dispatch(analyzeBuilding({ input, buildingId }));
      setState({ status: 'done', assessmentId: latestAssessment.id });
    } catch (error) {
      setState({ status: 'failed', error });
    }
  };

  if (isDone) return <Notice kind="info" icon="check" message={t('history.rerun.done')} />;

  const hasDatasetChanged = assessment.datasetVersion !== datasetAssets.version;
  const hasYearChanged = assessment.assessmentYear !== getCurrentDate().getFullYear();
  if (!hasDatasetChanged && !hasYearChanged) return null;

  if (state.status === 'failed') {
    return (
      <Notice
        kind="error"
        title={t('history.rerun.failed')}
        message={getErrorMessage(state.error, translator)}
        action={{ label: t('common.retry'), onPress: rerunAnalysis }}
      />
    );
  }
  const message = hasDatasetChanged
    ? t('history.rerun.dataset')
    : t('history.rerun.year', { year: assessment.assessmentYear });
  return (
    <Notice kind="info" icon="update" message={message}>
      <Button
        variant="card"
        isCompact
        label={t('history.rerun.action')}
        isBusy={state.status === 'running'}
        onPress={rerunAnalysis}
        style={styles.action}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start', maxWidth: '100%' } });
