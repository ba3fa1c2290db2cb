import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';
import { OverlayWrapper } from '../../../test/OverlayWrapper';
import { Button } from '../../components/Button';
import { useMediaRefusalDialog } from './useMediaRefusalDialog';

const Stack = createNativeStackNavigator();

function EditorScreen() {
  const explainRefusal = useMediaRefusalDialog();
  return (
    <Button label="Add" onPress={() => void explainRefusal('freeLimit')} />
  );
}

it('leads from the Pro prompt to the paywall for media', async () => {
  const navigationRef = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="VisitEditor" component={EditorScreen} />
        <Stack.Screen name="Paywall">{() => <View />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: OverlayWrapper },
  );

  await userEvent.press(screen.getByRole('button', { name: 'Add' }));
  await userEvent.press(screen.getByRole('button', { name: 'See Pro' }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Paywall',
    params: { feature: 'media' },
  });
});
