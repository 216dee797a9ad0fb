import BellIcon from 'lucide-react-native/icons/bell';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupByKey } from '@/domain/collections';
import { MAX_PENDING_NOTIFICATION_COUNT } from '@/domain/reminders/deriveReminders';
import { formatCount, joinDetails } from '@/domain/text/formatText';
import { formatDay } from '@/domain/todos/deadline';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScheduledNotification } from '@/services/NotificationService';
import { SPACING } from '@/theme/layout';
import { DisclosureRow } from '@/ui/DisclosureRow';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { notificationScheduleQuery } from '@/use-cases/reminders/loadNotificationSchedule';

const MAX_SUMMARY_TITLE_COUNT = 2;

interface ReminderDayProps {
  dayLabel: string;
  notifications: readonly ScheduledNotification[];
}

function ReminderDetails({ notification }: { notification: ScheduledNotification }): ReactElement {
  const { formatTime } = useDateFormatter();
  return (
    <View accessible style={styles.details}>
      <Text variant="caption" weight={600}>
        {joinDetails([formatTime(notification.fireAt), notification.title])}
      </Text>
      <Text variant="caption" color="secondaryText">
        {notification.body}
      </Text>
    </View>
  );
}

/** Returns, for example, "Essay · Quiz · 3 more". */
function summarizeTitles(notifications: readonly ScheduledNotification[]): string {
  const titles = notifications.slice(0, MAX_SUMMARY_TITLE_COUNT).map(({ title }) => title);
  const remainingCount = notifications.length - titles.length;
  return joinDetails([...titles, remainingCount > 0 && `${remainingCount} more`]);
}

function ReminderDay({ dayLabel, notifications }: ReminderDayProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <DisclosureRow
        title={dayLabel}
        summary={summarizeTitles(notifications)}
        value={String(notifications.length)}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        notifications.map((notification) => (
          <ReminderDetails key={notification.id} notification={notification} />
        ))}
    </View>
  );
}

export function UpcomingReminders(): ReactElement | null {
  const now = useNow();
  const formatter = useDateFormatter();
  const schedule = useDatabaseQuery(notificationScheduleQuery, now, {
    shouldKeepPreviousData: true,
  });
  if (!schedule) return null;

  const reminderCount = schedule.notifications.length;
  const notificationsByDay = groupByKey(schedule.notifications, ({ fireAt }) =>
    formatDay(fireAt, now, formatter),
  );
  return (
    <Section
      title="Coming up"
      detail={reminderCount > 0 ? formatCount(reminderCount, 'reminder') : undefined}
    >
      <ListGroup>
        {reminderCount === 0 && (
          <ListRow
            icon={BellIcon}
            tone="slate"
            title="No reminders coming"
            subtitle="Give a to-do a date, or add an exam."
          />
        )}
        {[...notificationsByDay].map(([dayLabel, notifications]) => (
          <ReminderDay key={dayLabel} dayLabel={dayLabel} notifications={notifications} />
        ))}
      </ListGroup>
      {reminderCount === MAX_PENDING_NOTIFICATION_COUNT && (
        <Footnote>Later reminders are added each time you open the app.</Footnote>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
