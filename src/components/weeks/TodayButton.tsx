import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { WeekSelection } from '@/hooks/useWeekSelection';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { Tag } from '@/ui/Tag';
import { Touchable } from '@/ui/Touchable';

/** Returns to the current week. It sits beside one line of text without making the line taller. */
export function TodayButton({ selection }: { selection: WeekSelection }): ReactElement | null {
  const { overview, currentWeek, selectWeek } = selection;
  if (overview.week.id === currentWeek.id) return null;
  return (
    <Touchable
      accessibilityLabel="Today"
      style={styles.button}
      onPress={() => selectWeek(currentWeek)}
    >
      <Tag label="Today" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -SPACING.md },
});
