import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {FeedScreen} from '../screens/feed/FeedScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {MeScreen} from '../screens/me/MeScreen';
import {MyRacesScreen} from '../screens/myRaces/MyRacesScreen';
import {RacesScreen} from '../screens/races/RacesScreen';
import type {RaceStatus} from '../services/api/generated';
import {FloatingTabBar, type TabName} from './FloatingTabBar';

export type TabParamList = Record<Exclude<TabName, 'Races'>, undefined> & {
  Races: {status?: RaceStatus} | undefined;
};

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Races" component={RacesScreen} />
      <Tab.Screen name="MyRaces" component={MyRacesScreen} />
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
