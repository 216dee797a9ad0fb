import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import { getWeekEndDate } from '@/domain/calendar/week';
import type { RenumberedWeek } from '@/domain/terms/compareTerms';
import { formatCount } from '@/domain/text/formatText';
import { SPACING } from '@/theme/layout';
import { Text } from '@/ui/Text';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';
import { useWindowLayout } from '@/ui/useWindowLayout';

const MAX_ROW_COUNT = 3;

/** The labels before and after a change, for the few of `weeks` that are nearest to today. */
export function RenumberedWeeksTable({ weeks }: { weeks: RenumberedWeek[] }): ReactElement {
  const today = useToday();
  const { formatDayMonth } = useDateFormatter();
  const { isLargeText } = useWindowLayout();
  const pastWeekCount = weeks.filter(({ before }) => getWeekEndDate(before) < today).length;
  const visibleWeeks = weeks.slice(0, pastWeekCount + MAX_ROW_COUNT).slice(-MAX_ROW_COUNT);

  return (
    <View style={styles.table}>
      <Text variant="caption" weight={600} color="secondaryText">
        {`Renumbers ${formatCount(weeks.length, 'week')}`}
      </Text>
      {visibleWeeks.map(({ before, after }) => {
        const isCurrent = before.startDate <= today && today <= getWeekEndDate(before);
        const dateText = isCurrent
          ? 'This week'
          : formatDayMonth(parseCalendarDate(before.startDate));
        return (
          <View key={before.startDate} style={!isLargeText && styles.row}>
            <Text variant="detail">{dateText}</Text>
            <Text variant="detail" color="secondaryText">
              {`${before.label} → `}
              <Text variant="detail" weight={600} color="accent">
                {after.label}
              </Text>
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
