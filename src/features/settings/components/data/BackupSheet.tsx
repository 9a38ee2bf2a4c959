import { type ReactElement, useState } from 'react';

import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { Text } from '../../../../components/Text';
import { useTranslator } from '../../../../i18n/TranslatorContext';
import { shareBackup } from '../../../../store/backupThunks';
import {
  selectBuildingsStatus,
  selectBuildingSummaries,
  selectUnreadableRecordCount,
} from '../../../../store/buildings';
import { getErrorMessage } from '../../../../store/errorMessage';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { CountList } from './CountList';
import { OperationProgress } from './OperationProgress';

export function BackupSheet({ onClose }: { onClose: () => void }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectBuildingsStatus);
  const summaries = useAppSelector(selectBuildingSummaries);
  const unreadableCount = useAppSelector(selectUnreadableRecordCount);
  const [progressRatio, setProgressRatio] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const title = t('storage.backup.title');
  const isEmpty = status === 'ready' && summaries.length === 0;
  const reportCount = summaries.reduce((sum, { assessmentCount }) => sum + assessmentCount, 0);

  async function handleShare(): Promise<void> {
    setErrorMessage(null);
    setProgressRatio(0);
    try {
      await dispatch(shareBackup(title, setProgressRatio));
      // The share sheet does not report whether the file was sent, so success is not claimed.
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error, translator));
      setProgressRatio(null);
    }
  }

  function renderAction(): ReactElement {
    if (isEmpty) return <Button variant="tonal" label={t('common.done')} onPress={onClose} />;
    if (progressRatio !== null) {
      return <OperationProgress label={t('storage.backup.progress')} ratio={progressRatio} />;
    }
    return (
      <>
        {errorMessage ? (
          <Notice kind="error" message={errorMessage} />
        ) : (
          <Notice
            kind="neutral"
            icon="lock-open-variant-outline"
            message={t('storage.backup.privacy')}
          />
        )}
        <Button
          icon={errorMessage ? 'refresh' : 'export-variant'}
          label={t(errorMessage ? 'common.retry' : 'storage.backup.submit')}
          onPress={handleShare}
        />
      </>
    );
  }

  return (
    <BottomSheet isVisible title={title} isDismissible={progressRatio === null} onClose={onClose}>
      <Text isSecondary>{t(isEmpty ? 'storage.backup.empty' : 'storage.backup.message')}</Text>
      <CountList
        rows={[
          {
            icon: 'office-building-outline',
            tone: 'PRIMARY',
            label: t('storage.buildings'),
            count: summaries.length,
          },
          {
            icon: 'file-document-outline',
            tone: 'LOW',
            label: t('storage.reports'),
            count: reportCount,
          },
        ]}
      />
      {unreadableCount > 0 && (
        <Notice
          kind="warning"
          message={t('storage.backup.unreadable', { count: unreadableCount })}
        />
      )}
      {renderAction()}
    </BottomSheet>
  );
}
