import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';
import { useCallback } from 'react';

import { refreshTableQueries, useDeferredTableNames } from './AppContextProvider';

/**
 * Writes to `tables` refresh no query until the screen loses focus or calls the returned function.
 * `tables` must have a stable identity.
 */
export function useDeferredRefresh(tables: readonly Table[]): () => Promise<void> {
  const queryClient = useQueryClient();
  const deferredTableNames = useDeferredTableNames();
  const refreshQueries = useCallback(
    () => refreshTableQueries(queryClient, tables.map(getTableName)),
    [queryClient, tables],
  );

  useFocusEffect(
    useCallback(() => {
      for (const table of tables) deferredTableNames.add(getTableName(table));
      return () => {
        for (const table of tables) deferredTableNames.delete(getTableName(table));
        void refreshQueries();
      };
    }, [deferredTableNames, refreshQueries, tables]),
  );
  return refreshQueries;
}
