import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Services } from '@/services/Services';
import { ServicesContext } from '@/services/ServicesContext';
import { TimeProvider } from '@/ui/TimeProvider';

import { AppLauncher } from './AppLauncher';
import { SafeAreaRoot } from './SafeAreaRoot';

function createQueryClient(): QueryClient {
  // All data is local: nothing waits for a network, and only a write makes a query stale.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Returns the root component. Each entry point supplies its own `services`. */
export function createApp(services: Services): ComponentType {
  const queryClient = createQueryClient();

  return function App(): ReactElement {
    return (
      <GestureHandlerRootView>
        <SafeAreaRoot>
          <KeyboardProvider>
            <ServicesContext value={services}>
              <QueryClientProvider client={queryClient}>
                <TimeProvider>
                  <AppLauncher />
                </TimeProvider>
              </QueryClientProvider>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaRoot>
      </GestureHandlerRootView>
    );
  };
}
