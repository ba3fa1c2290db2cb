import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { OverlayProvider } from './components/overlays/OverlayProvider';
import { i18n } from './i18n/i18n';
import { AppNavigation } from './navigation/AppNavigation';
import { RecoveryScreen } from './screens/Recovery/RecoveryScreen';
import type { Services } from './services/services';
import { ServicesContext, useServices } from './services/ServicesContext';
import { DiaryContext, useDiaryState } from './store/DiaryContext';
import { useDiaryLoader } from './store/useDiaryLoader';
import { useIsPro } from './store/useIsPro';
import { ThemeProvider, useTheme } from './theme/ThemeProvider';

function ThemedNavigation() {
  const chosenTheme = useDiaryState(state => state.settings.theme);
  const isPro = useIsPro();
  return (
    <ThemeProvider themeName={isPro ? chosenTheme : 'classic'}>
      <AppNavigation />
    </ThemeProvider>
  );
}

function DiaryRoot() {
  const { colors, isDark } = useTheme();
  const { result, retry } = useDiaryLoader(useServices());
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {result?.ok === false && (
        <OverlayProvider>
          <RecoveryScreen cause={result.error} onRetry={retry} />
        </OverlayProvider>
      )}
      {result?.ok && (
        <ErrorBoundary
          renderFallback={reset => (
            <OverlayProvider>
              <RecoveryScreen cause="renderError" onRetry={reset} />
            </OverlayProvider>
          )}
        >
          <DiaryContext value={result.value}>
            <ThemedNavigation />
          </DiaryContext>
        </ErrorBoundary>
      )}
    </View>
  );
}

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <ThemeProvider>
              <DiaryRoot />
            </ThemeProvider>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
