import { type QueryClient, type QueryFilters, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';

import { createRequiredContext } from '@/services/createRequiredContext';
import { useNow, useToday } from '@/ui/TimeProvider';
import type { AppContext } from '@/use-cases/AppContext';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames: string[] };
  }
}

const [Context, useAppContext] = createRequiredContext<AppContext>('AppContext');

export { useAppContext };

async function refreshQueries(queryClient: QueryClient, filters?: QueryFilters): Promise<void> {
  // Invalidation alone would reuse a first read that started before the write.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Provides `context`, and refreshes each `useDatabaseQuery` when its data becomes stale. */
export function AppContextProvider({
  context,
  children,
}: {
  context: AppContext;
  children: ReactNode;
}): ReactElement {
  const queryClient = useQueryClient();

  useLayoutEffect(
    () =>
      context.database.subscribeToChanges((tableNames) => {
        void refreshQueries(queryClient, {
          predicate: ({ meta }) => tableNames.some((name) => meta?.tableNames.includes(name)),
        });
      }),
    [context, queryClient],
  );

  // Any read may depend on today's date, and the day of an instant depends on the time zone.
  const dateKey = `${useToday()} ${useNow().getTimezoneOffset()}`;
  const previousDateKey = useRef(dateKey);
  useEffect(() => {
    if (dateKey !== previousDateKey.current) void refreshQueries(queryClient);
    previousDateKey.current = dateKey;
  }, [dateKey, queryClient]);

  return <Context value={context}>{children}</Context>;
}
