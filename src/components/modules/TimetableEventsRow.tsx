import CalendarCogIcon from 'lucide-react-native/icons/calendar-cog';
import { type ReactElement, useState } from 'react';

import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

import type { EventGroupEditor } from './EventGroupList';
import { TimetableEventsSheet } from './TimetableEventsSheet';

export function TimetableEventsRow({ editor }: { editor: EventGroupEditor }): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (editor.groups.length === 0) return null;

  return (
    <>
      <ListGroup>
        <ListRow
          icon={CalendarCogIcon}
          title="Something missing or wrong?"
          subtitle="Correct any event in your timetable"
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <TimetableEventsSheet editor={editor} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
