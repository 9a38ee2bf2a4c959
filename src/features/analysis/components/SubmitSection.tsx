import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { getErrorMessage } from '../../../store/errorMessage';
import type { DatasetsResult } from '../../../store/useDatasets';
import type { SaveState } from '../hooks/useSaveBuilding';

const MAX_NOTICE_HEIGHT_RATIO = 0.35;

interface SubmitSectionProps {
  label: string;
  datasetsState: DatasetsResult;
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
      <FailureNotice
        message={getErrorMessage(datasetsState.error, translator)}
        action={{ label: t('common.retry'), onPress: datasetsState.retry }}
      />
    );
  }

  const isLoading = datasetsState.status === 'loading';
  return (
    <>
      {saveState.status === 'failed' && (
        <FailureNotice title={t('form.saveFailed')} message={saveState.errorMessage} />
      )}
      <Button
        label={isLoading ? t('form.preparingData') : label}
        isBusy={isLoading || saveState.status === 'saving' || saveState.status === 'saved'}
        onPress={onSubmit}
      />
    </>
  );
}

/** Scrolls when the text is large, so that the notice leaves the form and the button in view. */
function FailureNotice(props: Omit<ComponentProps<typeof Notice>, 'kind'>): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ maxHeight: height * MAX_NOTICE_HEIGHT_RATIO }}
    >
      <Notice kind="error" {...props} />
    </ScrollView>
  );
}
