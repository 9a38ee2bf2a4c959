import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/settings';
import { Notice } from './Notice';
import { OptionRow } from './OptionRow';
import { Text } from './Text';
import { useSettingsUpdate } from './useSettingsUpdate';

/** Explains the ad consent choice and saves it. `onSaved` is not called after a failed write. */
export function AdConsentOptions({ onSaved }: { onSaved?: () => void }): ReactElement {
  const { t } = useTranslator();
  const { adConsent } = useAppSelector(selectSettings);
  const { saveSettings, errorMessage } = useSettingsUpdate(onSaved);

  return (
    <>
      <Text isSecondary>{t('ads.consent.body')}</Text>
      {errorMessage !== null && <Notice kind="error" message={errorMessage} />}
      <View role="radiogroup" aria-label={t('ads.consent.title')}>
        <OptionRow
          label={t('ads.consent.decline')}
          isSelected={adConsent === false}
          onPress={() => void saveSettings({ adConsent: false })}
        />
        <OptionRow
          label={t('ads.consent.allow')}
          isSelected={adConsent === true}
          onPress={() => void saveSettings({ adConsent: true })}
        />
      </View>
    </>
  );
}
