import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AddPlaceScreen } from '../screens/AddPlace/AddPlaceScreen';
import { AppearanceScreen } from '../screens/Appearance/AppearanceScreen';
import { BackupScreen } from '../screens/Backup/BackupScreen';
import { CreditsScreen } from '../screens/Credits/CreditsScreen';
import { ImportListScreen } from '../screens/ImportList/ImportListScreen';
import { ImportPlacesScreen } from '../screens/ImportPlaces/ImportPlacesScreen';
import { ListDetailScreen } from '../screens/ListDetail/ListDetailScreen';
import { MediaViewerScreen } from '../screens/MediaViewer/MediaViewerScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PeopleScreen } from '../screens/People/PeopleScreen';
import { PinScreen } from '../screens/Pin/PinScreen';
import { PlaceDetailScreen } from '../screens/PlaceDetail/PlaceDetailScreen';
import { PlaceEditorScreen } from '../screens/PlaceEditor/PlaceEditorScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { RankingScreen } from '../screens/Ranking/RankingScreen';
import { RecapScreen } from '../screens/Recap/RecapScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { VisitEditorScreen } from '../screens/VisitEditor/VisitEditorScreen';
import { useDiaryState } from '../store/DiaryContext';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// No screen is a native modal, which on iOS would cover the app's own dialogs, sheets and toasts.
export function RootNavigator() {
  const hasCompletedOnboarding = useDiaryState(
    state => state.settings.hasCompletedOnboarding,
  );
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasCompletedOnboarding ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
          <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
          <Stack.Screen name="ListDetail" component={ListDetailScreen} />
          <Stack.Screen name="ImportPlaces" component={ImportPlacesScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Appearance" component={AppearanceScreen} />
          <Stack.Screen name="People" component={PeopleScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
          <Stack.Group
            screenOptions={{
              animation: 'slide_from_bottom',
              gestureEnabled: false,
            }}
          >
            <Stack.Screen name="AddPlace" component={AddPlaceScreen} />
            <Stack.Screen name="Pin" component={PinScreen} />
            <Stack.Screen name="VisitEditor" component={VisitEditorScreen} />
            <Stack.Screen name="Ranking" component={RankingScreen} />
            <Stack.Screen name="ImportList" component={ImportListScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
          <Stack.Group
            screenOptions={{ animation: 'fade', gestureEnabled: false }}
          >
            <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
            <Stack.Screen name="Recap" component={RecapScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
