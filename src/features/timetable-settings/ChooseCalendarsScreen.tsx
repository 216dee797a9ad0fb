import type { ReactElement } from 'react';

import { useAction } from '@/features/app-data';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { connectCalendars } from '@/use-cases/timetable/syncTimetable';

import { CalendarPicker } from './CalendarPicker';

export function ChooseCalendarsScreen(): ReactElement {
  const { goBack } = useAppNavigation();
  const connect = useAction(connectCalendars, { onSuccess: goBack });
  return (
    <CalendarPicker confirmLabel="Save" isConfirming={connect.isPending} onConfirm={connect.run} />
  );
}
