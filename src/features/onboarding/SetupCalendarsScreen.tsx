import type { ReactElement } from 'react';

import { CalendarPicker } from '@/features/timetable-settings';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';

import { SetupAlternatives } from './SetupAlternatives';

export function SetupCalendarsScreen(): ReactElement {
  const { navigateTo } = useAppNavigation();
  return (
    <CalendarPicker
      confirmLabel="Continue"
      alternatives={<SetupAlternatives />}
      onConfirm={(calendars) => navigateTo('SetupReview', { calendars })}
    />
  );
}
