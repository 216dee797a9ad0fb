import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import SearchIcon from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { WeekArrows } from '@/components/weeks/WeekArrows';
import { WeekPickerSheet } from '@/components/weeks/WeekPickerSheet';
import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import { formatWeekTitle, getWeekEndDate, type Week } from '@/domain/calendar/week';
import { findTermSection, splitIntoTermSections } from '@/domain/schedule/termSections';
import { joinDetails } from '@/domain/text/formatText';
import { useWeeks } from '@/hooks/CoreDataProvider';
import type { WeekSelection } from '@/hooks/useWeekSelection';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { TermStrip } from '@/ui/TermStrip';
import { Text } from '@/ui/Text';
import { useDateFormatter } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';

/** A longer label, such as "Reading week", does not fit beside the buttons as a large title. */
const MAX_LARGE_LABEL_LENGTH = 8;

function WeekTermStrip({ week }: { week: Week }): ReactElement {
  const section = findTermSection(splitIntoTermSections(useWeeks()), week.id);
  const termWeeks = section?.weeks.filter(({ termId }) => termId !== null) ?? [];
  const earlierWeekCount = termWeeks.filter(({ startDate }) => startDate < week.startDate).length;
  return <TermStrip weeks={termWeeks} selectedIndex={earlierWeekCount} />;
}

export function WeekHeader({ selection }: { selection: WeekSelection }): ReactElement {
  const {
    overview: { week },
    currentWeek,
    selectWeek,
  } = selection;
  const { navigateTo } = useAppNavigation();
  const { isNarrow } = useWindowLayout();
  const { formatDateRange } = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateRange = formatDateRange(
    parseCalendarDate(week.startDate),
    parseCalendarDate(getWeekEndDate(week)),
  );

  function handleSelect(selectedWeek: Week): void {
    selectWeek(selectedWeek);
    setIsPickerOpen(false);
  }

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Text variant="section" weight={500} color="secondaryText" style={styles.overline}>
          {joinDetails([week.termName, week.breakName, dateRange])}
        </Text>
        {week.id !== currentWeek.id && (
          <Button
            label="Today"
            variant="plain"
            style={styles.todayButton}
            onPress={() => selectWeek(currentWeek)}
          />
        )}
      </View>
      <View style={[styles.row, styles.titleRow]}>
        <Touchable
          accessibilityLabel={`${formatWeekTitle(week)}. Go to week`}
          style={styles.title}
          onPress={() => setIsPickerOpen(true)}
        >
          <Text
            variant={
              isNarrow || week.label.length > MAX_LARGE_LABEL_LENGTH ? 'title' : 'largeTitle'
            }
            style={styles.label}
          >
            {week.label}
          </Text>
          <Icon icon={ChevronDownIcon} color="secondaryText" />
        </Touchable>
        <View style={styles.row}>
          <WeekArrows selection={selection} />
          <IconButton
            icon={SearchIcon}
            accessibilityLabel="Search"
            onPress={() => navigateTo('Search')}
          />
        </View>
      </View>
      <WeekTermStrip week={week} />
      {isPickerOpen && (
        <WeekPickerSheet
          title="Go to week"
          selectedWeekId={week.id}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.xs },
  overline: { flex: 1, paddingLeft: SPACING.xs },
  todayButton: { marginVertical: -SPACING.md, paddingBottom: SPACING.xs },
  titleRow: { flexWrap: 'wrap', marginBottom: SPACING.sm },
  title: {
    flexGrow: 1,
    // With `flexShrink`, Yoga gives the title a basis of 0 and the row never wraps.
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
