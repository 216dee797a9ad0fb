import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import { findWeekContaining, formatWeekTitle, type Week } from '@/domain/calendar/week';
import type { Module } from '@/domain/modules/module';
import { formatNoteContents, formatNotePreview } from '@/domain/notes/formatNoteSummary';
import { isSameNoteKey } from '@/domain/notes/note';
import type { TermSection } from '@/domain/schedule/termSections';
import { joinDetails } from '@/domain/text/formatText';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { ListGroup } from '@/ui/ListGroup';
import { PreviewText } from '@/ui/PreviewText';
import { Section } from '@/ui/Section';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';
import { useSelectedRowStyle } from '@/ui/useSelectedRowStyle';
import { classTopicsQuery, type OutlinedNote } from '@/use-cases/modules/moduleOutline';

interface WeekRowProps {
  module: Module;
  week: Week;
  isCurrent: boolean;
  note: OutlinedNote | undefined;
  classTopic: string | null | undefined;
}

function WeekRow({ module, week, isCurrent, note, classTopic }: WeekRowProps): ReactElement {
  const { formatDayMonth } = useDateFormatter();
  const { openNote, openNoteKey } = useNoteNavigation();
  const noteKey = { moduleId: module.id, weekId: week.id };
  const isOpen = isSameNoteKey(noteKey, openNoteKey);
  const selectedStyle = useSelectedRowStyle(isOpen);
  const title = note?.title ?? classTopic;
  const preview = note ? formatNotePreview(note) : 'Start this note';
  const previewColor = title ? 'secondaryText' : 'text';

  return (
    <Touchable
      accessibilityLabel={joinDetails([
        formatWeekTitle(week),
        isCurrent && 'This week',
        title,
        preview,
      ])}
      aria-selected={isOpen}
      style={[styles.row, selectedStyle]}
      onPress={() => openNote(noteKey, { shouldFocus: !note })}
    >
      <View style={styles.rowHeader}>
        <View style={styles.weekLabel}>
          <Text variant="detail" weight={600} color={module.color}>
            {week.label}
          </Text>
          {isCurrent && <Tag label="This week" tone={module.color} />}
        </View>
        <Text variant="caption" color="secondaryText">
          {joinDetails([
            formatDayMonth(parseCalendarDate(week.startDate)),
            note && formatNoteContents(note),
          ])}
        </Text>
      </View>
      {Boolean(title) && (
        <Text variant="headline" numberOfLines={2}>
          {title}
        </Text>
      )}
      {(note ?? isCurrent) && (
        <PreviewText
          text={preview}
          variant="section"
          color={note ? previewColor : module.color}
          lineCount={2}
        />
      )}
    </Touchable>
  );
}

interface ModuleWeekListProps {
  module: Module;
  section: TermSection;
  notes: OutlinedNote[];
}

/** The module's weeks in one term, each titled by its note or else by its classes. */
export function ModuleWeekList({
  module,
  section: { termName, weeks },
  notes,
}: ModuleWeekListProps): ReactElement {
  const currentWeek = findWeekContaining(weeks, useToday());
  const classTopics = useDatabaseQuery(classTopicsQuery, { module, weeks });

  return (
    <Section title={termName}>
      <ListGroup>
        {weeks.map((week) => (
          <WeekRow
            key={week.id}
            module={module}
            week={week}
            isCurrent={week === currentWeek}
            note={notes.find(({ weekId }) => weekId === week.id)}
            classTopic={classTopics?.[week.id]}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  rowHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  weekLabel: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
