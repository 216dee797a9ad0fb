import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/layout';

import { createThemedStyles } from './createThemedStyles';
import { RadioPill } from './RadioPill';

/** Keeps part of the previous chip in view, which shows that the row scrolls. */
const SELECTED_CHIP_INSET = 140;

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
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const x = Math.max(0, layout.x - SELECTED_CHIP_INSET);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  const chips = (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.row, isScrollable ? styles.scrollContent : styles.wrapped]}
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <RadioPill
            key={String(value)}
            label={label}
            labelColor={isSelected ? 'onAccent' : 'text'}
            isSelected={isSelected}
            pillStyle={[styles.chip, isSelected && styles.selectedChip]}
            style={styles.target}
            onLayout={isSelected ? scrollToChip : undefined}
            onPress={() => onSelect(value)}
          />
        );
      })}
    </View>
  );

  if (!isScrollable) return chips;
  return (
    <ScrollView
      ref={scrollViewRef}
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
