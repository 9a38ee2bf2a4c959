import { type ReactElement, useState } from 'react';

import { BottomSheet } from '../../../../components/BottomSheet';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { useTranslator } from '../../../../i18n/TranslatorContext';
import { deleteAllData } from '../../../../store/buildingThunks';
import { getErrorMessage } from '../../../../store/errorMessage';
import { useAppDispatch } from '../../../../store/hooks';
import { SuccessContent } from './SuccessContent';

export function DeleteAllSheet({ onClose }: { onClose: () => void }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'confirming' | 'deleting' | 'done'>('confirming');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handleConfirm(): Promise<void> {
    setErrorMessage(null);
    setStep('deleting');
    try {
      await dispatch(deleteAllData());
      setStep('done');
    } catch (error) {
      setErrorMessage(getErrorMessage(error, translator));
      setStep('confirming');
    }
  }

  if (step === 'done') {
    return (
      <BottomSheet isVisible title={t('storage.deleteAll.title')} onClose={onClose}>
        <SuccessContent message={t('storage.deleteAll.done')} onClose={onClose} />
      </BottomSheet>
    );
  }
  return (
    <ConfirmSheet
      isVisible
      title={t('storage.deleteAll.question')}
      message={t('storage.deleteAll.message')}
      confirmLabel={t('storage.deleteAll.submit')}
      isBusy={step === 'deleting'}
      errorMessage={errorMessage}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
