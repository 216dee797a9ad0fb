import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

import type { SelectionProps } from './ChipGroup';
import { createThemedStyles } from './createThemedStyles';
import { FontScaleLimit } from './FontScaleLimit';
import { RadioPill } from './RadioPill';
import { useTheme } from './ThemeContext';

/** Four short labels still fit on one line of a phone. */
const MAX_FONT_SCALE = 1.4;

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
  const { colorScheme } = useTheme();
  const selectedStyle = colorScheme === 'dark' ? styles.darkSelection : styles.lightSelection;
  return (
    <FontScaleLimit maxScale={MAX_FONT_SCALE}>
      <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
        {options.map(({ value, label }) => {
          const isSelected = value === selectedValue;
          return (
            <RadioPill
              key={value}
              label={label}
              labelColor={isSelected ? 'text' : 'secondaryText'}
              isSelected={isSelected}
              pillStyle={[
                styles.segment,
                !isCompact && styles.stretchedSegment,
                isSelected && selectedStyle,
              ]}
              style={[styles.target, !isCompact && styles.stretchedTarget]}
              onPress={() => onSelect(value)}
            />
          );
        })}
      </View>
    </FontScaleLimit>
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
  stretchedSegment: { paddingHorizontal: SPACING.xs },
  lightSelection: { backgroundColor: palette.surface },
  // In a dark palette `surface` is darker than the track.
  darkSelection: { backgroundColor: 'rgba(255, 255, 255, 0.14)' },
}));
