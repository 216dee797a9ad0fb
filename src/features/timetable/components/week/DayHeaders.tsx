import FlagIcon from 'lucide-react-native/icons/flag';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import { formatExamTitle } from '@/domain/exams/exam';
import type { ToneName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Icon, type IconComponent } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { BLOCK_GAP, GRID_END_PADDING, HOUR_COLUMN_WIDTH } from './gridMetrics';
import type { WeekViewProps } from './WeekViewProps';

const CHIP_HEIGHT = 24;
const CHIP_HIT_SLOP = { top: MIN_TOUCH_SIZE - CHIP_HEIGHT };
/** A narrower day has no room for a chip's icon. */
const MIN_ICON_DAY_WIDTH = 54;
/** Fits a day's name, its date and one chip on a line. */
const MIN_INLINE_DAY_WIDTH = 124;

interface DayChipProps {
  icon: IconComponent | null;
  label: string;
  accessibilityLabel: string;
  tone: ToneName;
  /** The first chip also takes taps on the date above it. */
  isFirst: boolean;
  onPress: () => void;
}

function DayChip({ icon, label, tone, isFirst, ...touchableProps }: DayChipProps): ReactElement {
  const styles = useStyles();
  const { tint } = useTheme().palette.tones[tone];
  return (
    <Touchable
      hitSlop={isFirst ? CHIP_HIT_SLOP : undefined}
      style={[styles.chip, { backgroundColor: tint }]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} color={tone} size={12} />}
      <Text variant="tabLabel" weight={600} color={tone} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Each day's name and date, over its deadlines and its exams that have no time. */
export function DayHeaders({
  days,
  dayWidth,
  onEventPress,
  onDeadlinesPress,
}: WeekViewProps & { dayWidth: number }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { formatWeekday, formatLongWeekday } = useDateFormatter();
  const { isShort } = useWindowLayout();
  const isInline = isShort && dayWidth >= MIN_INLINE_DAY_WIDTH;
  const hasIcons = dayWidth >= MIN_ICON_DAY_WIDTH;

  return (
    <View style={styles.row}>
      {days.map(({ date, deadlines, allDayEvents }) => {
        const day = parseCalendarDate(date);
        return (
          <View key={day.getDay()} style={[styles.day, isInline && styles.inlineDay]}>
            <Text variant="tabLabel" color="secondaryText" numberOfLines={1}>
              {formatWeekday(day)}
            </Text>
            <View style={[styles.date, date === today && styles.today]}>
              <Text variant="section" color={date === today ? 'onAccent' : 'text'}>
                {day.getDate()}
              </Text>
            </View>
            <View style={isInline ? styles.inlineChips : styles.chips}>
              {deadlines.length > 0 && (
                <DayChip
                  isFirst
                  icon={hasIcons ? FlagIcon : null}
                  label={`${deadlines.length} due`}
                  accessibilityLabel={`${deadlines.length} due on ${formatLongWeekday(day)}`}
                  tone={deadlines[0]?.module?.color ?? 'slate'}
                  onPress={() => onDeadlinesPress(date)}
                />
              )}
              {allDayEvents.map((event, index) => (
                <DayChip
                  key={event.item.id}
                  isFirst={index === 0 && deadlines.length === 0}
                  icon={hasIcons ? GraduationCapIcon : null}
                  label="Exam"
                  accessibilityLabel={`${formatExamTitle(event.item)} on ${formatLongWeekday(day)}`}
                  tone={event.item.module.color}
                  onPress={() => onEventPress(event)}
                />
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingLeft: HOUR_COLUMN_WIDTH,
    paddingRight: GRID_END_PADDING,
  },
  day: { flex: 1, alignItems: 'center', gap: BLOCK_GAP, paddingRight: BLOCK_GAP },
  inlineDay: { flexDirection: 'row', alignSelf: 'flex-start', paddingLeft: SPACING.sm },
  chips: { alignSelf: 'stretch', gap: BLOCK_GAP },
  inlineChips: { flex: 1, gap: BLOCK_GAP },
  date: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  today: { backgroundColor: palette.tones.accent.color },
  chip: {
    height: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADIUS.tag,
  },
}));
