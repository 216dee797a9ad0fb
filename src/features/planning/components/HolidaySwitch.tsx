import SunIcon from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { getTeachingShare, type ScheduleOptions } from '@/domain/plans/scheduleSteps';
import { ListGroup } from '@/ui/ListGroup';
import { SwitchRow } from '@/ui/SwitchRow';

interface HolidaySwitchProps {
  options: ScheduleOptions;
  onChange: (includesHolidays: boolean) => void;
}

/** Renders nothing when every remaining week is a teaching week. */
export function HolidaySwitch({ options, onChange }: HolidaySwitchProps): ReactElement | null {
  const teachingShare = getTeachingShare(options);
  if (teachingShare === 1) return null;
  const hasOnlyHolidays = teachingShare === 0;

  return (
    <ListGroup>
      <SwitchRow
        icon={SunIcon}
        tone="ochre"
        title="Work in the holidays"
        subtitle={
          hasOnlyHolidays ? 'No teaching weeks are left' : 'Also use weeks with no teaching'
        }
        isOn={options.includesHolidays || hasOnlyHolidays}
        disabled={hasOnlyHolidays}
        onChange={onChange}
      />
    </ListGroup>
  );
}
