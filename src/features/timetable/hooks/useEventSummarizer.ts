import { formatExamTitle, getExamEnd } from '@/domain/exams/exam';
import type { Module } from '@/domain/modules/module';
import { getClassStatusLabel, getClassTopic } from '@/domain/schedule/classLabels';
import { isClassInProgress } from '@/domain/schedule/classSchedule';
import { isCancelled } from '@/domain/schedule/classSeries';
import type { TimetableEvent } from '@/domain/schedule/timetableGrid';
import { useModules } from '@/hooks/CoreDataProvider';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';

/** What the grid and the list show about a class or an exam. */
export interface EventSummary {
  module: Module;
  title: string;
  /** The class's topic or type, or "Exam". */
  description: string | null;
  location: string | null;
  startsAt: Date;
  startText: string;
  /** Null for an exam whose end is unknown. */
  endText: string | null;
  statusLabel: string | null;
  variant: 'regular' | 'inProgress' | 'cancelled' | 'exam';
}

export function formatEventTimes({ startText, endText }: EventSummary): string {
  return endText === null ? startText : `${startText} to ${endText}`;
}

/** The function returns `undefined` between a module's deletion and the next read of the week. */
export function useEventSummarizer(): (event: TimetableEvent) => EventSummary | undefined {
  const modules = useModules();
  const now = useNow();
  const { formatTime } = useDateFormatter();

  return function summarizeEvent({ kind, item }) {
    if (kind === 'exam') {
      return {
        module: item.module,
        title: formatExamTitle(item),
        description: 'Exam',
        location: item.location,
        startsAt: item.startsAt,
        startText: item.isAllDay ? 'TBC' : formatTime(item.startsAt),
        endText: item.durationMinutes && !item.isAllDay ? formatTime(getExamEnd(item)) : null,
        statusLabel: null,
        variant: 'exam',
      };
    }
    const module = modules.find(({ id }) => id === item.moduleId);
    const activeVariant = isClassInProgress(item, now) ? 'inProgress' : 'regular';
    return (
      module && {
        module,
        title: module.title,
        description: getClassTopic(item, module) ?? item.classType,
        location: item.location,
        startsAt: item.startsAt,
        startText: formatTime(item.startsAt),
        endText: formatTime(item.endsAt),
        statusLabel: getClassStatusLabel(item, now),
        variant: isCancelled(item) ? 'cancelled' : activeVariant,
      }
    );
  };
}
