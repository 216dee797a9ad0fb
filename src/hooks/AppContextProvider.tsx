import { type QueryClient, type QueryFilters, useQueryClient } from '@tanstack/react-query';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import { createRequiredContext } from '@/services/createRequiredContext';
import { useNow, useToday } from '@/ui/TimeProvider';
import type { AppContext } from '@/use-cases/AppContext';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames: string[] };
  }
}

const [Context, useAppContext] = createRequiredContext<AppContext>('AppContext');

/** The names of the tables whose changes refresh no query. See `useDeferredRefresh`. */
const [DeferredTableNamesContext, useDeferredTableNames] = createRequiredContext<Set<string>>(
  'DeferredTableNamesContext',
);

export { useAppContext, useDeferredTableNames };

/** Excludes queries that must not run again, such as the launch, which creates the `AppContext`. */
export const DATABASE_QUERY_FILTERS: QueryFilters = { predicate: ({ meta }) => meta !== undefined };

async function refreshQueries(queryClient: QueryClient, filters: QueryFilters): Promise<void> {
  // Invalidation alone would reuse a first read that started before the write.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function refreshTableQueries(
  queryClient: QueryClient,
  tableNames: readonly string[],
): Promise<void> {
  return refreshQueries(queryClient, {
    predicate: ({ meta }) => tableNames.some((name) => meta?.tableNames.includes(name)),
  });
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
  const [deferredTableNames] = useState(() => new Set<string>());

  useLayoutEffect(
    () =>
      context.database.subscribeToChanges((tableNames) => {
        void refreshTableQueries(
          queryClient,
          tableNames.filter((name) => !deferredTableNames.has(name)),
        );
      }),
    [context, deferredTableNames, queryClient],
  );

  // Any read may depend on today's date, and the day of an instant depends on the time zone.
  const dateKey = `${useToday()} ${useNow().getTimezoneOffset()}`;
  const previousDateKey = useRef(dateKey);
  useEffect(() => {
    if (dateKey !== previousDateKey.current)
      void refreshQueries(queryClient, DATABASE_QUERY_FILTERS);
    previousDateKey.current = dateKey;
  }, [dateKey, queryClient]);

  return (
    <Context value={context}>
      <DeferredTableNamesContext value={deferredTableNames}>{children}</DeferredTableNamesContext>
    </Context>
  );
}
