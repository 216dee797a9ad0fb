import { range } from 'd3-array';
import { setDay } from 'date-fns/setDay';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createInstant, MINUTES_PER_HOUR } from '@/domain/schedule/classSeries';
import type { HourRange } from '@/domain/schedule/timetableGrid';
import { RADIUS } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Text } from '@/ui/Text';
import { useDateFormatter } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';

import { BLOCK_GAP, HOUR_COLUMN_WIDTH } from './gridMetrics';

/** No time zone changes its clocks in this week, so each of its hours exists. */
const REFERENCE_DATE = '2025-01-15';

export interface GridSlot {
  weekday: number;
  startMinute: number;
}

interface HourRowsProps extends HourRange {
  /** One digit for each column, such as "12345". Unlike an array, it is equal in the next week. */
  weekdayDigits: string;
  hourHeight: number;
  onSlotPress: (slot: GridSlot) => void;
}

/** The hours, their lines and the empty slots. Memoized, because most weeks share them. */
export const HourRows = memo(function HourRows({
  startHour,
  endHour,
  weekdayDigits,
  hourHeight,
  onSlotPress,
}: HourRowsProps): ReactElement[] {
  const styles = useStyles();
  const { formatHour, formatTime, formatLongWeekday } = useDateFormatter();

  return range(startHour, endHour).map((hour) => {
    const startMinute = hour * MINUTES_PER_HOUR;
    const time = createInstant(REFERENCE_DATE, startMinute);
    return (
      <View key={hour} style={[styles.row, { height: hourHeight }]}>
        <Text aria-hidden variant="tabLabel" weight={400} color="secondaryText" style={styles.hour}>
          {formatHour(time)}
        </Text>
        {Array.from(weekdayDigits, Number).map((weekday) => (
          <Touchable
            key={weekday}
            accessibilityLabel={`New class on ${formatLongWeekday(setDay(time, weekday))} at ${formatTime(time)}`}
            style={styles.slot}
            onPress={() => onSlotPress({ weekday, startMinute })}
          >
            {({ pressed }) => pressed && <View style={styles.pressedSlot} />}
          </Touchable>
        ))}
      </View>
    );
  });
});

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row' },
  hour: { width: HOUR_COLUMN_WIDTH, alignSelf: 'flex-start', marginTop: -7, textAlign: 'center' },
  slot: { flex: 1, borderTopWidth: 1, borderColor: palette.border },
  pressedSlot: {
    flex: 1,
    marginVertical: 1,
    marginRight: BLOCK_GAP,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.tones.accent.tint,
  },
}));
