import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import type { WeekSelection } from '@/hooks/useWeekSelection';
import { IconButton } from '@/ui/IconButton';

export function WeekArrows({ selection }: { selection: WeekSelection }): ReactElement {
  const { previousWeek, nextWeek, selectWeek } = selection;
  return (
    <>
      <IconButton
        icon={ChevronLeftIcon}
        accessibilityLabel="Previous week"
        isDisabled={!previousWeek}
        onPress={() => selectWeek(previousWeek)}
      />
      <IconButton
        icon={ChevronRightIcon}
        accessibilityLabel="Next week"
        isDisabled={!nextWeek}
        onPress={() => selectWeek(nextWeek)}
      />
    </>
  );
}
