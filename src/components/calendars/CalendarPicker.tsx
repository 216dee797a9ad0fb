import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import ClockIcon from 'lucide-react-native/icons/clock';
import LockIcon from 'lucide-react-native/icons/lock';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { DeviceCalendar } from '@/domain/timetable/calendarEvent';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { LoadingState } from '@/ui/LoadingState';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { TopBar } from '@/ui/TopBar';
import { getCalendarChoices } from '@/use-cases/timetable/readTimetable';

import { CalendarList } from './CalendarList';
import { SubscriptionSteps } from './SubscriptionSteps';
import { useCalendarQuery } from './useCalendarQuery';

interface CalendarPickerProps {
  confirmLabel: string;
  isConfirming?: boolean;
  onConfirm: (calendars: DeviceCalendar[]) => void;
  /** Shown last, for a student whose timetable is not in a calendar. */
  alternatives?: ReactNode;
}

/** A whole screen that lists the device's calendars, or explains why it cannot. */
export function CalendarPicker({
  confirmLabel,
  isConfirming,
  onConfirm,
  alternatives,
}: CalendarPickerProps): ReactElement {
  const query = useCalendarQuery('calendarChoices', getCalendarChoices);
  const choices = query.data;

  const [editedIds, setEditedIds] = useState<string[] | null>(null);
  const selectedIds = editedIds ?? choices?.defaultIds ?? [];
  const candidates = choices?.candidates ?? [];
  const selectedCalendars = candidates
    .map(({ calendar }) => calendar)
    .filter(({ id }) => selectedIds.includes(id));

  function renderContent(): ReactElement {
    if (candidates.length > 0) {
      return (
        <CalendarList candidates={candidates} selectedIds={selectedIds} onChange={setEditedIds} />
      );
    }
    if (query.isError) {
      return (
        <EmptyState
          errorIcon={CalendarXIcon}
          title="Couldn’t read your calendars"
          message="Nothing has changed."
          action={{ label: 'Try again', onPress: query.refetchData }}
        />
      );
    }
    if (!choices) return <LoadingState hasHeader label="Looking for your timetable…" />;
    if (!choices.hasAccess) {
      return (
        <EmptyState
          icons={[CalendarIcon, LockIcon, BookOpenIcon]}
          title="Calendar access is off"
          message="Allow full access so we can find your modules. We only read your calendar, and it stays on this device."
          action={{ label: 'Allow access', onPress: query.requestAccess }}
        />
      );
    }
    return (
      <View>
        <EmptyState
          icons={[BookOpenIcon, CalendarPlusIcon, ClockIcon]}
          title="No calendars yet"
          message="Subscribe to your timetable first."
        />
        <SubscriptionSteps />
      </View>
    );
  }

  const footer = candidates.length > 0 && (
    <Button
      label={confirmLabel}
      isLoading={isConfirming}
      isDisabled={selectedCalendars.length === 0}
      onPress={() => onConfirm(selectedCalendars)}
    />
  );

  return (
    <ScrollScreen hasFooterBorder topBar={<TopBar />} footer={footer}>
      {renderContent()}
      {alternatives}
    </ScrollScreen>
  );
}
