import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ModuleClass } from '@/domain/modules/moduleClass';
import { isClassInProgress } from '@/domain/schedule/classSchedule';
import { joinDetails } from '@/domain/text/formatText';
import { useModules } from '@/features/app-data';
import { useNoteNavigation } from '@/features/note-navigation';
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
  return (
    <Touchable
      accessibilityLabel={joinDetails([
        module.title,
        `${formatTime(startsAt)} to ${formatTime(endsAt)}`,
        detail,
        isInProgress && 'Now',
        isOverlapping && 'Clash',
      ])}
      accessibilityHint="Opens the note"
      style={[styles.row, isLargeText && styles.stackedRow]}
      onPress={() => openNote({ moduleId, weekId }, { shouldFocus: isInProgress })}
    >
      <View style={styles.times}>
        <Text variant="section">{formatTime(startsAt)}</Text>
        <Text variant="caption" color="secondaryText">
          {formatTime(endsAt)}
        </Text>
      </View>
      <View style={[styles.colorBar, { backgroundColor: palette.tones[module.color].color }]} />
      <View style={!isLargeText && styles.labels}>
        <Text weight={600} numberOfLines={2}>
          {module.title}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      {isOverlapping && <Tag label="Clash" tone="danger" />}
      {isInProgress && <Tag label="Now" tone={module.color} />}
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
  stackedRow: { flexDirection: 'column', alignItems: 'flex-start', gap: SPACING.sm },
  times: { minWidth: 46 },
  colorBar: { minWidth: 4, minHeight: 4, alignSelf: 'stretch', borderRadius: RADIUS.full },
  labels: { flex: 1 },
});
