import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ModuleColor } from '@/domain/appearance/appearance';
import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import type { Week } from '@/domain/calendar/week';
import { formatCount, joinDetails } from '@/domain/text/formatText';
import { RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { useContrastingFill } from '@/ui/SurfaceContext';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { useDateFormatter } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';

interface WeekTileProps {
  week: Week;
  noteColors: ModuleColor[];
  isSelected: boolean;
  onPress: () => void;
}

export function WeekTile({ week, noteColors, isSelected, onPress }: WeekTileProps): ReactElement {
  const styles = useStyles();
  const { palette } = useTheme();
  const backgroundColor = useContrastingFill();
  const dateText = useDateFormatter().formatDayMonth(parseCalendarDate(week.startDate));
  // The label of an unnumbered break already says what it is.
  const breakText = !week.isTeaching && week.number !== null && 'No teaching';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={joinDetails([
        week.label,
        dateText,
        breakText,
        formatCount(noteColors.length, 'note'),
      ])}
      style={[
        styles.tile,
        week.isTeaching ? { backgroundColor } : styles.nonTeaching,
        isSelected && styles.selected,
      ]}
      onPress={onPress}
    >
      <Text variant="section">{week.label}</Text>
      <Text variant="caption" color="secondaryText">
        {breakText || dateText}
      </Text>
      <View style={styles.dots}>
        {noteColors.map((color, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: palette.tones[color].color }]} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    minHeight: 78,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  nonTeaching: { borderStyle: 'dashed', borderColor: palette.controlBorder },
  selected: {
    borderStyle: 'solid',
    borderColor: palette.tones.accent.color,
    backgroundColor: palette.tones.accent.tint,
  },
  dots: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
}));
