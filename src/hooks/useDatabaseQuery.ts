import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import { useId } from 'react';

import type { DatabaseQuery } from '@/database/defineQuery';
import type { AppContext } from '@/use-cases/AppContext';

import { useAppContext } from './AppContextProvider';

interface DatabaseQueryOptions {
  isEnabled?: boolean;
  /** Returns the previous argument's data while a new argument loads. */
  shouldKeepPreviousData?: boolean;
  /** Ignores data cached before this component mounted, for a form that copies the data once. */
  shouldBypassCache?: boolean;
}

/** Returns live data, or `undefined` until it is read. A failed read reaches the error boundary. */
export function useDatabaseQuery<Data>(
  query: DatabaseQuery<AppContext, Data, void>,
): Data | undefined;
export function useDatabaseQuery<Data, Argument>(
  query: DatabaseQuery<AppContext, Data, Argument>,
  argument: NoInfer<Argument>,
  options?: DatabaseQueryOptions,
): Data | undefined;
export function useDatabaseQuery<Data>(
  query: DatabaseQuery<AppContext, Data, void>,
  argument?: void,
  { isEnabled, shouldKeepPreviousData, shouldBypassCache }: DatabaseQueryOptions = {},
): Data | undefined {
  const context = useAppContext();
  const componentId = useId();
  const { data } = useQuery({
    queryKey: [query.id, argument, shouldBypassCache ? componentId : null],
    // The wrapper lets `read` resolve to `undefined`, which a query function must not.
    queryFn: async () => ({ value: await query.read(context, argument) }),
    meta: { tableNames: query.tables.map(getTableName) },
    enabled: isEnabled,
    placeholderData: shouldKeepPreviousData ? keepPreviousData : undefined,
    throwOnError: true,
  });
  return data?.value;
}
