import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/navigation/tab-bar';
import type { TabRoutes } from '@/constants/tabs';

import { CrawlScreen } from './crawl-screen';
import { MapScreen } from './map-screen';
import { SavedScreen } from './saved-screen';
import { SettingsScreen } from './settings-screen';
import { TracksScreen } from './tracks-screen';
import { WeatherScreen } from './weather-screen';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  return (
    // Android's map can lose its markers when it is detached.
    <Navigator
      detachInactiveScreens={false}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Screen name="Map" component={MapScreen} />
      <Screen name="Saved" component={SavedScreen} />
      <Screen name="Tracks" component={TracksScreen} />
      <Screen name="Crawl" component={CrawlScreen} />
      <Screen name="Weather" component={WeatherScreen} />
      <Screen name="Settings" component={SettingsScreen} />
    </Navigator>
  );
}
