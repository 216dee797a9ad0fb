import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/layout';

import { createThemedStyles } from './createThemedStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectionProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

interface ChipGroupProps<Value> extends SelectionProps<Value> {
  /** One line that scrolls to the screen's edges, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value extends string | number | null>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
  isScrollable,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const chips = (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.row, isScrollable ? styles.scrollContent : styles.wrapped]}
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={String(value)}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            style={styles.target}
            onPress={() => onSelect(value)}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text
                variant="detail"
                weight={500}
                color={isSelected ? 'onAccent' : 'text'}
                numberOfLines={1}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );

  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', columnGap: SPACING.sm },
  wrapped: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollContent: { paddingHorizontal: SCREEN_MARGIN },
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 280,
    paddingVertical: SPACING.xs,
  },
  chip: {
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: palette.controlBackground,
  },
  selectedChip: { backgroundColor: palette.text },
}));
