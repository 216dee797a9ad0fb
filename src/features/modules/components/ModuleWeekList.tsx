import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import { formatWeekTitle, type Week } from '@/domain/calendar/week';
import type { Module } from '@/domain/modules/module';
import { formatNoteContents, formatNotePreview } from '@/domain/notes/formatNoteSummary';
import type { NoteSummary } from '@/domain/notes/note';
import { splitIntoTermSections } from '@/domain/schedule/termSections';
import { joinDetails } from '@/domain/text/formatText';
import { useCurrentWeek, useModuleTerms, useWeeks } from '@/hooks/CoreDataProvider';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { SPACING } from '@/theme/layout';
import { ListGroup } from '@/ui/ListGroup';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useDateFormatter } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';

interface WeekRowProps {
  module: Module;
  week: Week;
  note: NoteSummary | undefined;
}

function WeekRow({ module, week, note }: WeekRowProps): ReactElement {
  const { formatDayMonth } = useDateFormatter();
  const { openNote } = useNoteNavigation();
  const preview = note ? formatNotePreview(note) : 'Start this note';

  return (
    <Touchable
      accessibilityLabel={joinDetails([formatWeekTitle(week), preview])}
      style={styles.row}
      onPress={() => openNote({ moduleId: module.id, weekId: week.id }, { shouldFocus: !note })}
    >
      <View style={styles.rowHeader}>
        <Text variant="section" color={module.color}>
          {week.label}
        </Text>
        <Text variant="caption" color="secondaryText">
          {joinDetails([
            formatDayMonth(parseCalendarDate(week.startDate)),
            note && formatNoteContents(note),
          ])}
        </Text>
      </View>
      <Text
        variant="section"
        weight={400}
        color={note ? 'text' : 'secondaryText'}
        numberOfLines={2}
      >
        {preview}
      </Text>
    </Touchable>
  );
}

/** Lists, by term, the module's notes, and the current week while the module is taught. */
export function ModuleWeekList({
  module,
  notes,
}: {
  module: Module;
  notes: NoteSummary[];
}): ReactElement[] {
  const currentWeek = useCurrentWeek();
  const moduleTerms = useModuleTerms().filter(({ moduleId }) => moduleId === module.id);
  const notesByWeekId = new Map(notes.map((note) => [note.weekId, note]));

  function isWeekListed({ id }: Week, termId: string): boolean {
    const isTaught = moduleTerms.some((pair) => pair.termId === termId);
    return notesByWeekId.has(id) || (isTaught && id === currentWeek?.id);
  }

  return splitIntoTermSections(useWeeks())
    .map((section) => ({
      ...section,
      weeks: section.weeks.filter((week) => isWeekListed(week, section.termId)),
    }))
    .filter(({ weeks }) => weeks.length > 0)
    .map(({ termId, termName, weeks }) => (
      <Section key={termId} title={termName}>
        <ListGroup>
          {weeks.map((week) => (
            <WeekRow key={week.id} module={module} week={week} note={notesByWeekId.get(week.id)} />
          ))}
        </ListGroup>
      </Section>
    ));
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  rowHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
