import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { getWeekEndDate } from '@/domain/calendar/week';
import { getClassDivider } from '@/domain/module-notes/classDivider';
import { findCurrentOrNextClass, isClassInProgress } from '@/domain/schedule/classSchedule';
import { joinDetails, preventDetailBreaks } from '@/domain/text/formatText';
import { useModules } from '@/hooks/CoreDataProvider';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { Banner } from '@/ui/Banner';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Icon } from '@/ui/Icon';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';
import type { WeekOverview } from '@/use-cases/timetable/loadWeekOverview';

/** The class that is on now or next in the current week. */
export function ClassCard({ overview }: { overview: WeekOverview }): ReactElement | null {
  const styles = useStyles();
  const { palette } = useTheme();
  const { isLargeText, isNarrow } = useWindowLayout();
  const formatter = useDateFormatter();
  const { formatTime, formatRelativeDay } = formatter;
  const { navigateTo } = useAppNavigation();
  const { openNote } = useNoteNavigation();
  const now = useNow();
  const { week, classes } = overview;
  const moduleClass = findCurrentOrNextClass(classes, now);
  const module = useModules().find(({ id }) => id === moduleClass?.moduleId);

  if (classes.length === 0 || toCalendarDate(now) > getWeekEndDate(week)) return null;
  if (!moduleClass || !module)
    return <Banner icon={CircleCheckIcon} tone="green" title="No more classes this week" />;

  const { startsAt, endsAt, classType, location } = moduleClass;
  const timeText = isClassInProgress(moduleClass, now)
    ? `Now · until ${formatTime(endsAt)}`
    : `Next · ${formatRelativeDay(startsAt, now)} ${formatTime(startsAt)}`;
  const classDivider = getClassDivider(moduleClass, classes, formatter);
  const detail = joinDetails([classType, location]);

  return (
    <View
      style={[
        styles.card,
        !isLargeText && styles.horizontalCard,
        { backgroundColor: palette.tones[module.color].color },
      ]}
    >
      <Touchable
        accessibilityLabel={joinDetails([timeText, module.title, detail])}
        accessibilityHint="Opens the timetable"
        style={!isLargeText && styles.labels}
        onPress={() => navigateTo('Timetable', { startDate: week.startDate })}
      >
        <Text variant="caption" weight={600} color="onAccent">
          {timeText}
        </Text>
        <Text variant="headline" color="onAccent" numberOfLines={2}>
          {module.title}
        </Text>
        {detail !== '' && (
          <Text variant="caption" color="onAccent" numberOfLines={3}>
            {preventDetailBreaks(detail)}
          </Text>
        )}
      </Touchable>
      <Touchable
        accessibilityLabel="Take notes"
        style={styles.button}
        onPress={() =>
          openNote({ moduleId: module.id, weekId: week.id }, { shouldFocus: true, classDivider })
        }
      >
        <Icon icon={PencilLineIcon} color={module.color} size={17} />
        <Text variant="detail" weight={600} color={module.color}>
          {isNarrow && !isLargeText ? 'Notes' : 'Take notes'}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  horizontalCard: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1 },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.full,
    backgroundColor: palette.onAccent,
  },
}));
