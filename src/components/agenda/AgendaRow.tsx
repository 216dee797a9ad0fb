import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { estimateTextWidth } from '@/theme/textWidth';
import { getScaledFont, type ScaledFont } from '@/theme/typography';
import { PreviewText } from '@/ui/PreviewText';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { useDateFormatter } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';

/** Its time and its date, such as "10:00 PM" and "20 May", are the widest. */
const WIDEST_INSTANT = new Date(2025, 4, 20, 22);

/** Every row uses this width, so that their bars align. */
function useLeadingWidth(): number {
  const { formatTime, formatDayMonth } = useDateFormatter();
  const font: ScaledFont = { ...getScaledFont('caption', useTheme()), weight: 700 };
  const texts = [formatTime(WIDEST_INSTANT), formatDayMonth(WIDEST_INSTANT)];
  return Math.max(...texts.map((text) => estimateTextWidth(text, font)));
}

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
  const { palette } = useTheme();
  const { isLargeText, isNarrow } = useWindowLayout();
  const minWidth = useLeadingWidth();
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
    <Touchable style={[styles.row, isNarrow && styles.narrowRow]} {...touchableProps}>
      {!isLargeText && <View style={{ minWidth }}>{leadingContent}</View>}
      <View style={[styles.bar, tone && { backgroundColor: palette.tones[tone].color }]} />
      <View style={styles.labels}>
        <PreviewText text={title} variant="body" lineCount={isLargeText ? 2 : 1} />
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
  narrowRow: { gap: 6 },
  bar: { width: 4, alignSelf: 'stretch', borderRadius: RADIUS.full },
  labels: { flex: 1 },
  captions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  detail: { maxWidth: '34%' },
  stackedDetail: { flex: 1, textAlign: 'right' },
});
