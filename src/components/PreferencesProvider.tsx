import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import type { Language } from '../i18n/languages';
import { createTranslator } from '../i18n/translator';
import { TranslatorContext } from '../i18n/TranslatorContext';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/settings';
import { createAppTheme } from '../theme/paperTheme';

const SYSTEM_FONT_LANGUAGES: Language[] = ['ar', 'ja', 'ko', 'zh'];

/** Provides the translator and the theme that the user's settings select. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { language, units, colorScheme } = useAppSelector(selectSettings);
  const systemColorScheme = useColorScheme();
  const isDark = (colorScheme === 'system' ? systemColorScheme : colorScheme) === 'dark';
  const typeface = SYSTEM_FONT_LANGUAGES.includes(language) ? 'system' : 'jost';

  const translator = useMemo(() => createTranslator(language, units), [language, units]);
  const theme = useMemo(() => createAppTheme(isDark, typeface), [isDark, typeface]);

  // The native window shows through during screen transitions and behind the keyboard.
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(theme.tokens.background);
  }, [theme]);

  return (
    <TranslatorContext value={translator}>
      <ThemeProvider theme={theme}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </TranslatorContext>
  );
}
