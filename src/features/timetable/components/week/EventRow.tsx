import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimetableEvent } from '@/domain/schedule/timetableGrid';
import { joinDetails, preventDetailBreaks } from '@/domain/text/formatText';
import { RADIUS, SPACING } from '@/theme/layout';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { Touchable } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { formatEventTimes, useEventSummarizer } from '../../hooks/useEventSummarizer';

interface EventRowProps {
  event: TimetableEvent;
  isOverlapping: boolean;
  onPress: () => void;
}

export function EventRow({ event, isOverlapping, onPress }: EventRowProps): ReactElement | null {
  const { palette } = useTheme();
  const { isLargeText } = useWindowLayout();
  const summarizeEvent = useEventSummarizer();
  const summary = summarizeEvent(event);
  if (!summary) return null;

  const { module, title, startText, endText, statusLabel, variant } = summary;
  const isCancelled = variant === 'cancelled';
  const detail = joinDetails([summary.description ?? 'Class', summary.location]);
  const timeRange = formatEventTimes(summary);
  const barColor = isCancelled ? palette.controlBorder : palette.tones[module.color].color;
  const tags = (isOverlapping || statusLabel !== null) && (
    <View style={styles.tags}>
      {isOverlapping && <Tag label="Clash" tone="danger" />}
      {statusLabel !== null && (
        <Tag label={statusLabel} tone={isCancelled ? 'slate' : module.color} />
      )}
    </View>
  );
  return (
    <Touchable
      accessibilityLabel={joinDetails([
        title,
        timeRange,
        detail,
        statusLabel,
        isOverlapping && 'Clash',
      ])}
      style={styles.row}
      onPress={onPress}
    >
      {!isLargeText && (
        <View style={styles.times}>
          <Text variant="section">{startText}</Text>
          <Text variant="caption" color="secondaryText">
            {endText}
          </Text>
        </View>
      )}
      <View style={[styles.colorBar, { backgroundColor: barColor }]} />
      <View style={styles.labels}>
        {isLargeText && (
          <Text variant="caption" weight={600} color={module.color}>
            {timeRange}
          </Text>
        )}
        <Text
          weight={600}
          color={isCancelled ? 'secondaryText' : 'text'}
          numberOfLines={2}
          style={isCancelled && styles.cancelledTitle}
        >
          {title}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={3}>
          {preventDetailBreaks(detail)}
        </Text>
        {isLargeText && tags}
      </View>
      {!isLargeText && tags}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  times: { minWidth: 46 },
  colorBar: { width: 4, alignSelf: 'stretch', borderRadius: RADIUS.full },
  labels: { flex: 1 },
  cancelledTitle: { textDecorationLine: 'line-through' },
  tags: { alignItems: 'flex-start', gap: SPACING.xs },
});
