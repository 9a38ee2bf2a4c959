import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { Provider as StoreProvider } from 'react-redux';

import { createTranslator } from '../src/i18n/translator';
import { TranslatorContext } from '../src/i18n/TranslatorContext';
import { ServicesContext } from '../src/services/ServicesContext';
import { createAppStore } from '../src/store/store';
import { createAppTheme } from '../src/theme/paperTheme';
import { createFakeServices, type FakeServices } from './fakes/services';
import { advanceTime } from './renderApp';

/** Renders `element` alone, inside the providers that a map reads, under fake timers. */
export async function renderMapComponent(
  element: ReactElement,
  options: { services?: Partial<FakeServices>; isDark?: boolean } = {},
): Promise<FakeServices> {
  jest.useFakeTimers();
  const services = createFakeServices(options.services);
  const store = createAppStore(services);
  const translator = createTranslator('en', 'KM');
  const theme = createAppTheme(options.isDark ?? false, 'jost');

  function Providers({ children }: { children: ReactNode }): ReactElement {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <TranslatorContext value={translator}>
              <ThemeProvider theme={theme}>{children}</ThemeProvider>
            </TranslatorContext>
          </StoreProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  }

  render(element, { wrapper: Providers });
  await advanceTime(0);
  return services;
}

/** Jest performs no layout, and a map draws nothing before it is measured. */
export async function layoutMap(testId: 'vector-map' | 'google-map'): Promise<void> {
  const layout = { x: 0, y: 0, width: 400, height: 800 };
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout } });
  await advanceTime(0);
}
