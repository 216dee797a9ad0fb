import { useQuery } from '@tanstack/react-query';

import { useAppContext } from '@/hooks/AppContextProvider';
import { useAction } from '@/hooks/useAction';
import { useForegroundEffect } from '@/ui/useForegroundEffect';
import type { AppContext } from '@/use-cases/AppContext';
import { restoreCalendarAccess } from '@/use-cases/timetable/syncTimetable';

/** Reads again on each foreground: the student may have granted access or subscribed in another app. */
export function useCalendarQuery<Data>(
  queryName: string,
  readCalendars: (context: AppContext) => Promise<Data>,
): {
  data: Data | undefined;
  isError: boolean;
  refetchData: () => void;
  requestAccess: () => void;
} {
  const context = useAppContext();
  const query = useQuery({
    queryKey: [queryName],
    queryFn: () => readCalendars(context),
    gcTime: 0,
  });
  const refetchData = (): void => void query.refetch({ cancelRefetch: false });
  const accessAction = useAction(restoreCalendarAccess, { onSuccess: refetchData });
  useForegroundEffect(refetchData);
  return { data: query.data, isError: query.isError, refetchData, requestAccess: accessAction.run };
}
