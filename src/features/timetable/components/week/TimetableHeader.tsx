import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import GridIcon from 'lucide-react-native/icons/layout-dashboard';
import ListIcon from 'lucide-react-native/icons/list';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TodayButton } from '@/components/weeks/TodayButton';
import { WeekArrows } from '@/components/weeks/WeekArrows';
import { WeekPickerButton } from '@/components/weeks/WeekPickerButton';
import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import { joinDetails } from '@/domain/text/formatText';
import type { WeekSelection } from '@/hooks/useWeekSelection';
import { SPACING } from '@/theme/layout';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { useDateFormatter } from '@/ui/TimeProvider';
import { useWindowLayout } from '@/ui/useWindowLayout';

import type { TimetableLayout } from '../../hooks/useTimetableLayout';

interface TimetableHeaderProps {
  selection: WeekSelection;
  layout: TimetableLayout;
  onLayoutChange: (layout: TimetableLayout) => void;
  onAddClass: () => void;
}

export function TimetableHeader({
  selection,
  layout,
  onLayoutChange,
  onAddClass,
}: TimetableHeaderProps): ReactElement {
  const { week } = selection.overview;
  const { isSplitView, isShort } = useWindowLayout();
  const startText = useDateFormatter().formatDayMonth(parseCalendarDate(week.startDate));
  const otherLayout = layout === 'grid' ? 'list' : 'grid';

  const weekButtons = (
    <>
      <WeekPickerButton selection={selection} style={styles.weekButton}>
        <Text variant="section" weight={500} color="secondaryText" style={styles.weekLabel}>
          {joinDetails([week.termName, week.label, week.number === null && startText])}
        </Text>
        <Icon icon={ChevronDownIcon} color="secondaryText" size={16} />
      </WeekPickerButton>
      <TodayButton selection={selection} />
    </>
  );

  return (
    <View>
      {!isShort && <View style={[styles.row, styles.overline]}>{weekButtons}</View>}
      <View style={[styles.row, styles.titleRow]}>
        <Text role="heading" variant={isShort ? 'title' : 'largeTitle'}>
          Timetable
        </Text>
        {isShort && weekButtons}
        <View style={[styles.row, styles.buttons]}>
          {(isSplitView || isShort) && <WeekArrows selection={selection} />}
          <IconButton
            icon={otherLayout === 'list' ? ListIcon : GridIcon}
            accessibilityLabel={`Show as a ${otherLayout}`}
            onPress={() => onLayoutChange(otherLayout)}
          />
          <IconButton icon={PlusIcon} accessibilityLabel="New class" onPress={onAddClass} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.xs },
  // The week's button reaches over the title for its touch size, so the title stays where other tabs have it.
  overline: {
    zIndex: 1,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
    pointerEvents: 'box-none',
  },
  weekButton: { flexShrink: 1 },
  weekLabel: { flexShrink: 1, paddingVertical: SPACING.md },
  titleRow: { flexWrap: 'wrap' },
  buttons: { flexGrow: 1, justifyContent: 'flex-end' },
});
