import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { Icon, type IconComponent } from '@/ui/Icon';
import { useContrastingFill } from '@/ui/SurfaceContext';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { Touchable } from '@/ui/Touchable';

const CHIP_GAP = 6;
/** Keeps the controls near the note's column in a wide pane. */
const MAX_ROW_WIDTH = 740;

interface ToolRowProps {
  /** Spreads icon buttons across the full width. */
  isJustified?: boolean;
  /** False where the row sits between other controls. */
  isPadded?: boolean;
  children: ReactNode;
}

/** One line of controls. It scrolls when they do not fit, and a tap leaves the keyboard open. */
export function ToolRow({ isJustified, isPadded = true, children }: ToolRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={[
        styles.row,
        isJustified ? styles.justified : styles.packed,
        !isPadded && styles.unpadded,
      ]}
    >
      {children}
    </ScrollView>
  );
}

export interface ToolChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconComponent;
  tone?: ToneName;
  /** Set only for a chip that opens a panel. */
  isExpanded?: boolean;
  isCompact?: boolean;
  onPress: () => void;
}

export function ToolChip({
  label,
  accessibilityLabel = label,
  icon,
  isExpanded,
  isCompact,
  tone = isExpanded ? 'accent' : undefined,
  onPress,
}: ToolChipProps): ReactElement {
  const { palette } = useTheme();
  const neutralFill = useContrastingFill();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-expanded={isExpanded}
      style={styles.target}
      onPress={() => onPress()}
    >
      <View
        style={[
          styles.chip,
          isCompact && styles.compactChip,
          { backgroundColor: tone ? palette.tones[tone].tint : neutralFill },
        ]}
      >
        {icon && <Icon icon={icon} color={tone} size={17} />}
        <Text variant="detail" weight={500} color={tone}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    width: '100%',
    maxWidth: MAX_ROW_WIDTH,
    alignSelf: 'center',
  },
  row: { flexGrow: 1, alignItems: 'center', paddingVertical: 2 },
  justified: {
    justifyContent: 'space-around',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  packed: { gap: CHIP_GAP, paddingHorizontal: SPACING.md },
  unpadded: { paddingHorizontal: 0 },
  target: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CHIP_GAP,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
  },
  compactChip: {
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: CHIP_GAP,
    borderRadius: RADIUS.tile,
  },
});
