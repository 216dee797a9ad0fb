import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CoffeeIcon from 'lucide-react-native/icons/coffee';
import HeadphonesIcon from 'lucide-react-native/icons/headphones';
import SunIcon from 'lucide-react-native/icons/sun';
import { type ReactElement, useState } from 'react';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import type { Week } from '@/domain/calendar/week';
import type { Module } from '@/domain/modules/module';
import { useModules, useWeeks } from '@/hooks/CoreDataProvider';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { EmptyState } from '@/ui/EmptyState';
import { ModulePickerSheet } from '@/ui/ModulePickerSheet';
import { useDateFormatter } from '@/ui/TimeProvider';

function useNextTeachingMessage(week: Week): string | undefined {
  const { formatLongDate } = useDateFormatter();
  const nextWeek = useWeeks().find(
    ({ isTeaching, startDate }) => isTeaching && startDate > week.startDate,
  );
  if (!nextWeek) return undefined;

  const dateText = formatLongDate(parseCalendarDate(nextWeek.startDate));
  return nextWeek.termId === week.termId
    ? `Classes start again on ${dateText}.`
    : `Next term starts on ${dateText}.`;
}

export function NoTeachingState({ week }: { week: Week }): ReactElement {
  const modules = useModules();
  const message = useNextTeachingMessage(week);
  const { openNote } = useNoteNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isVacation = week.termId === null;

  function startNote(module: Module): void {
    setIsPickerOpen(false);
    openNote({ moduleId: module.id, weekId: week.id }, { shouldFocus: true });
  }

  return (
    <>
      <EmptyState
        icons={[CoffeeIcon, isVacation ? SunIcon : BookOpenIcon, HeadphonesIcon]}
        tone={isVacation ? 'orange' : 'blue'}
        title="No teaching this week"
        message={message}
        action={
          modules.length > 0
            ? { label: 'Start a note', onPress: () => setIsPickerOpen(true) }
            : undefined
        }
      />
      {isPickerOpen && (
        <ModulePickerSheet
          title="Start a note for"
          modules={modules}
          onSelect={startNote}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
