import type { ReactElement } from 'react';
import { type Insets, StyleSheet, View, type ViewStyle } from 'react-native';

import { joinDetails } from '@/domain/text/formatText';
import type { Palette } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import type { ColorName } from '@/ui/resolveColor';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { useDateFormatter } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';

import { type BlockContent, getBlockTextLayout, splitBlockLines } from './blockText';
import type { BlockFrame } from './gridMetrics';
import { type EventSummary, formatEventTimes } from '../../hooks/useEventSummarizer';

function getBlockAppearance(
  { variant, module }: EventSummary,
  palette: Palette,
): { style: ViewStyle; textColor: ColorName } {
  const { color, tint } = palette.tones[module.color];
  switch (variant) {
    case 'regular':
      return { style: { backgroundColor: tint }, textColor: module.color };
    case 'inProgress':
      return { style: { backgroundColor: color }, textColor: 'onAccent' };
    case 'exam':
      return {
        style: { backgroundColor: tint, borderWidth: 1.5, borderColor: color },
        textColor: module.color,
      };
    case 'cancelled':
      return {
        style: {
          backgroundColor: palette.surface,
          borderWidth: 1,
          borderStyle: 'dashed',
          borderColor: palette.controlBorder,
        },
        textColor: 'secondaryText',
      };
  }
}

interface EventBlockProps {
  summary: EventSummary;
  content: BlockContent;
  frame: BlockFrame;
  hitSlop: Insets | undefined;
  onPress: () => void;
}

export function EventBlock({
  summary,
  content,
  frame,
  hitSlop,
  onPress,
}: EventBlockProps): ReactElement {
  const { palette } = useTheme();
  const { formatLongWeekday } = useDateFormatter();

  const { title, description, location, statusLabel, variant } = summary;
  const { width, height } = frame;
  const layout = getBlockTextLayout(frame, content);
  const { titleLines, detailLines } = splitBlockLines(content.title, content.details, layout);
  const { style, textColor } = getBlockAppearance(summary, palette);
  const rotatedFrame = {
    top: (height - width) / 2,
    left: (width - height) / 2,
    width: height,
    height: width,
    transform: [{ rotate: '90deg' }],
  };
  const timeText = `${formatLongWeekday(summary.startsAt)} ${formatEventTimes(summary)}`;

  return (
    <Touchable
      accessibilityLabel={joinDetails([title, timeText, description, location, statusLabel])}
      hitSlop={hitSlop}
      style={[styles.block, frame, hitSlop && styles.shortBlock]}
      onPress={onPress}
    >
      <View style={[styles.background, style]} />
      <View style={[{ paddingLeft: content.indent }, layout.isRotated && rotatedFrame]}>
        {[...titleLines, ...detailLines].map((line, index) => (
          <Text
            key={index}
            variant={content.textVariant}
            weight={index < titleLines.length ? 700 : 400}
            color={textColor}
            numberOfLines={1}
            style={[
              index === 0 && { marginTop: layout.inset },
              index < titleLines.length && variant === 'cancelled' && styles.cancelledTitle,
            ]}
          >
            {line}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute' },
  // Above its neighbours, so that it receives the taps in its `hitSlop`.
  shortBlock: { zIndex: 1 },
  background: { position: 'absolute', inset: 0, borderRadius: RADIUS.tile },
  cancelledTitle: { textDecorationLine: 'line-through' },
});
