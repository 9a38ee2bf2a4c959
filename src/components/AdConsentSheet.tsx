import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { getErrorMessage } from '../store/errorMessage';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSettings, updateSettings } from '../store/settings';
import { BottomSheet } from './BottomSheet';
import { Notice } from './Notice';
import { OptionRow } from './OptionRow';
import { Text } from './Text';

interface AdConsentSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function AdConsentSheet({ isVisible, onClose }: AdConsentSheetProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const dispatch = useAppDispatch();
  const { adConsent } = useAppSelector(selectSettings);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function closeSheet(): void {
    setErrorMessage(null);
    onClose();
  }

  async function saveConsent(isPersonalized: boolean): Promise<void> {
    try {
      await dispatch(updateSettings({ adConsent: isPersonalized }));
      closeSheet();
    } catch (error) {
      setErrorMessage(getErrorMessage(error, translator));
    }
  }

  return (
    <BottomSheet isVisible={isVisible} title={t('ads.consent.title')} onClose={closeSheet}>
      <Text isSecondary>{t('ads.consent.body')}</Text>
      {errorMessage !== null && <Notice kind="error" message={errorMessage} />}
      <View role="radiogroup" aria-label={t('ads.consent.title')}>
        <OptionRow
          label={t('ads.consent.decline')}
          isSelected={adConsent === false}
          onPress={() => saveConsent(false)}
        />
        <OptionRow
          label={t('ads.consent.allow')}
          isSelected={adConsent === true}
          onPress={() => saveConsent(true)}
        />
      </View>
    </BottomSheet>
  );
}
