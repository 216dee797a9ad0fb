import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { getModuleShortName } from '@/domain/modules/module';
import type { TimetableEvent } from '@/domain/schedule/timetableGrid';
import { joinDetails } from '@/domain/text/formatText';
import type { Palette } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import { TEXT_VARIANTS } from '@/theme/typography';
import type { ColorName } from '@/ui/resolveColor';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { useDateFormatter } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';

import { BLOCK_PADDING, getBlockTextLayout, splitBlockLines } from './blockText';
import { type EventSummary, formatEventTimes, useEventSummary } from '../../hooks/useEventSummary';

/** A block of this width shows its module's title in larger text, instead of the code. */
const MIN_WIDE_BLOCK_WIDTH = 112;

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
  event: TimetableEvent;
  frame: { top: number; left: number; width: number; height: number };
  onPress: () => void;
}

export function EventBlock({ event, frame, onPress }: EventBlockProps): ReactElement | null {
  const { palette, fontScale } = useTheme();
  const { formatLongWeekday } = useDateFormatter();
  const summary = useEventSummary(event);
  if (!summary) return null;

  const { module, title, description, location, statusLabel, variant } = summary;
  const { width, height } = frame;
  const isWide = width >= MIN_WIDE_BLOCK_WIDTH * fontScale;
  const textVariant = isWide ? 'tag' : 'tabLabel';
  const { fontSize, lineHeight, maxScale } = TEXT_VARIANTS[textVariant];
  const scale = Math.min(fontScale, maxScale);
  const layout = getBlockTextLayout(frame, {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
  });
  // The fill and the line across the grid already mark the class in progress.
  const details = [variant === 'inProgress' ? null : statusLabel, description, location];
  const { titleLines, detailLines } = splitBlockLines(
    isWide ? module.title : getModuleShortName(module),
    details.filter((detail) => detail !== null),
    layout,
  );
  const { style, textColor } = getBlockAppearance(summary, palette);
  const rotatedFrame = {
    top: (height - width) / 2,
    left: (width - height) / 2,
    width: height,
    height: width,
    transform: [{ rotate: '90deg' }],
  };
  const timeText = `${formatLongWeekday(event.item.startsAt)} ${formatEventTimes(summary)}`;

  return (
    <Touchable
      accessibilityLabel={joinDetails([title, timeText, description, location, statusLabel])}
      style={[styles.block, frame]}
      onPress={onPress}
    >
      <View style={[styles.background, style]} />
      <View style={[styles.content, layout.isRotated && rotatedFrame]}>
        {[...titleLines, ...detailLines].map((line, index) => (
          <Text
            key={index}
            variant={textVariant}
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
  background: { position: 'absolute', inset: 0, borderRadius: RADIUS.tile },
  content: { paddingLeft: BLOCK_PADDING, paddingRight: 1 },
  cancelledTitle: { textDecorationLine: 'line-through' },
});
