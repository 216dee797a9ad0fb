import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { createThemedStyles } from './createThemedStyles';

const MAX_SPACED_WEEK_COUNT = 20;

interface TermStripProps {
  weeks: readonly { isTeaching: boolean }[];
  /** Earlier weeks are shaded. Pass `weeks.length` for a term that has ended. */
  selectedIndex: number;
}

/** One segment per week of a term. It is decorative: the week's label says the same in text. */
export function TermStrip({ weeks, selectedIndex }: TermStripProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.strip, weeks.length > MAX_SPACED_WEEK_COUNT && styles.denseStrip]}
    >
      {weeks.map(({ isTeaching }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            isTeaching ? index < selectedIndex && styles.past : styles.nonTeaching,
            index === selectedIndex && styles.selected,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  strip: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  denseStrip: { gap: 2 },
  segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: palette.border },
  past: { backgroundColor: palette.tones.accent.color, opacity: 0.35 },
  nonTeaching: {
    backgroundColor: 'transparent',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.controlBorder,
  },
  selected: { flex: 2, borderWidth: 0, backgroundColor: palette.tones.accent.color },
}));
