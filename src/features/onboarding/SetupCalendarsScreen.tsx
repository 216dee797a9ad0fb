import type { ReactElement } from 'react';

import { CalendarPicker } from '@/components/calendars/CalendarPicker';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';

import { SetupAlternatives } from './components/SetupAlternatives';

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
