import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { getErrorMessage } from '../store/errorMessage';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSettings, updateSettings } from '../store/settings';
import { Notice } from './Notice';
import { OptionRow } from './OptionRow';
import { Text } from './Text';

/** Explains the ad consent choice and saves it. `onSaved` is not called after a failed write. */
export function AdConsentOptions({ onSaved }: { onSaved?: () => void }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const dispatch = useAppDispatch();
  const { adConsent } = useAppSelector(selectSettings);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function saveConsent(isPersonalized: boolean): Promise<void> {
    try {
      await dispatch(updateSettings({ adConsent: isPersonalized }));
      onSaved?.();
    } catch (error) {
      setErrorMessage(getErrorMessage(error, translator));
    }
  }

  return (
    <>
      <Text isSecondary>{t('ads.consent.body')}</Text>
      {errorMessage !== null && <Notice kind="error" message={errorMessage} />}
      <View role="radiogroup" aria-label={t('ads.consent.title')}>
        <OptionRow
          label={t('ads.consent.decline')}
          isSelected={adConsent === false}
          onPress={() => void saveConsent(false)}
        />
        <OptionRow
          label={t('ads.consent.allow')}
          isSelected={adConsent === true}
          onPress={() => void saveConsent(true)}
        />
      </View>
    </>
  );
}
