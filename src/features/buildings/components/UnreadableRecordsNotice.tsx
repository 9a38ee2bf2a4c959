import type { ReactElement } from 'react';

import { Notice } from '../../../components/Notice';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { selectUnreadableRecordCount } from '../../../store/buildings';
import { useAppSelector } from '../../../store/hooks';

export function UnreadableRecordsNotice(): ReactElement | null {
  const { t } = useTranslator();
  const count = useAppSelector(selectUnreadableRecordCount);
  if (count === 0) return null;
  return <Notice kind="warning" message={t('buildings.unreadable', { count })} />;
}
