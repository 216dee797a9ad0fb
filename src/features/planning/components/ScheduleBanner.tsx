import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import FlagIcon from 'lucide-react-native/icons/flag';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import { formatMinutes } from '@/domain/plans/plan';
import { formatSpareDays, type ScheduleStatus } from '@/domain/plans/scheduleStatus';
import { formatCount, preventDetailBreaks } from '@/domain/text/formatText';
import { Banner } from '@/ui/Banner';
import { useDateFormatter } from '@/ui/TimeProvider';

interface ScheduleBannerProps {
  status: ScheduleStatus;
  onReschedule: () => void;
  onChangeDeadline: () => void;
  /** Omitted in a proposal, which has no assignment yet. */
  onComplete?: () => void;
}

export function ScheduleBanner({
  status,
  onReschedule,
  onChangeDeadline,
  onComplete,
}: ScheduleBannerProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const rescheduleAction = { label: 'Spread what’s left', onPress: onReschedule };

  switch (status.kind) {
    case 'scheduled': {
      const finishDay = preventDetailBreaks(formatDate(parseCalendarDate(status.finishDate)));
      const title = `Finishes ${finishDay}, ${formatSpareDays(status.spareDayCount)}`;
      return (
        <Banner
          icon={FlagIcon}
          tone={status.spareDayCount > 0 ? 'green' : 'orange'}
          title={title}
        />
      );
    }
    case 'urgent':
      return (
        <Banner
          icon={TriangleAlertIcon}
          tone="orange"
          title="Less than three days left"
          message="Every step is in this week. Start the first one now, and drop any you can do without."
        />
      );
    case 'overloaded':
      return (
        <Banner
          icon={TriangleAlertIcon}
          tone="orange"
          title={`${formatMinutes(status.minutes)} won’t fit in ${formatCount(status.dayCount, 'day')}`}
          message="Move or shorten some steps, or ask for more time."
        />
      );
    case 'behind':
      return (
        <Banner
          icon={CalendarClockIcon}
          tone="orange"
          title={`${formatCount(status.overdueStepCount, 'step has', 'steps have')} slipped`}
          message="It happens. The rest can be spread over the time you still have."
          action={rescheduleAction}
        />
      );
    case 'deadlineMoved':
      return (
        <Banner
          icon={CalendarClockIcon}
          title="The deadline has moved"
          message="These steps were planned for the old date."
          action={rescheduleAction}
        />
      );
    case 'deadlinePassed':
      return (
        <Banner
          icon={TriangleAlertIcon}
          tone="danger"
          title="The deadline has passed"
          message="If you have an extension, set the new date and carry on."
          action={{ label: 'Change the deadline', onPress: onChangeDeadline }}
        />
      );
    case 'stepsCompleted':
      return (
        <Banner
          icon={CircleCheckIcon}
          tone="green"
          title="Every step is done"
          message="Reminders carry on until it’s handed in."
          action={onComplete && { label: 'I’ve handed it in', onPress: onComplete }}
        />
      );
    case 'assignmentCompleted':
      return <Banner icon={CircleCheckIcon} tone="green" title="This assignment is done" />;
  }
}
