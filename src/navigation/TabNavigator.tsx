import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faDice } from '@fortawesome/free-solid-svg-icons/faDice';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Icon } from '../components/Icon';
import { TabBar } from '../components/TabBar';
import { DecideScreen } from '../screens/Decide/DecideScreen';
import { DiaryScreen } from '../screens/Diary/DiaryScreen';
import { ListsScreen } from '../screens/Lists/ListsScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { StatsScreen } from '../screens/Stats/StatsScreen';
import { TabLayout, type TabLayoutProps } from './TabLayout';
import type { TabParamList } from './types';
import { useCloudBackupPrompt } from './useCloudBackupPrompt';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function renderTabLayout(props: TabLayoutProps) {
  return <TabLayout {...props} />;
}

function createTabOptions(
  title: string,
  icon: IconDefinition,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon icon={icon} size={size} color={focused ? 'primary' : 'muted'} />
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  useCloudBackupPrompt();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Map"
        component={MapScreen}
        options={createTabOptions(t('common.tabs.map'), faMapLocationDot)}
      />
      <Tabs.Screen
        name="Diary"
        component={DiaryScreen}
        options={createTabOptions(t('common.tabs.diary'), faBookOpen)}
      />
      <Tabs.Screen
        name="Decide"
        component={DecideScreen}
        options={createTabOptions(t('common.tabs.decide'), faDice)}
      />
      <Tabs.Screen
        name="Lists"
        component={ListsScreen}
        options={createTabOptions(t('common.tabs.lists'), faLayerGroup)}
      />
      <Tabs.Screen
        name="Stats"
        component={StatsScreen}
        options={createTabOptions(t('common.tabs.stats'), faChartSimple)}
      />
    </Tabs.Navigator>
  );
}
