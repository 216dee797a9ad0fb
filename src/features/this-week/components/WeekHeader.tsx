import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TodayButton } from '@/components/weeks/TodayButton';
import { WeekArrows } from '@/components/weeks/WeekArrows';
import { WeekPickerButton } from '@/components/weeks/WeekPickerButton';
import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import { getWeekEndDate, type Week } from '@/domain/calendar/week';
import { findTermSection, splitIntoTermSections } from '@/domain/schedule/termSections';
import { joinDetails } from '@/domain/text/formatText';
import { useWeeks } from '@/hooks/CoreDataProvider';
import type { WeekSelection } from '@/hooks/useWeekSelection';
import { SPACING } from '@/theme/layout';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { TermStrip } from '@/ui/TermStrip';
import { Text } from '@/ui/Text';
import { useDateFormatter } from '@/ui/TimeProvider';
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
  const { week } = selection.overview;
  const { navigateTo } = useAppNavigation();
  const { isNarrow } = useWindowLayout();
  const { formatDateRange } = useDateFormatter();
  const dateRange = formatDateRange(
    parseCalendarDate(week.startDate),
    parseCalendarDate(getWeekEndDate(week)),
  );

  return (
    <View style={styles.header}>
      <View style={[styles.row, styles.overlineRow]}>
        <Text variant="section" weight={500} color="secondaryText" style={styles.overline}>
          {joinDetails([week.termName, week.breakName, dateRange])}
        </Text>
        <TodayButton selection={selection} />
      </View>
      <View style={[styles.row, styles.titleRow]}>
        <WeekPickerButton selection={selection} style={styles.title}>
          <Text
            variant={
              isNarrow || week.label.length > MAX_LARGE_LABEL_LENGTH ? 'title' : 'largeTitle'
            }
            style={styles.label}
          >
            {week.label}
          </Text>
          <Icon icon={ChevronDownIcon} color="secondaryText" />
        </WeekPickerButton>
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
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.xs },
  // Today's touch area reaches over the title.
  overlineRow: { zIndex: 1 },
  overline: { flexShrink: 1, paddingHorizontal: SPACING.xs },
  titleRow: { flexWrap: 'wrap', marginBottom: SPACING.sm },
  title: {
    flexGrow: 1,
    // With `flexShrink`, Yoga gives the title a basis of 0 and the row never wraps.
    maxWidth: '100%',
    paddingLeft: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
