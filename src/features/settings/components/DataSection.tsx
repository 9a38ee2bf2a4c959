import { type ReactElement, useState } from 'react';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { BackupSheet } from './data/BackupSheet';
import { DeleteAllSheet } from './data/DeleteAllSheet';
import { RestoreSheet } from './data/RestoreSheet';
import { useRestore } from './data/useRestore';

export function DataSection(): ReactElement {
  const { t } = useTranslator();
  const [openSheet, setOpenSheet] = useState<'backup' | 'deleteAll' | null>(null);
  const restore = useRestore();
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ListGroup title={t('storage.title')}>
        <ListRow
          icon="tray-arrow-up"
          title={t('storage.backup.title')}
          onPress={() => setOpenSheet('backup')}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t('storage.restore.title')}
          onPress={restore.chooseFile}
        />
        <ListRow
          icon="trash-can-outline"
          tone="VERY_HIGH"
          title={t('storage.deleteAll.title')}
          onPress={() => setOpenSheet('deleteAll')}
        />
      </ListGroup>
      {openSheet === 'backup' && <BackupSheet onClose={closeSheet} />}
      {openSheet === 'deleteAll' && <DeleteAllSheet onClose={closeSheet} />}
      <RestoreSheet {...restore} />
    </>
  );
}
