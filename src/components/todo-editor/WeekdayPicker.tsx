import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WEEKDAYS } from '@/domain/todos/repeatRule';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface WeekdayPickerProps {
  selectedIndexes: readonly number[];
  /** Never called with an empty list. */
  onChange: (weekdayIndexes: number[]) => void;
}

export function WeekdayPicker({ selectedIndexes, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();

  function toggleWeekday(index: number): void {
    if (!selectedIndexes.includes(index)) onChange([...selectedIndexes, index]);
    else if (selectedIndexes.length > 1)
      onChange(selectedIndexes.filter((other) => other !== index));
  }

  return (
    <View style={styles.row}>
      {WEEKDAYS.map(({ index, name }) => {
        const isSelected = selectedIndexes.includes(index);
        return (
          <Touchable
            key={index}
            role="checkbox"
            aria-checked={isSelected}
            accessibilityLabel={name}
            style={[styles.day, isSelected && styles.selectedDay]}
            onPress={() => toggleWeekday(index)}
          >
            <Text variant="caption" weight={600} color={isSelected ? 'onAccent' : 'text'}>
              {name.slice(0, 3)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  day: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: palette.controlBackground,
  },
  selectedDay: { backgroundColor: palette.text },
}));
