import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { getErrorMessage } from '../../../store/errorMessage';
import type { DatasetsState } from '../hooks/useCountryResolution';
import type { SaveState } from '../hooks/useSaveBuilding';

interface SubmitSectionProps {
  label: string;
  datasetsState: DatasetsState;
  saveState: SaveState;
  onSubmit: () => void;
}

/** The submit button, under the reason why the analysis cannot run or was not saved. */
export function SubmitSection({
  label,
  datasetsState,
  saveState,
  onSubmit,
}: SubmitSectionProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;

  if (datasetsState.status === 'failed') {
    return (
      <Notice
        kind="error"
        message={getErrorMessage(datasetsState.error, translator)}
        action={{ label: t('common.retry'), onPress: datasetsState.retry }}
      />
    );
  }

  const isLoading = datasetsState.status === 'loading';
  return (
    <>
      {saveState.status === 'failed' && (
        <Notice kind="error" title={t('form.saveFailed')} message={saveState.errorMessage} />
      )}
      <Button
        label={isLoading ? t('form.preparingData') : label}
        isBusy={isLoading || saveState.status === 'saving' || saveState.status === 'saved'}
        onPress={onSubmit}
      />
    </>
  );
}
