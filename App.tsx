import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/common';
import { ToastsProvider } from './src/contexts';
import { useStartUp } from './src/hooks';
import { AppStack } from './src/navigation/AppStack';

export function App(): ReactElement | null {
  if (!useStartUp()) return null;
  return (
    <CrashBoundary>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ToastsProvider>
            <AppStack />
          </ToastsProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </CrashBoundary>
  );
}
