import { isSameDay } from 'date-fns/isSameDay';
import ClockIcon from 'lucide-react-native/icons/clock';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import type { Week } from '@/domain/calendar/week';
import { getClassDivider } from '@/domain/module-notes/classDivider';
import { getDistinctCode, type Module } from '@/domain/modules/module';
import { getClassStatusLabel, RECURRENCE_LABELS } from '@/domain/schedule/classLabels';
import { hasOverlap } from '@/domain/schedule/classSchedule';
import {
  findOccurrenceSegment,
  isCancelled,
  listWeekDates,
  type SeriesSegment,
  type TimetableClass,
} from '@/domain/schedule/classSeries';
import { formatList, joinDetails, preventDetailBreaks } from '@/domain/text/formatText';
import { useModules } from '@/hooks/CoreDataProvider';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { RADIUS, SPACING } from '@/theme/layout';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { useWindowLayout } from '@/ui/useWindowLayout';
import type { WeekOverview } from '@/use-cases/timetable/loadWeekOverview';

import { SeriesActions } from './SeriesActions';

function ClassHeading({
  timetableClass,
  module,
}: {
  timetableClass: TimetableClass;
  module: Module;
}): ReactElement {
  const { tint } = useTheme().palette.tones[module.color];
  const title = timetableClass.title ?? module.title;
  const moduleNames = [getDistinctCode(module), module.title];
  const overline = joinDetails(moduleNames.filter((name) => name && !title.includes(name)));
  return (
    <View style={[styles.heading, { backgroundColor: tint }]}>
      {overline !== '' && (
        <Text variant="tag" color={module.color}>
          {overline}
        </Text>
      )}
      <Text variant="headline">{title}</Text>
    </View>
  );
}

function RecurrenceRow({ segment, week }: { segment: SeriesSegment; week: Week }): ReactElement {
  const { formatWeekday } = useDateFormatter();
  const { recurrence, weekdays } = segment;
  const days = listWeekDates(week)
    .map(parseCalendarDate)
    .filter((day) => weekdays.includes(day.getDay()));
  const weeksText =
    recurrence.kind === 'selectedWeeks'
      ? `Weeks ${[...recurrence.weekNumbers].sort((first, second) => first - second).join(', ')}`
      : RECURRENCE_LABELS[recurrence.kind];
  return (
    <ListRow
      icon={RepeatIcon}
      iconVariant="plain"
      title={weeksText}
      subtitle={days.map(formatWeekday).join(', ')}
    />
  );
}

interface ClassDetailsSheetProps {
  overview: WeekOverview;
  classId: string;
  onClose: () => void;
}

export function ClassDetailsSheet({
  overview,
  classId,
  onClose,
}: ClassDetailsSheetProps): ReactElement | null {
  const { week, classes, cancelledClasses, notes } = overview;
  const formatter = useDateFormatter();
  const { formatDate, formatLongDate, formatTime } = formatter;
  const { isLargeText } = useWindowLayout();
  const { openNote } = useNoteNavigation();
  const now = useNow();
  const modules = useModules();
  const timetableClass = [...classes, ...cancelledClasses].find(({ id }) => id === classId);
  const module = modules.find(({ id }) => id === timetableClass?.moduleId);
  if (!timetableClass || !module) return null;

  const { moduleId, classType, location, startsAt, endsAt, occurrence } = timetableClass;
  const hasNote = notes.some((note) => note.moduleId === moduleId);
  const classDivider = getClassDivider(timetableClass, classes, formatter);
  const statusLabel = getClassStatusLabel(timetableClass, now);
  // Large text leaves no room for a long date, or for a tag beside it.
  const dateDetails = isLargeText
    ? [statusLabel, formatDate(startsAt), week.label]
    : [formatLongDate(startsAt), week.label];
  const segment = occurrence && findOccurrenceSegment(occurrence);
  const overlappingTitles = modules
    .filter(({ id }) =>
      hasOverlap(
        timetableClass,
        classes.filter((other) => other.moduleId === id),
      ),
    )
    .map(({ title }) => title);

  function openClassNote(): void {
    onClose();
    const shouldFocus = !hasNote || isSameDay(startsAt, now);
    openNote({ moduleId, weekId: week.id }, { shouldFocus, classDivider });
  }

  return (
    <Sheet
      title={classType ?? 'Class'}
      primaryAction={{ label: hasNote ? 'Open note' : 'Start this note', onPress: openClassNote }}
      onClose={onClose}
    >
      <ClassHeading timetableClass={timetableClass} module={module} />
      <ListGroup>
        <ListRow
          icon={ClockIcon}
          iconVariant="plain"
          title={[startsAt, endsAt].map(formatTime).map(preventDetailBreaks).join(' – ')}
          subtitle={preventDetailBreaks(joinDetails(dateDetails))}
          accessory={
            statusLabel !== null &&
            !isLargeText && (
              <Tag
                label={statusLabel}
                tone={isCancelled(timetableClass) ? 'danger' : module.color}
              />
            )
          }
        />
        {location !== null && <ListRow icon={MapPinIcon} iconVariant="plain" title={location} />}
        {segment && segment.recurrence.kind !== 'once' && (
          <RecurrenceRow segment={segment} week={week} />
        )}
        {overlappingTitles.length > 0 && !isCancelled(timetableClass) && (
          <ListRow
            icon={TriangleAlertIcon}
            iconVariant="plain"
            title={`Clashes with ${formatList(overlappingTitles)}`}
          />
        )}
      </ListGroup>
      {occurrence && (
        <SeriesActions
          timetableClass={timetableClass}
          occurrence={occurrence}
          onChanged={onClose}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, padding: SPACING.lg, borderRadius: RADIUS.card },
});
