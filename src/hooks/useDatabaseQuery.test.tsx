import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { defineQuery } from '@/database/defineQuery';
import { deviceState } from '@/database/schema/settings';
import { ServicesContext } from '@/services/ServicesContext';
import { TimeProvider } from '@/ui/TimeProvider';
import { createTestContext } from '@test/support/createTestContext';
import { setTimeZone } from '@test/support/setTimeZone';

import { AppContextProvider } from './AppContextProvider';
import { useDatabaseQuery } from './useDatabaseQuery';

const rowCountQuery = defineQuery([deviceState], async ({ database }) =>
  database.$count(deviceState),
);
const hourQuery = defineQuery([], async ({ services }) =>
  services.clock.getCurrentTime().getHours(),
);

async function renderQuery(query, now) {
  const context = await createTestContext({ now });
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { result } = renderHook(() => useDatabaseQuery(query), {
    wrapper: ({ children }) => (
      <ServicesContext value={context.services}>
        <QueryClientProvider client={queryClient}>
          <TimeProvider>
            <AppContextProvider context={context}>{children}</AppContextProvider>
          </TimeProvider>
        </QueryClientProvider>
      </ServicesContext>
    ),
  });
  await waitFor(() => expect(result.current).toBeDefined());
  return { ...context, result };
}

it('reads again after a write to a declared table', async () => {
  const { database, result } = await renderQuery(rowCountQuery);

  await act(async () => database.insert(deviceState).values({ key: 'key', value: 1 }));

  await waitFor(() => expect(result.current).toBe(1));
});

it('reads again at midnight', async () => {
  const { services, result } = await renderQuery(hourQuery, new Date(2027, 1, 3, 23, 59));

  await act(async () => services.clock.advanceTime(60_000));

  await waitFor(() => expect(result.current).toBe(0));
});

it('reads again after a time zone change', async () => {
  const { services, result } = await renderQuery(hourQuery, new Date(2027, 1, 3, 10, 0));

  setTimeZone('Europe/Paris');
  await act(async () => services.clock.advanceTime(60_000));

  await waitFor(() => expect(result.current).toBe(11));
});
