import type { ReactElement } from 'react';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import type { LabeledWeek } from '@/domain/terms/labelWeeks';
import { RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Grid } from '@/ui/Grid';
import { useContrastingFill } from '@/ui/SurfaceContext';
import { Text } from '@/ui/Text';
import { useDateFormatter } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';

interface BreakWeekPickerProps {
  weeks: readonly LabeledWeek[];
  onToggle: (week: LabeledWeek) => void;
}

/** A term's weeks as checkboxes. An unchecked week has no teaching. */
export function BreakWeekPicker({ weeks, onToggle }: BreakWeekPickerProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useContrastingFill();
  const { formatDayMonth } = useDateFormatter();
  const { isLargeText } = useWindowLayout();

  return (
    <Grid columnCount={isLargeText ? 3 : 5} gap={6}>
      {weeks.map((week) => {
        const dateText = formatDayMonth(parseCalendarDate(week.startDate));
        return (
          <Touchable
            key={week.startDate}
            role="checkbox"
            aria-checked={week.isTeaching}
            accessibilityLabel={`Teaching in the week of ${dateText}`}
            style={[styles.week, week.isTeaching ? { backgroundColor } : styles.breakWeek]}
            onPress={() => onToggle(week)}
          >
            <Text variant="section" color={week.isTeaching ? 'text' : 'secondaryText'}>
              {week.isTeaching ? week.number : 'Break'}
            </Text>
            <Text variant="tag" weight={400} color="secondaryText" numberOfLines={1}>
              {dateText}
            </Text>
          </Touchable>
        );
      })}
    </Grid>
  );
}

const useStyles = createThemedStyles((palette) => ({
  week: {
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  breakWeek: { borderStyle: 'dashed', borderColor: palette.controlBorder },
}));
