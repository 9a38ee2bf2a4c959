import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';

import { SheetHost } from '../components/SheetHost';
import { BuildingDetailsScreen } from '../features/analysis/screens/BuildingDetailsScreen';
import { LocateScreen } from '../features/analysis/screens/LocateScreen';
import { ComparisonScreen } from '../features/comparison/screens/ComparisonScreen';
import { OnboardingScreen } from '../features/onboarding/screens/OnboardingScreen';
import { HistoryScreen } from '../features/report/screens/HistoryScreen';
import { ReportScreen } from '../features/report/screens/ReportScreen';
import { AboutScreen } from '../features/settings/screens/AboutScreen';
import { ScoreMethodScreen } from '../features/settings/screens/ScoreMethodScreen';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/settings';
import { useAppTheme } from '../theme/useColors';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useLayoutDirection } from './useLayoutDirection';

const Stack = createNativeStackNavigator<RootStackParamList>();

function useNavigationTheme(): Theme {
  const { dark, tokens } = useAppTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: tokens.background },
    }),
    [dark, tokens],
  );
}

export function RootNavigator(): ReactElement | null {
  const { layoutDirection } = useServices();
  const isOnboarded = useAppSelector((state) => selectSettings(state).disclaimerAccepted);
  const initialTab = useLayoutDirection(isOnboarded);
  const theme = useNavigationTheme();
  if (initialTab === null) return null;

  return (
    <NavigationContainer
      theme={theme}
      direction={layoutDirection.isRtl() ? 'rtl' : 'ltr'}
      initialState={{ routes: [{ name: 'Tabs', state: { routes: [{ name: initialTab }] } }] }}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isOnboarded ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen
                name="Locate"
                component={LocateScreen}
                // iOS 26 swipes back from anywhere on a screen, which competes with panning the map.
                options={{ fullScreenGestureEnabled: false }}
              />
              <Stack.Screen name="BuildingDetails" component={BuildingDetailsScreen} />
              <Stack.Screen name="Report" component={ReportScreen} />
              <Stack.Screen name="History" component={HistoryScreen} />
              <Stack.Screen name="Comparison" component={ComparisonScreen} />
              <Stack.Screen name="ScoreMethod" component={ScoreMethodScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
