import BellIcon from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { notes } from '@/database/schema/notes';
import { MAX_PENDING_REMINDER_COUNT } from '@/domain/reminders/deriveReminders';
import { formatCount } from '@/domain/text/formatText';
import { useDatabaseQuery } from '@/features/app-data';
import { SPACING } from '@/theme/layout';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import {
  loadNotificationSchedule,
  REMINDER_TABLES,
} from '@/use-cases/reminders/loadNotificationSchedule';

export function UpcomingReminders(): ReactElement | null {
  const { formatDateTime } = useDateFormatter();
  const schedule = useDatabaseQuery({
    key: ['notificationSchedule', useNow()],
    tables: [...REMINDER_TABLES, notes],
    read: loadNotificationSchedule,
    shouldKeepPreviousData: true,
  });
  if (!schedule) return null;

  const reminderCount = schedule.notifications.length;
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
        {schedule.notifications.map(({ id, fireAt, title, body }) => (
          <View key={id} accessible style={styles.row}>
            <Text variant="caption" weight={600} color="accent">
              {formatDateTime(fireAt)}
            </Text>
            <Text numberOfLines={2}>{title}</Text>
            <Text variant="caption" color="secondaryText">
              {body}
            </Text>
          </View>
        ))}
      </ListGroup>
      {reminderCount === MAX_PENDING_REMINDER_COUNT && (
        <Footnote>Later reminders are added each time you open the app.</Footnote>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
