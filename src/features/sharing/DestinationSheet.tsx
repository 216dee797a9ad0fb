import BookPlusIcon from 'lucide-react-native/icons/book-plus';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';

import { formatWeekTitle, type Week } from '@/domain/calendar/week';
import type { LinkDestination } from '@/domain/share-link/linkDestination';
import { useModules } from '@/features/app-data';
import { WeekPickerSheet } from '@/features/week-picker';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ModulePickerSheet } from '@/ui/ModulePickerSheet';
import { OptionRow } from '@/ui/OptionRow';

interface DestinationSheetProps {
  /** The title of the sender's module, or null if the recipient has that module. */
  newModuleTitle: string | null;
  destination: LinkDestination;
  onChange: (destination: LinkDestination) => void;
  onClose: () => void;
}

export function DestinationSheet({
  newModuleTitle,
  destination: { module, week },
  onChange,
  onClose,
}: DestinationSheetProps): ReactElement {
  const modules = useModules();
  const [isWeekPickerOpen, setIsWeekPickerOpen] = useState(false);

  function selectWeek(selectedWeek: Week): void {
    onChange({ module, week: selectedWeek });
    setIsWeekPickerOpen(false);
  }

  return (
    <>
      <ModulePickerSheet
        title="Add to"
        action={{ label: 'Done', onPress: onClose }}
        modules={modules}
        selectedModuleId={module?.id}
        onSelect={(selectedModule) => onChange({ module: selectedModule, week })}
        onClose={onClose}
      >
        <ListGroup>
          <ListRow
            icon={CalendarIcon}
            title={formatWeekTitle(week)}
            accessibilityHint="Changes the week"
            onPress={() => setIsWeekPickerOpen(true)}
          />
          {newModuleTitle !== null && (
            <OptionRow
              role="radio"
              icon={BookPlusIcon}
              tone="slate"
              title={newModuleTitle}
              subtitle="New module"
              isChecked={module === null}
              onPress={() => onChange({ module: null, week })}
            />
          )}
        </ListGroup>
      </ModulePickerSheet>
      {isWeekPickerOpen && (
        <WeekPickerSheet
          title="Add to week"
          selectedWeekId={week.id}
          onSelect={selectWeek}
          onClose={() => setIsWeekPickerOpen(false)}
        />
      )}
    </>
  );
}
