import type { ReactElement } from 'react';

import { Notice } from '../../../../components/Notice';
import { useTranslator } from '../../../../i18n/TranslatorContext';
import type { RestorePreview } from '../../../../store/backupThunks';
import { CountList } from './CountList';

/** What a restore adds and what it leaves out, shown both before and after it runs. */
export function RestoreDetails({ backup, summary }: RestorePreview): ReactElement {
  const { t } = useTranslator();
  return (
    <>
      <CountList
        rows={[
          {
            icon: 'office-building-plus-outline',
            tone: 'PRIMARY',
            label: t('storage.restore.added'),
            count: summary.addedBuildingCount,
          },
          {
            icon: 'history',
            tone: 'MODERATE',
            label: t('storage.restore.updated'),
            count: summary.updatedBuildingCount,
          },
          {
            icon: 'file-document-outline',
            tone: 'LOW',
            label: t('storage.restore.addedReports'),
            count: summary.addedAssessmentCount,
          },
          {
            icon: 'cellphone-check',
            tone: 'NEUTRAL',
            label: t('storage.restore.unchanged'),
            count: summary.unchangedBuildingCount,
          },
        ]}
      />
      {backup.damagedRecordCount > 0 && (
        <Notice
          kind="warning"
          message={t('storage.restore.damaged', { count: backup.damagedRecordCount })}
        />
      )}
      {summary.blockedBuildingCount > 0 && (
        <Notice
          kind="warning"
          message={t('storage.restore.blocked', { count: summary.blockedBuildingCount })}
        />
      )}
    </>
  );
}
