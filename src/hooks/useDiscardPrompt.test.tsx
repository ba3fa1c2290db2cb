import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { OverlayWrapper } from '../../test/OverlayWrapper';
import { Button } from '../components/Button';
import { NavigationHeader } from '../components/NavigationHeader';
import { Text } from '../components/Text';
import { useDiscardPrompt } from './useDiscardPrompt';

const Stack = createNativeStackNavigator();

function HomeScreen() {
  return <Text>Home</Text>;
}

function EditorScreen() {
  const navigation = useNavigation();
  const [hasChanges, setHasChanges] = useState(false);
  const { allowLeaving } = useDiscardPrompt(hasChanges);
  return (
    <>
      <NavigationHeader title="Editor" leading="cancel" />
      <Button label="Change" onPress={() => setHasChanges(true)} />
      <Button
        label="Save"
        onPress={() => {
          allowLeaving();
          navigation.goBack();
        }}
      />
    </>
  );
}

async function pressInEditor(...buttonNames: string[]) {
  render(
    <NavigationContainer
      initialState={{ routes: [{ name: 'Home' }, { name: 'Editor' }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: OverlayWrapper },
  );
  for (const name of buttonNames) {
    await userEvent.press(screen.getByRole('button', { name }));
  }
}

it('leaves an unchanged editor without asking', async () => {
  await pressInEditor('Cancel');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

it('stays when the user keeps editing', async () => {
  await pressInEditor('Change', 'Cancel', 'Keep editing');

  expect(screen.getByRole('heading', { name: 'Editor' })).toBeOnTheScreen();
});

it('leaves when the user discards the changes', async () => {
  await pressInEditor('Change', 'Cancel', 'Discard');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

it('leaves after a save without asking', async () => {
  await pressInEditor('Change', 'Save');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
