import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

import type { SelectionProps } from './ChipGroup';
import { createThemedStyles } from './createThemedStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> extends SelectionProps<Value> {
  /** Fits the labels. Set it in a row, which Yoga would otherwise let the segments fill. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
  isCompact = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            style={[styles.target, !isCompact && styles.stretchedTarget]}
            onPress={() => onSelect(value)}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="detail"
                weight={500}
                color={isSelected ? 'text' : 'secondaryText'}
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
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: palette.controlBackground,
  },
  target: { minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
  stretchedTarget: { flexGrow: 1 },
  segment: {
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
  },
  selectedSegment: { backgroundColor: palette.surface },
}));
