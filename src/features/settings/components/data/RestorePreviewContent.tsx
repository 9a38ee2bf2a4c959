import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { Text } from '../../../../components/Text';
import { useAnnouncement } from '../../../../components/useAnnouncement';
import { useTranslator } from '../../../../i18n/TranslatorContext';
import type { RestorePreview } from '../../../../store/backupThunks';
import { RestoreDetails } from './RestoreDetails';

interface RestorePreviewContentProps {
  preview: RestorePreview;
  errorMessage: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function RestorePreviewContent({
  preview: { backup, summary },
  errorMessage,
  onConfirm,
  onClose,
}: RestorePreviewContentProps): ReactElement {
  const { t, formatDate } = useTranslator();
  const heading = t('storage.restore.date', { date: formatDate(backup.createdAt) });
  const hasAdditions = summary.addedAssessmentCount > 0;
  useAnnouncement(heading);
  return (
    <>
      <View>
        <Text variant="rowTitle">{heading}</Text>
        <Text isSecondary>
          {t(hasAdditions ? 'storage.restore.merge' : 'storage.restore.nothingNew')}
        </Text>
      </View>
      <RestoreDetails backup={backup} summary={summary} />
      {errorMessage !== null && <Notice kind="error" message={errorMessage} />}
      {hasAdditions ? (
        <Button
          label={t(errorMessage ? 'common.retry' : 'storage.restore.submit')}
          onPress={onConfirm}
        />
      ) : (
        <Button variant="tonal" label={t('common.done')} onPress={onClose} />
      )}
    </>
  );
}
