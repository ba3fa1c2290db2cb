import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { seedPlace } from '../../test/seed';
import { openTestDiary } from '../../test/testDiary';
import { DiaryContext, useDiaryState } from '../store/DiaryContext';
import { TabLayout, type TabLayoutProps } from './TabLayout';

type ParamList = Record<'Count' | 'Empty', undefined>;

const Tabs = createBottomTabNavigator<ParamList>();

function PlaceCount() {
  const placeCount = useDiaryState(state => state.places.size);
  return <Text testID="count">{placeCount}</Text>;
}

const renderNothing = () => null;

function renderLayout(props: TabLayoutProps) {
  return <TabLayout {...props} />;
}

function getCount() {
  return screen.getByTestId('count', { includeHiddenElements: true });
}

async function renderTabs() {
  const diary = await openTestDiary();
  const navigation = createNavigationContainerRef<ParamList>();
  render(
    <DiaryContext value={diary}>
      <NavigationContainer ref={navigation}>
        <Tabs.Navigator screenLayout={renderLayout} tabBar={renderNothing}>
          <Tabs.Screen name="Count" component={PlaceCount} />
          <Tabs.Screen name="Empty">{renderNothing}</Tabs.Screen>
        </Tabs.Navigator>
      </NavigationContainer>
    </DiaryContext>,
  );
  return {
    addPlace: () => act(() => seedPlace(diary, 'Fig')),
    selectTab: (name: keyof ParamList) => act(() => navigation.navigate(name)),
  };
}

beforeEach(() => jest.useFakeTimers());

it('updates the selected tab after a save', async () => {
  const { addPlace } = await renderTabs();

  await addPlace();

  expect(getCount()).toHaveTextContent('1');
});

it('leaves a hidden tab unchanged after a save', async () => {
  const { addPlace, selectTab } = await renderTabs();
  selectTab('Empty');

  await addPlace();

  expect(getCount()).toHaveTextContent('0');
});

it('updates a hidden tab when it is selected again', async () => {
  const { addPlace, selectTab } = await renderTabs();
  selectTab('Empty');
  await addPlace();

  selectTab('Count');

  expect(getCount()).toHaveTextContent('1');
});
