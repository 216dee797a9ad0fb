import { findClassSeries, upsertClassSeries } from '@/database/classSeries';
import type { QueryExecutor } from '@/database/Database';
import { addModuleTerms } from '@/database/moduleTerms';
import { listWeeks } from '@/database/weeks';
import type { CalendarDate } from '@/domain/calendar/calendarDate';
import {
  normalizeLocation,
  validateClassPattern,
  validateClassTimes,
} from '@/domain/schedule/classInput';
import type { ClassSeries, DatedClass } from '@/domain/schedule/classSeries';
import {
  createSeries,
  replaceLaterPattern,
  replacePattern,
  type SeriesInput,
} from '@/domain/schedule/editSeries';
import { UserFacingError } from '@/domain/UserFacingError';
import type { IdGenerator } from '@/services/IdGenerator';

import type { AppContext } from '../AppContext';
import { getOrCreateWeekForDate } from '../terms/ensureWeeks';

/** One class of a series. */
interface OccurrenceKey {
  seriesId: string;
  originalDate: CalendarDate;
}

/** The classes of a series from `fromDate` on, or all of them if it is null. */
export interface SeriesRange {
  seriesId: string;
  fromDate: CalendarDate | null;
}

export async function getActiveSeries(
  executor: QueryExecutor,
  seriesId: string,
): Promise<ClassSeries> {
  const series = await findClassSeries(executor, seriesId);
  if (series) return series;
  throw new UserFacingError(`seriesId ${seriesId} names no active series`, {
    userMessage: 'That class has been deleted.',
  });
}

/** A class is only listed in a week that exists, and in a term that has its module. */
async function ensureDateIsListed(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  moduleId: string,
  date: CalendarDate,
): Promise<void> {
  const { termId } = await getOrCreateWeekForDate(transaction, idGenerator, date);
  if (termId !== null) await addModuleTerms(transaction, [{ moduleId, termId }]);
}

/** Validates and normalizes `input`, and adds its module to the term of its classes. */
async function prepareInput(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  { moduleId, termId, pattern }: SeriesInput,
): Promise<SeriesInput> {
  const termWeeks = (await listWeeks(transaction)).filter((week) => week.termId === termId);
  const userMessage = Object.values(validateClassPattern(pattern, termWeeks)).find(Boolean);
  if (userMessage) throw new UserFacingError('pattern has no valid class', { userMessage });

  const { recurrence } = pattern;
  if (recurrence.kind === 'once')
    await ensureDateIsListed(transaction, idGenerator, moduleId, recurrence.date);
  else await addModuleTerms(transaction, [{ moduleId, termId }]);
  return { moduleId, termId, pattern: normalizeLocation(pattern) };
}

export async function createClassSeries(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  input: SeriesInput,
): Promise<string> {
  const preparedInput = await prepareInput(transaction, idGenerator, input);
  const series = createSeries(idGenerator.createId(), preparedInput);
  await upsertClassSeries(transaction, series);
  return series.id;
}

/** Returns the id of the new series. */
export function addClassSeries(
  { database, services }: AppContext,
  input: SeriesInput,
): Promise<string> {
  return database.runTransaction((transaction) =>
    createClassSeries(transaction, services.idGenerator, input),
  );
}

/** `input.moduleId` applies only when the range covers the whole series. */
export function editClassSeries(
  { database, services }: AppContext,
  { seriesId, fromDate }: SeriesRange,
  input: SeriesInput,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const series = await getActiveSeries(transaction, seriesId);
    const preparedInput = await prepareInput(transaction, services.idGenerator, input);
    const weeks = await listWeeks(transaction);
    const editedSeries =
      fromDate === null
        ? replacePattern(series, preparedInput, weeks)
        : replaceLaterPattern(series, fromDate, preparedInput, weeks);
    await upsertClassSeries(transaction, editedSeries);
  });
}

export function moveClass(
  { database, services }: AppContext,
  { seriesId, originalDate }: OccurrenceKey,
  movedClass: DatedClass,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const userMessage = validateClassTimes(movedClass);
    if (userMessage)
      throw new UserFacingError('endMinute must exceed startMinute', { userMessage });

    const series = await getActiveSeries(transaction, seriesId);
    await ensureDateIsListed(transaction, services.idGenerator, series.moduleId, movedClass.date);
    const movedClasses = { ...series.movedClasses, [originalDate]: normalizeLocation(movedClass) };
    await upsertClassSeries(transaction, { ...series, movedClasses });
  });
}

/** Returns a moved class to the date, times and room of its series. */
export function resetMovedClass(
  { database }: AppContext,
  { seriesId, originalDate }: OccurrenceKey,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const series = await getActiveSeries(transaction, seriesId);
    const entries = Object.entries(series.movedClasses).filter(([date]) => date !== originalDate);
    await upsertClassSeries(transaction, { ...series, movedClasses: Object.fromEntries(entries) });
  });
}

/** A cancelled class stays in the timetable, where it can be reinstated. */
export function setClassCancelled(
  { database }: AppContext,
  { seriesId, originalDate }: OccurrenceKey,
  isCancelled: boolean,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const series = await getActiveSeries(transaction, seriesId);
    const otherDates = series.cancelledDates.filter((date) => date !== originalDate);
    const cancelledDates = isCancelled ? [...otherDates, originalDate] : otherDates;
    await upsertClassSeries(transaction, { ...series, cancelledDates });
  });
}
