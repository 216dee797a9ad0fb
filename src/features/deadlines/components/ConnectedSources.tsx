import CalendarIcon from 'lucide-react-native/icons/calendar';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import UnlinkIcon from 'lucide-react-native/icons/unlink';
import { type ReactElement, useState } from 'react';

import { CalendarLinkRow } from '@/components/calendars/CalendarLinkRow';
import { deadlineCalendarsQuery } from '@/database/assessmentCalendars';
import { calendarLinksQuery } from '@/database/calendarLinks';
import { getCalendarSourceId } from '@/domain/exams/assessment';
import type { ConnectedCalendar } from '@/domain/setup/connectedCalendar';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useOffers } from '@/hooks/useOffers';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { MenuSheet } from '@/ui/MenuSheet';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Section } from '@/ui/Section';
import { disconnectDeadlineCalendar } from '@/use-cases/exams/connectPlatform';

export function ConnectedSources(): ReactElement | null {
  const links = useDatabaseQuery(calendarLinksQuery, 'deadlines') ?? [];
  const calendars = useDatabaseQuery(deadlineCalendarsQuery) ?? [];
  const { feeds } = useOffers('platforms');
  const { navigateTo } = useAppNavigation();
  const [menuCalendar, setMenuCalendar] = useState<ConnectedCalendar | null>(null);
  const disconnectAction = useAction(disconnectDeadlineCalendar);
  if (links.length + calendars.length + feeds.length === 0) return null;

  return (
    <Section title="Connected">
      <ListGroup>
        {links.map((link) => (
          <CalendarLinkRow key={link.id} link={link} />
        ))}
        {calendars.map((calendar) => (
          <ListRow
            key={getCalendarSourceId(calendar)}
            icon={CalendarIcon}
            tone="green"
            title={calendar.title}
            subtitle={calendar.sourceName}
            onPress={() => setMenuCalendar(calendar)}
          />
        ))}
        {feeds.length > 0 && (
          <ListRow
            icon={ListChecksIcon}
            title="Your courses"
            subtitle="Choose which to follow"
            onPress={() => navigateTo('DeadlineReview', { feeds })}
          />
        )}
      </ListGroup>
      {menuCalendar && (
        <MenuSheet
          title={menuCalendar.title}
          items={[
            {
              title: 'Disconnect',
              subtitle: 'Your to-dos stay',
              icon: UnlinkIcon,
              onPress: () => disconnectAction.run(menuCalendar),
            },
          ]}
          onClose={() => setMenuCalendar(null)}
        />
      )}
    </Section>
  );
}
