import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ModuleClass } from '@/domain/modules/moduleClass';
import { isClassInProgress } from '@/domain/schedule/classSchedule';
import { joinDetails } from '@/domain/text/formatText';
import { useModules } from '@/hooks/CoreDataProvider';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { RADIUS, SPACING } from '@/theme/layout';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';

interface ClassRowProps {
  moduleClass: ModuleClass;
  weekId: string;
  isOverlapping: boolean;
}

export function ClassRow({
  moduleClass,
  weekId,
  isOverlapping,
}: ClassRowProps): ReactElement | null {
  const { moduleId, startsAt, endsAt, classType, location } = moduleClass;
  const { palette } = useTheme();
  const { isLargeText } = useWindowLayout();
  const { formatTime } = useDateFormatter();
  const { openNote } = useNoteNavigation();
  const isInProgress = isClassInProgress(moduleClass, useNow());
  const module = useModules().find(({ id }) => id === moduleId);
  if (!module) return null;

  const detail = joinDetails([classType ?? 'Class', location]);
  const timeRange = `${formatTime(startsAt)} to ${formatTime(endsAt)}`;
  const tags = (isOverlapping || isInProgress) && (
    <View style={styles.tags}>
      {isOverlapping && <Tag label="Clash" tone="danger" />}
      {isInProgress && <Tag label="Now" tone={module.color} />}
    </View>
  );
  return (
    <Touchable
      accessibilityLabel={joinDetails([
        module.title,
        timeRange,
        detail,
        isInProgress && 'Now',
        isOverlapping && 'Clash',
      ])}
      accessibilityHint="Opens the note"
      style={styles.row}
      onPress={() => openNote({ moduleId, weekId }, { shouldFocus: isInProgress })}
    >
      {!isLargeText && (
        <View style={styles.times}>
          <Text variant="section">{formatTime(startsAt)}</Text>
          <Text variant="caption" color="secondaryText">
            {formatTime(endsAt)}
          </Text>
        </View>
      )}
      <View style={[styles.colorBar, { backgroundColor: palette.tones[module.color].color }]} />
      <View style={styles.labels}>
        {isLargeText && (
          <Text variant="caption" weight={600} color={module.color}>
            {timeRange}
          </Text>
        )}
        <Text weight={600} numberOfLines={2}>
          {module.title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {detail}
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
  tags: { alignItems: 'flex-start', gap: SPACING.xs },
});
