import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { AppContext } from '@/use-cases/AppContext';

import { useAppContext } from './AppContextProvider';

interface DatabaseQueryOptions<Data> {
  /** Includes every value that `read` depends on. */
  key: QueryKey;
  /** A write to any of these runs `read` again. */
  tables: readonly SQLiteTable[];
  read: (context: AppContext) => Promise<Data>;
  isEnabled?: boolean;
  /** Returns the previous key's data while a new key loads. */
  shouldKeepPreviousData?: boolean;
}

/** Returns live data, or `undefined` until it is read. A failed read reaches the error boundary. */
export function useDatabaseQuery<Data>({
  key,
  tables,
  read,
  isEnabled,
  shouldKeepPreviousData,
}: DatabaseQueryOptions<Data>): Data | undefined {
  const context = useAppContext();
  const { data } = useQuery({
    queryKey: key,
    // The wrapper lets `read` resolve to `undefined`, which a query function must not.
    queryFn: async () => ({ value: await read(context) }),
    meta: { tableNames: tables.map(getTableName) },
    enabled: isEnabled,
    placeholderData: shouldKeepPreviousData ? keepPreviousData : undefined,
    throwOnError: true,
  });
  return data?.value;
}
