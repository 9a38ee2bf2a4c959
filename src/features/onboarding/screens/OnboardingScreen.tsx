import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { DisclaimerCard } from '../../../components/DisclaimerCard';
import { LanguageSheet } from '../../../components/LanguageSheet';
import { Logo } from '../../../components/Logo';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SkylineCard } from '../../../components/SkylineCard';
import { Text } from '../../../components/Text';
import { useSettingsUpdate } from '../../../components/useSettingsUpdate';
import { LANGUAGE_ENDONYMS } from '../../../i18n/languages';
import { useTranslator } from '../../../i18n/TranslatorContext';

export function OnboardingScreen(): ReactElement {
  const { t, language } = useTranslator();
  const { saveSettings, errorMessage } = useSettingsUpdate();
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);

  return (
    <Screen>
      <View style={styles.header}>
        <Logo size={32} />
        <Text variant="cardTitle" maxFontSizeMultiplier={1} style={styles.appName}>
          {t('common.appName')}
        </Text>
        <Button
          variant="card"
          isCompact
          icon="translate"
          label={LANGUAGE_ENDONYMS[language]}
          accessibilityLabel={`${t('settings.language')}, ${LANGUAGE_ENDONYMS[language]}`}
          onPress={() => setIsLanguageSheetVisible(true)}
        />
      </View>
      <SkylineCard />
      <View style={styles.introduction}>
        <Text variant="title" role="heading">
          {t('onboarding.title')}
        </Text>
        <Text variant="rowTitle" weight="400" isSecondary>
          {t('onboarding.body')}
        </Text>
      </View>
      <DisclaimerCard />
      {/* In the scrolling content, so that nobody reaches Accept without passing the disclaimer. */}
      <View style={styles.actions}>
        {errorMessage && <Notice kind="error" message={errorMessage} />}
        <Button
          label={t('onboarding.accept')}
          onPress={() => void saveSettings({ disclaimerAccepted: true })}
        />
      </View>
      <LanguageSheet
        isVisible={isLanguageSheetVisible}
        onClose={() => setIsLanguageSheetVisible(false)}
        onChange={(choice) => void saveSettings({ language: choice })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 6 },
  appName: { flex: 1 },
  introduction: { gap: 8, marginVertical: 6, marginHorizontal: 4 },
  actions: { marginTop: 'auto', paddingTop: 4, gap: 12 },
});
