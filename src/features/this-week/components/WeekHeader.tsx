import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TodayButton } from '@/components/weeks/TodayButton';
import { WeekArrows } from '@/components/weeks/WeekArrows';
import { WeekPickerButton } from '@/components/weeks/WeekPickerButton';
import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import { getWeekEndDate, type Week } from '@/domain/calendar/week';
import { findTermSection, splitIntoTermSections } from '@/domain/schedule/termSections';
import { joinDetails } from '@/domain/text/formatText';
import { useWeeks } from '@/hooks/CoreDataProvider';
import type { WeekSelection } from '@/hooks/useWeekSelection';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { estimateTextWidth } from '@/theme/textWidth';
import { getScaledFont, type TextVariant } from '@/theme/typography';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { TermStrip } from '@/ui/TermStrip';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { useDateFormatter } from '@/ui/TimeProvider';
import { useLayoutWidth } from '@/ui/useLayoutWidth';

/** From the largest to the smallest. */
const LABEL_VARIANTS = ['largeTitle', 'mediumTitle', 'title', 'headline'] as const;
/** The three buttons and the label's chevron, with their gaps. */
const CONTROLS_WIDTH = 3 * (MIN_TOUCH_SIZE + SPACING.xs) + SPACING.xxl;

/** Returns the largest variant in which `label` fits beside the buttons. Otherwise they wrap. */
function useLabelVariant(label: string, headerWidth: number): TextVariant {
  const theme = useTheme();
  const fittingVariant = LABEL_VARIANTS.find(
    (variant) =>
      estimateTextWidth(label, getScaledFont(variant, theme)) <= headerWidth - CONTROLS_WIDTH,
  );
  return fittingVariant ?? 'title';
}

function WeekTermStrip({ week }: { week: Week }): ReactElement {
  const section = findTermSection(splitIntoTermSections(useWeeks()), week.id);
  const termWeeks = section?.weeks.filter(({ termId }) => termId !== null) ?? [];
  const earlierWeekCount = termWeeks.filter(({ startDate }) => startDate < week.startDate).length;
  return <TermStrip weeks={termWeeks} selectedIndex={earlierWeekCount} />;
}

export function WeekHeader({ selection }: { selection: WeekSelection }): ReactElement {
  const { week } = selection.overview;
  const { navigateTo } = useAppNavigation();
  const [width, handleLayout] = useLayoutWidth(useWindowDimensions().width - 2 * SCREEN_MARGIN);
  const labelVariant = useLabelVariant(week.label, width);
  const { formatDateRange } = useDateFormatter();
  const dateRange = formatDateRange(
    parseCalendarDate(week.startDate),
    parseCalendarDate(getWeekEndDate(week)),
  );

  return (
    <View style={styles.header} onLayout={handleLayout}>
      <View style={[styles.row, styles.overlineRow]}>
        <Text variant="section" weight={500} color="secondaryText" style={styles.overline}>
          {joinDetails([week.termName, week.breakName, dateRange])}
        </Text>
        <TodayButton selection={selection} />
      </View>
      <View style={[styles.row, styles.titleRow]}>
        <WeekPickerButton selection={selection} style={styles.title}>
          <Text variant={labelVariant} style={styles.label}>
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
