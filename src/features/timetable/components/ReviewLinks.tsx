import CalendarSearchIcon from 'lucide-react-native/icons/calendar-search';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { useTimetableSyncStatus } from '@/hooks/useTimetableSyncStatus';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';

/** Opens either list of the review. */
export function ReviewLinks(): ReactElement {
  const { navigateTo } = useAppNavigation();
  const { pendingChangeCount } = useTimetableSyncStatus();

  return (
    <ListGroup>
      <ListRow
        icon={ListChecksIcon}
        title="Changes to review"
        titleColor={pendingChangeCount > 0 ? 'accent' : undefined}
        value={pendingChangeCount > 0 ? String(pendingChangeCount) : 'None'}
        onPress={() => navigateTo('TimetableChanges', { list: 'pending' })}
      />
      <ListRow
        icon={CalendarSearchIcon}
        tone="purple"
        title="Left out"
        subtitle="Modules, terms and other events"
        onPress={() => navigateTo('TimetableChanges', { list: 'declined' })}
      />
    </ListGroup>
  );
}
