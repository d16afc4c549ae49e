import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { ClubColoursProvider } from '../contexts';
import { useTeam } from '../hooks';
import { matchDayScreens } from '../screens/matchday/routes';
import { reviewScreens } from '../screens/review/routes';
import { squadScreens } from '../screens/squad/routes';
import { TeamSetupScreen } from '../screens/teams/TeamSetupScreen';
import { TeamSwitcherScreen } from '../screens/teams/TeamSwitcherScreen';
import { trainingScreens } from '../screens/training/routes';
import { appStore } from '../store';
import type { StackRoutes } from '../types';
import { TeamHub } from './TeamHub';

const Stack = createNativeStackNavigator<StackRoutes>();

const TEAM_SCREENS = Object.entries({
  TeamHub,
  ...squadScreens,
  ...matchDayScreens,
  ...trainingScreens,
  ...reviewScreens,
}) as [keyof StackRoutes, ComponentType][];

/** A sideways swipe there scrolls the grid, so it must not also go back. */
const optionsFor = (name: keyof StackRoutes): { fullScreenGestureEnabled?: boolean } =>
  name === 'ReviewScoring' ? { fullScreenGestureEnabled: false } : {};

function InClubColours({ children }: { children: ReactNode }): ReactElement {
  return (
    <ClubColoursProvider colours={useTeam(({ team }) => team)}>{children}</ClubColoursProvider>
  );
}

export function AppStack(): ReactElement {
  return (
    <NavigationContainer documentTitle={{ enabled: false }} onStateChange={appStore.refreshToday}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="TeamSwitcher" component={TeamSwitcherScreen} />
        <Stack.Screen name="TeamSetup" component={TeamSetupScreen} />
        <Stack.Group screenLayout={({ children }) => <InClubColours>{children}</InClubColours>}>
          {TEAM_SCREENS.map(([name, screen]) => (
            <Stack.Screen key={name} name={name} component={screen} options={optionsFor(name)} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
