import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { act, render, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayProvider } from '../src/components/overlays/OverlayProvider';
import { i18n } from '../src/i18n/i18n';
import { RootNavigator } from '../src/navigation/RootNavigator';
import type { RootStackParamList } from '../src/navigation/types';
import { ServicesContext } from '../src/services/ServicesContext';
import { DiaryContext } from '../src/store/DiaryContext';
import { ThemeProvider } from '../src/theme/ThemeProvider';
import { fakeViews } from './fakeViews';
import { seedReturningUser } from './seed';
import type { TestDiary } from './testDiary';

/**
 * Mounts the real navigator on `diary` itself. Unlike with `renderApp`, an action that the test
 * runs on `diary` reaches the screens, and the test can navigate and read the current route.
 */
export async function renderNavigator(diary: TestDiary) {
  await seedReturningUser(diary);
  const navigation = createNavigationContainerRef<RootStackParamList>();
  render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={{ ...diary.services, views: fakeViews }}>
            <DiaryContext value={diary}>
              <ThemeProvider>
                <NavigationContainer ref={navigation}>
                  <OverlayProvider>
                    <RootNavigator />
                  </OverlayProvider>
                </NavigationContainer>
              </ThemeProvider>
            </DiaryContext>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return { user, navigation };
}
