import { useEffect } from 'react';

import { useAppContext } from '@/hooks/AppContextProvider';
import { startSeriesRefresh } from '@/use-cases/todos/refreshSeries';

/** Makes repeating to-dos follow changes to classes and terms. */
export function SeriesHost(): null {
  const context = useAppContext();
  useEffect(() => startSeriesRefresh(context), [context]);
  return null;
}
