import BookPlusIcon from 'lucide-react-native/icons/book-plus';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { formatWeekTitle } from '@/domain/calendar/week';
import type { LinkDestination } from '@/domain/share-link/linkDestination';
import { useModules, useWeeks } from '@/features/app-data';
import { IconButton } from '@/ui/IconButton';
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
  const weeks = useWeeks();
  const weekIndex = weeks.findIndex(({ id }) => id === week.id);

  function selectWeek(index: number): void {
    onChange({ module, week: weeks[index] ?? week });
  }

  const weekButtons = (
    <>
      <IconButton
        icon={ChevronLeftIcon}
        accessibilityLabel="Earlier week"
        isDisabled={weekIndex === 0}
        onPress={() => selectWeek(weekIndex - 1)}
      />
      <IconButton
        icon={ChevronRightIcon}
        accessibilityLabel="Later week"
        isDisabled={weekIndex === weeks.length - 1}
        onPress={() => selectWeek(weekIndex + 1)}
      />
    </>
  );

  return (
    <ModulePickerSheet
      title="Add to"
      action={{ label: 'Done', onPress: onClose }}
      modules={modules}
      selectedModuleId={module?.id}
      onSelect={(selectedModule) => onChange({ module: selectedModule, week })}
      onClose={onClose}
    >
      <ListGroup>
        <ListRow icon={CalendarIcon} title={formatWeekTitle(week)} accessory={weekButtons} />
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
  );
}
