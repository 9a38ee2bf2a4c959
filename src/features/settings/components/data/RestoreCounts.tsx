import type { ReactElement } from 'react';

import { useTranslator } from '../../../../i18n/TranslatorContext';
import type { RestoreSummary } from '../../../../storage/restorePlan';
import { CountList } from './CountList';

export function RestoreCounts({ summary }: { summary: RestoreSummary }): ReactElement {
  const { t } = useTranslator();
  return (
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
  );
}
