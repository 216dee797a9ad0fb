import CalendarIcon from 'lucide-react-native/icons/calendar';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { formatWeekTitle, type Week } from '@/domain/calendar/week';

import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

interface WeekStepperRowProps {
  weeks: readonly Week[];
  week: Week;
  onChange: (week: Week) => void;
}

export function WeekStepperRow({ weeks, week, onChange }: WeekStepperRowProps): ReactElement {
  const weekIndex = weeks.findIndex(({ id }) => id === week.id);
  const previousWeek = weeks[weekIndex - 1];
  const nextWeek = weeks[weekIndex + 1];

  const buttons = (
    <>
      <IconButton
        icon={ChevronLeftIcon}
        accessibilityLabel="Earlier week"
        isDisabled={!previousWeek}
        onPress={() => onChange(previousWeek ?? week)}
      />
      <IconButton
        icon={ChevronRightIcon}
        accessibilityLabel="Later week"
        isDisabled={!nextWeek}
        onPress={() => onChange(nextWeek ?? week)}
      />
    </>
  );
  return <ListRow icon={CalendarIcon} title={formatWeekTitle(week)} accessory={buttons} />;
}
