import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { MatchListScreen } from '../screens/matchday/MatchListScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { ReviewListScreen } from '../screens/review/ReviewListScreen';
import { SquadListScreen } from '../screens/squad/SquadListScreen';
import { TrainingSplitScreen } from '../screens/training/TrainingSplitScreen';
import type { HubRoutes } from '../types';
import { HubTabBar } from './HubTabBar';

const Tabs = createBottomTabNavigator<HubRoutes>();

export function TeamHub(): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <HubTabBar {...bar} />}
    >
      <Tabs.Screen name="Squad" component={SquadListScreen} />
      <Tabs.Screen name="MatchDay" component={MatchListScreen} />
      <Tabs.Screen name="Training" component={TrainingSplitScreen} />
      <Tabs.Screen name="Review" component={ReviewListScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
