import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { useDateFormatter } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';

/** Its text, "22:00" or "10:00 PM", sets the width of the first column. */
const LONGEST_TIME = new Date(2025, 0, 15, 22);
const CHARACTER_WIDTH = 7.6;

interface AgendaRowProps {
  /** A time, a day or an icon. */
  leading: string | ReactElement;
  /** The color of the bar before the title. Without it there is no bar. */
  tone?: ToneName;
  title: string;
  /** A room, a countdown, or a `Text` that names an action. */
  detail: ReactNode;
  accessibilityLabel: string;
  onPress: () => void;
}

export function AgendaRow({
  leading,
  tone,
  title,
  detail,
  ...touchableProps
}: AgendaRowProps): ReactElement {
  const { palette, fontScale } = useTheme();
  const { isLargeText } = useWindowLayout();
  const { formatTime } = useDateFormatter();
  const minWidth = formatTime(LONGEST_TIME).length * CHARACTER_WIDTH * fontScale;
  const leadingContent =
    typeof leading === 'string' ? (
      <Text variant="caption" weight={600} color="secondaryText">
        {leading}
      </Text>
    ) : (
      leading
    );
  const detailText = (
    <Text
      variant="caption"
      color="secondaryText"
      numberOfLines={1}
      style={isLargeText ? styles.stackedDetail : styles.detail}
    >
      {detail}
    </Text>
  );

  return (
    <Touchable style={styles.row} {...touchableProps}>
      {!isLargeText && <View style={{ minWidth }}>{leadingContent}</View>}
      <View style={[styles.bar, tone && { backgroundColor: palette.tones[tone].color }]} />
      <View style={styles.labels}>
        <Text numberOfLines={isLargeText ? 2 : 1}>{title}</Text>
        {isLargeText && (
          <View style={styles.captions}>
            {leadingContent}
            {detailText}
          </View>
        )}
      </View>
      {!isLargeText && detailText}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
  },
  bar: { width: 4, alignSelf: 'stretch', borderRadius: RADIUS.full },
  labels: { flex: 1 },
  captions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  detail: { maxWidth: '34%' },
  stackedDetail: { flex: 1 },
});
