import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from './components/ErrorBoundary';
import { FailureScreen } from './components/FailureScreen';
import { PreferencesProvider } from './components/PreferencesProvider';
import { useTranslator } from './i18n/TranslatorContext';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { loadBuildings } from './store/buildingThunks';
import { useAppDispatch, useAppSelector } from './store/hooks';
import { loadSettings, selectSettingsStatus } from './store/settings';
import { createAppStore } from './store/store';
import { FONT_ASSETS } from './theme/fonts';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <Startup />
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen up until the fonts and the language are known. */
function Startup(): ReactElement | null {
  const dispatch = useAppDispatch();
  const settingsStatus = useAppSelector(selectSettingsStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = settingsStatus !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void dispatch(loadSettings());
    void dispatch(loadBuildings());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <PreferencesProvider>
      <ErrorBoundary>
        {settingsStatus === 'failed' ? <SettingsFailure /> : <RootNavigator />}
      </ErrorBoundary>
    </PreferencesProvider>
  );
}

function SettingsFailure(): ReactElement {
  const { t } = useTranslator();
  const dispatch = useAppDispatch();
  return (
    <FailureScreen
      title={t('common.startupFailed.title')}
      message={t('common.startupFailed.body')}
      actionLabel={t('common.retry')}
      onAction={() => void dispatch(loadSettings())}
    />
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
