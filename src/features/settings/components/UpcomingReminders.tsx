import BellIcon from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupByKey } from '@/domain/collections';
import { MAX_PENDING_REMINDER_COUNT } from '@/domain/reminders/deriveReminders';
import { formatCount } from '@/domain/text/formatText';
import { formatDay } from '@/domain/todos/deadline';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScheduledNotification } from '@/services/NotificationService';
import { SPACING } from '@/theme/layout';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { notificationScheduleQuery } from '@/use-cases/reminders/loadNotificationSchedule';

interface ReminderDayProps {
  dayLabel: string;
  notifications: readonly ScheduledNotification[];
}

function ReminderDay({ dayLabel, notifications }: ReminderDayProps): ReactElement {
  const { formatTime } = useDateFormatter();
  return (
    <View style={styles.day}>
      <Text role="heading" variant="caption" weight={600} color="accent">
        {dayLabel}
      </Text>
      {notifications.map(({ id, fireAt, title, body }) => (
        <View key={id} accessible>
          <View style={styles.titleRow}>
            <Text numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" color="secondaryText">
              {formatTime(fireAt)}
            </Text>
          </View>
          <Text variant="caption" color="secondaryText">
            {body}
          </Text>
        </View>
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
      {reminderCount === MAX_PENDING_REMINDER_COUNT && (
        <Footnote>Later reminders are added each time you open the app.</Footnote>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flex: 1, minWidth: '70%' },
});
