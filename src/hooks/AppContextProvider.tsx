import { type QueryClient, type QueryFilters, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';

import { createRequiredContext } from '@/services/createRequiredContext';
import type { AppContext } from '@/use-cases/AppContext';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames: string[] };
  }
}

const [Context, useAppContext] = createRequiredContext<AppContext>('AppContext');

export { useAppContext };

async function invalidateTables(
  queryClient: QueryClient,
  changedTableNames: string[],
): Promise<void> {
  const filters: QueryFilters = {
    predicate: ({ meta }) => changedTableNames.some((name) => meta?.tableNames.includes(name)),
  };
  // Invalidation alone would reuse a first read that started before the write.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Provides `context`, and refreshes each `useDatabaseQuery` after a write to one of its tables. */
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
      context.database.subscribeToChanges(
        (tableNames) => void invalidateTables(queryClient, tableNames),
      ),
    [context, queryClient],
  );

  return <Context value={context}>{children}</Context>;
}
