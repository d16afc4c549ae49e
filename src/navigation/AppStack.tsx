import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { ClubColoursProvider } from '../contexts';
import { useTeam } from '../hooks';
import { MatchSetupScreen } from '../screens/matchday/MatchSetupScreen';
import { PitchImageScreen } from '../screens/matchday/PitchImageScreen';
import { PitchScreen } from '../screens/matchday/PitchScreen';
import { TeamSheetScreen } from '../screens/matchday/TeamSheetScreen';
import { ReviewReportScreen } from '../screens/review/ReviewReportScreen';
import { ReviewScoringScreen } from '../screens/review/ReviewScoringScreen';
import { ReviewSetupScreen } from '../screens/review/ReviewSetupScreen';
import { CoverScreen } from '../screens/squad/CoverScreen';
import { ImportScreen } from '../screens/squad/ImportScreen';
import { PlayerEditScreen } from '../screens/squad/PlayerEditScreen';
import { PlayerPageScreen } from '../screens/squad/PlayerPageScreen';
import { TeamSetupScreen } from '../screens/teams/TeamSetupScreen';
import { TeamSwitcherScreen } from '../screens/teams/TeamSwitcherScreen';
import { SessionListScreen } from '../screens/training/SessionListScreen';
import { SidesImageScreen } from '../screens/training/SidesImageScreen';
import type { StackRoutes } from '../types';
import { TeamHub } from './TeamHub';

const Stack = createNativeStackNavigator<StackRoutes>();

function InClubColours({ children }: { children: ReactNode }): ReactElement {
  return (
    <ClubColoursProvider colours={useTeam(({ team }) => team)}>{children}</ClubColoursProvider>
  );
}

export function AppStack(): ReactElement {
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="TeamSwitcher" component={TeamSwitcherScreen} />
        <Stack.Screen name="TeamSetup" component={TeamSetupScreen} />
        <Stack.Group screenLayout={({ children }) => <InClubColours>{children}</InClubColours>}>
          <Stack.Screen name="TeamHub" component={TeamHub} />
          <Stack.Screen name="PlayerPage" component={PlayerPageScreen} />
          <Stack.Screen name="PlayerEdit" component={PlayerEditScreen} />
          <Stack.Screen name="Cover" component={CoverScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="MatchSetup" component={MatchSetupScreen} />
          <Stack.Screen name="Pitch" component={PitchScreen} />
          <Stack.Screen name="PitchImage" component={PitchImageScreen} />
          <Stack.Screen name="TeamSheet" component={TeamSheetScreen} />
          <Stack.Screen name="SessionList" component={SessionListScreen} />
          <Stack.Screen name="SidesImage" component={SidesImageScreen} />
          <Stack.Screen name="ReviewSetup" component={ReviewSetupScreen} />
          {/* A sideways swipe here scrolls the grid, so it must not also go back. */}
          <Stack.Screen
            name="ReviewScoring"
            component={ReviewScoringScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="ReviewReport" component={ReviewReportScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
