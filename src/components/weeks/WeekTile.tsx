import type { ReactElement } from 'react';
import { View } from 'react-native';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import type { Week } from '@/domain/calendar/week';
import { formatCount, joinDetails } from '@/domain/text/formatText';
import type { ModuleColor } from '@/theme/appearance';
import { RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { RadioTile } from '@/ui/RadioTile';
import { useContrastingFill } from '@/ui/SurfaceContext';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { useDateFormatter } from '@/ui/TimeProvider';

interface WeekTileProps {
  week: Week;
  noteColors: ModuleColor[];
  isCurrent: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function WeekTile({
  week,
  noteColors,
  isCurrent,
  isSelected,
  onPress,
}: WeekTileProps): ReactElement {
  const styles = useStyles();
  const { palette } = useTheme();
  const backgroundColor = useContrastingFill();
  const dateText = useDateFormatter().formatDayMonth(parseCalendarDate(week.startDate));
  // The label of an unnumbered break already says what it is.
  const breakText = !week.isTeaching && week.number !== null && (week.breakName ?? 'No teaching');
  const currentText = isCurrent && 'This week';

  return (
    <RadioTile
      isSelected={isSelected}
      accessibilityLabel={joinDetails([
        week.label,
        dateText,
        currentText,
        breakText,
        formatCount(noteColors.length, 'note'),
      ])}
      style={[
        styles.tile,
        week.isTeaching ? { backgroundColor } : !isSelected && styles.nonTeaching,
      ]}
      onPress={onPress}
    >
      <Text variant="section">{week.label}</Text>
      <Text variant="caption" color={isCurrent ? 'accent' : 'secondaryText'}>
        {currentText || breakText || dateText}
      </Text>
      <View style={styles.dots}>
        {noteColors.map((color, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: palette.tones[color].color }]} />
        ))}
      </View>
    </RadioTile>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    minHeight: 78,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
  },
  // The padding makes up for the thinner border, so that the text lines up with its neighbours.
  nonTeaching: {
    paddingHorizontal: 11,
    paddingVertical: SPACING.sm + 1,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.controlBorder,
  },
  dots: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
}));
