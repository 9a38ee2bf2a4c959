import type { ReactElement } from 'react';

import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { useTranslator } from '../../../../i18n/TranslatorContext';
import { getErrorMessage } from '../../../../store/errorMessage';
import { OperationProgress } from './OperationProgress';
import { RestoreDetails } from './RestoreDetails';
import { RestorePreviewContent } from './RestorePreviewContent';
import { SuccessContent } from './SuccessContent';
import type { RestoreFlow } from './useRestore';

export function RestoreSheet({
  state,
  chooseFile,
  confirmRestore,
  close,
}: RestoreFlow): ReactElement {
  const translator = useTranslator();
  const { t } = translator;

  function renderStep(): ReactElement | null {
    switch (state.step) {
      case 'closed':
        return null;
      case 'checking':
      case 'restoring':
        return <OperationProgress label={t(`storage.restore.${state.step}`)} ratio={state.ratio} />;
      case 'rejected':
        return (
          <>
            <Notice kind="error" message={getErrorMessage(state.error, translator)} />
            <Button label={t('storage.restore.chooseAnother')} onPress={chooseFile} />
          </>
        );
      case 'preview':
        return (
          <RestorePreviewContent
            preview={state.preview}
            errorMessage={state.error ? getErrorMessage(state.error, translator) : null}
            onConfirm={() => confirmRestore(state.preview)}
            onClose={close}
          />
        );
      case 'done':
        return (
          <SuccessContent message={t('storage.restore.done')} onClose={close}>
            <RestoreDetails {...state.preview} />
          </SuccessContent>
        );
    }
  }

  return (
    <BottomSheet
      isVisible={state.step !== 'closed'}
      title={t('storage.restore.title')}
      isDismissible={state.step !== 'checking' && state.step !== 'restoring'}
      onClose={close}
    >
      {renderStep()}
    </BottomSheet>
  );
}
