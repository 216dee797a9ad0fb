import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';

import { formatWeekTitle, type Week } from '@/domain/calendar/week';
import { ListRow } from '@/ui/ListRow';

import { WeekPickerSheet } from './WeekPickerSheet';

/** A list row that names `week` and opens the picker. */
export function WeekPickerRow({
  week,
  onChange,
}: {
  week: Week;
  onChange: (week: Week) => void;
}): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectWeek(selectedWeek: Week): void {
    onChange(selectedWeek);
    setIsPickerOpen(false);
  }

  return (
    <>
      <ListRow
        icon={CalendarIcon}
        title={formatWeekTitle(week)}
        accessibilityHint="Changes the week"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <WeekPickerSheet
          title="Choose a week"
          selectedWeekId={week.id}
          onSelect={selectWeek}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
