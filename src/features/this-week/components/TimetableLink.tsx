import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { formatCount } from '@/domain/text/formatText';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { WeekOverview } from '@/use-cases/timetable/loadWeekOverview';

export function TimetableLink({ overview }: { overview: WeekOverview }): ReactElement {
  const { navigateTo } = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={ClockIcon}
        title="Timetable"
        value={formatCount(overview.classes.length, 'class', 'classes')}
        onPress={() => navigateTo('Timetable', { startDate: overview.week.startDate })}
      />
    </ListGroup>
  );
}
