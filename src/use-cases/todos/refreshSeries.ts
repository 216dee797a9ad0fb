import { addDays } from 'date-fns/addDays';

import { CLASS_TABLES, listClassesBetween } from '@/database/classes';
import type { QueryExecutor } from '@/database/Database';
import { insertTodo, updateTodo } from '@/database/todos';
import {
  cancelOccurrences,
  listOccurrences,
  listRepeatingSeries,
  type TodoSeries,
  upsertOccurrence,
} from '@/database/todoSeries';
import { listWeeks } from '@/database/weeks';
import {
  addCalendarDays,
  type CalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from '@/domain/calendar/calendarDate';
import { matchOccurrences } from '@/domain/todos/matchOccurrences';
import { listSeriesDeadlines, type SeriesCalendar } from '@/domain/todos/seriesSchedule';

import type { AppContext } from '../AppContext';

/** A series ends with its term, which lasts a year at most. */
const MAX_SERIES_DAY_COUNT = 371;

export async function loadSeriesCalendar(
  executor: QueryExecutor,
  startDate: CalendarDate,
): Promise<SeriesCalendar> {
  const start = parseCalendarDate(startDate);
  return {
    weeks: await listWeeks(executor),
    classes: await listClassesBetween(executor, start, addDays(start, MAX_SERIES_DAY_COUNT)),
  };
}

/** Adds, moves and cancels the occurrences from `firstDate` on, so that they follow the rule. */
export async function refreshSeries(
  transaction: QueryExecutor,
  { clock, idGenerator }: AppContext['services'],
  series: TodoSeries,
  firstDate = series.startDate,
): Promise<void> {
  const { id: seriesId, title, type, details, moduleId, examId, repeatRule } = series;
  const now = clock.getCurrentTime();
  const occurrences = await listOccurrences(transaction, seriesId);
  const endDate = occurrences.find(({ endsSeries }) => endsSeries)?.scheduled.dueDate;
  const { addedDeadlines, updates, cancelledIds } = matchOccurrences(
    occurrences.filter(({ scheduled }) => scheduled.dueDate >= firstDate),
    listSeriesDeadlines(series, await loadSeriesCalendar(transaction, series.startDate)),
    { repeatRule, now },
  );

  await cancelOccurrences(transaction, cancelledIds);
  for (const { occurrence, deadline } of updates) {
    await upsertOccurrence(transaction, { todoId: occurrence.todoId, seriesId }, deadline);
    if (!occurrence.isRescheduled) await updateTodo(transaction, occurrence.todoId, deadline);
  }
  for (const deadline of addedDeadlines.filter(({ dueDate }) => !endDate || dueDate < endDate)) {
    const id = idGenerator.createId();
    await insertTodo(transaction, {
      id,
      title,
      type,
      details,
      moduleId,
      examId,
      ...deadline,
      createdAt: now,
    });
    await upsertOccurrence(transaction, { todoId: id, seriesId }, deadline);
  }
}

export function refreshAllSeries({ database, services }: AppContext): Promise<void> {
  const today = toCalendarDate(services.clock.getCurrentTime());
  const earliestStartDate = addCalendarDays(today, -MAX_SERIES_DAY_COUNT);
  return database.runTransaction(async (transaction) => {
    for (const series of await listRepeatingSeries(transaction, earliestStartDate)) {
      await refreshSeries(transaction, services, series);
    }
  });
}

/** Refreshes now and after each change to classes or weeks. Returns a function that stops it. */
export function startSeriesRefresh(context: AppContext): () => void {
  function runRefresh(): void {
    refreshAllSeries(context).catch(context.services.diagnostics.reportError);
  }
  runRefresh();
  return context.database.subscribeToTables(CLASS_TABLES, runRefresh);
}
