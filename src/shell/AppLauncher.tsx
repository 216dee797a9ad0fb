import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { AppContextProvider } from '@/hooks/AppContextProvider';
import { CoreDataProvider } from '@/hooks/CoreDataProvider';
import { useServices } from '@/services/ServicesContext';
import { launchWithDiagnostics } from '@/use-cases/launch/launchWithDiagnostics';

import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { ErrorBoundary } from './ErrorBoundary';
import { LaunchProgressScreen } from './LaunchProgressScreen';
import { RootLayout } from './RootLayout';
import { UiStateProviders } from './UiStateProviders';

/** Opens the database behind the splash screen, then shows the app or the reason it cannot start. */
export function AppLauncher(): ReactElement | null {
  const services = useServices();
  // Whole percentages bound the number of renders, however many notes there are.
  const [percentage, setPercentage] = useState<number | null>(null);
  const launch = useQuery({
    queryKey: ['launch'],
    queryFn: () =>
      launchWithDiagnostics(services, (fraction) => setPercentage(Math.floor(fraction * 100))),
    gcTime: Infinity,
    structuralSharing: false,
  });

  if (launch.data) {
    return (
      <AppContextProvider context={launch.data}>
        <ErrorBoundary>
          <CoreDataProvider>
            <UiStateProviders>
              <RootLayout />
            </UiStateProviders>
          </CoreDataProvider>
        </ErrorBoundary>
      </AppContextProvider>
    );
  }
  if (launch.isFetching && percentage !== null)
    return <LaunchProgressScreen fraction={percentage / 100} />;
  if (!launch.isFetched) return null;
  return (
    <DatabaseErrorScreen
      error={launch.error}
      isRetrying={launch.isFetching}
      onRetry={() => void launch.refetch()}
    />
  );
}
