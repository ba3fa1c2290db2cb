import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { OverlayProvider } from '../components/overlays/OverlayProvider';
import { useTheme } from '../theme/ThemeProvider';
import { ExternalEvents } from './externalEvents/ExternalEvents';
import { RootNavigator } from './RootNavigator';

export function AppNavigation() {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.error,
      },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer theme={navigationTheme}>
      <OverlayProvider>
        <RootNavigator />
        <ExternalEvents />
      </OverlayProvider>
    </NavigationContainer>
  );
}
