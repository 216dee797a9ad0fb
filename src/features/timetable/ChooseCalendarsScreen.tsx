import type { ReactElement } from 'react';

import { CalendarPicker } from '@/components/calendars/CalendarPicker';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { connectCalendars } from '@/use-cases/timetable/syncTimetable';

export function ChooseCalendarsScreen(): ReactElement {
  const { goBack } = useAppNavigation();
  const connect = useAction(connectCalendars, { onSuccess: goBack });
  return (
    <CalendarPicker confirmLabel="Save" isConfirming={connect.isPending} onConfirm={connect.run} />
  );
}
