import BellIcon from 'lucide-react-native/icons/bell';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeTodoReminders } from '@/domain/reminders/describeTodoReminders';
import { isSameDeadline } from '@/domain/todos/deadline';
import { describeSeries } from '@/domain/todos/seriesSchedule';
import type { Todo } from '@/domain/todos/todo';
import { useSettings } from '@/hooks/CoreDataProvider';
import { SPACING } from '@/theme/layout';
import { Icon, type IconComponent } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';

import type { TodoForm } from './useTodoForm';

function Hint({ icon, text }: { icon: IconComponent; text: string }): ReactElement {
  return (
    <View style={styles.hint}>
      <Icon icon={icon} color="secondaryText" size={16} />
      <Text variant="caption" color="secondaryText" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** Says, before saving, when the to-do will repeat and remind. */
export function TodoHints({ form, todo }: { form: TodoForm; todo: Todo | null }): ReactElement {
  const { input, deadline, exam, seriesDeadlines } = form;
  const formatter = useDateFormatter();
  const reminderText = describeTodoReminders(
    {
      ...input,
      ...deadline,
      examStartsAt: exam?.startsAt ?? null,
      isRepeating: Boolean(input.repeatRule),
    },
    useSettings(),
    useNow(),
    formatter,
  );
  const isCancelled = todo?.isCancelled && isSameDeadline(todo, deadline);

  return (
    <View style={styles.hints}>
      {seriesDeadlines && (
        <Hint icon={RepeatIcon} text={describeSeries(input, seriesDeadlines, formatter)} />
      )}
      <Hint
        icon={BellIcon}
        text={isCancelled ? 'Cancelled. Choose a new date to get a reminder' : reminderText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hints: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
