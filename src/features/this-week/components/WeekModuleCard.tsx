import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDistinctCode, type Module } from '@/domain/modules/module';
import type { ModuleClass } from '@/domain/modules/moduleClass';
import { formatNoteContents, formatNotePreview } from '@/domain/notes/formatNoteSummary';
import { isSameNoteKey } from '@/domain/notes/note';
import { findCurrentOrNextClass } from '@/domain/schedule/classSchedule';
import { formatCount, joinDetails } from '@/domain/text/formatText';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import type { TextVariant } from '@/theme/typography';
import { Icon } from '@/ui/Icon';
import { ModuleCard } from '@/ui/ModuleCard';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { useTheme } from '@/ui/ThemeContext';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';
import type { WeekOverview } from '@/use-cases/timetable/loadWeekOverview';

import { CompactModuleCard } from './CompactModuleCard';

/** Returns, for example, "Lecture Thu 14:00": the next of `classes`, or the last if all have ended. */
function useClassCaption(classes: ModuleClass[]): string | null {
  const { formatWeekday, formatTime } = useDateFormatter();
  const moduleClass = findCurrentOrNextClass(classes, useNow()) ?? classes.at(-1);
  if (!moduleClass) return null;
  const { classType, startsAt } = moduleClass;
  return `${classType ?? 'Class'} ${formatWeekday(startsAt)} ${formatTime(startsAt)}`;
}

interface WeekModuleCardProps {
  module: Module;
  overview: WeekOverview;
  titleVariant?: TextVariant;
  isCompact?: boolean;
}

export function WeekModuleCard({
  module,
  overview,
  titleVariant,
  isCompact = false,
}: WeekModuleCardProps): ReactElement {
  const { color } = useTheme().palette.tones[module.color];
  const { navigateTo } = useAppNavigation();
  const { openNote, openNoteKey } = useNoteNavigation();
  const classes = overview.classes.filter(({ moduleId }) => moduleId === module.id);
  // A week with no classes at all may have no timetable.
  const emptyCaption = overview.classes.length > 0 ? 'No classes this week' : 'Nothing written yet';
  const classCaption = useClassCaption(classes) ?? emptyCaption;
  const weekSummary =
    classes.length > 0 ? formatCount(classes.length, 'class', 'classes') : overview.week.label;

  const noteKey = { moduleId: module.id, weekId: overview.week.id };
  const note = overview.notes.find(({ moduleId }) => moduleId === module.id);
  const preview = note ? formatNotePreview(note) : null;
  const caption = note ? formatNoteContents(note) : classCaption;
  const openModule = (): void => navigateTo('Module', { moduleId: module.id });

  return (
    <View style={styles.fill}>
      <Touchable
        accessibilityLabel={joinDetails([
          `${module.title} note`,
          preview ?? 'Start this note',
          caption,
        ])}
        style={styles.fill}
        onPress={() => openNote(noteKey, { shouldFocus: !note })}
        onLongPress={openModule}
      >
        {isCompact ? (
          <CompactModuleCard
            module={module}
            caption={joinDetails([getDistinctCode(module), caption])}
          />
        ) : (
          <ModuleCard
            module={module}
            overline={getDistinctCode(module) ?? weekSummary}
            titleVariant={titleVariant}
            preview={preview}
            caption={caption}
            style={styles.fill}
          />
        )}
      </Touchable>
      {isSameNoteKey(noteKey, openNoteKey) && (
        <View style={[styles.openOutline, { borderColor: color }]} />
      )}
      <Touchable
        accessibilityLabel={`All weeks of ${module.title}`}
        style={[styles.moduleButton, isCompact ? styles.centeredButton : styles.cornerButton]}
        onPress={openModule}
      >
        <Icon icon={ChevronRightIcon} color={module.color} size={16} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  openOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
  moduleButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
  },
  cornerButton: { height: MIN_TOUCH_SIZE, paddingTop: SPACING.md },
  centeredButton: { bottom: 0, justifyContent: 'center' },
});
