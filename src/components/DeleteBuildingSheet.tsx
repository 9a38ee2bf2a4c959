import * as Haptics from 'expo-haptics';
import { type ReactElement, useState } from 'react';

import { useTranslator } from '../i18n/TranslatorContext';
import type { Building } from '../risk/building';
import { deleteBuilding } from '../store/buildingThunks';
import { getErrorMessage } from '../store/errorMessage';
import { useAppDispatch } from '../store/hooks';
import { ConfirmSheet } from './ConfirmSheet';

interface DeleteBuildingSheetProps {
  /** Null hides the sheet. */
  building: Building | null;
  onClose: () => void;
  /** Called in place of `onClose` once the building is gone. */
  onDeleted: () => void;
}

export function DeleteBuildingSheet({
  building,
  onClose,
  onDeleted,
}: DeleteBuildingSheetProps): ReactElement | null {
  const translator = useTranslator();
  const { t } = translator;
  const dispatch = useAppDispatch();
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function confirmDeletion(buildingId: string): Promise<void> {
    setIsDeleting(true);
    setErrorMessage(null);
    try {
      await dispatch(deleteBuilding(buildingId));
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
      onDeleted();
    } catch (error) {
      setErrorMessage(getErrorMessage(error, translator));
    } finally {
      setIsDeleting(false);
    }
  }

  if (!building) return null;
  return (
    <ConfirmSheet
      isVisible
      title={t('buildings.delete.title')}
      message={t('buildings.delete.message', { name: building.name })}
      confirmLabel={t('common.delete')}
      isBusy={isDeleting}
      errorMessage={errorMessage}
      onConfirm={() => void confirmDeletion(building.id)}
      onClose={() => {
        setErrorMessage(null);
        onClose();
      }}
    />
  );
}
