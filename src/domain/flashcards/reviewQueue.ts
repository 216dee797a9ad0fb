import { merge, min, sort } from 'd3-array';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import {
  addExamDeadlines,
  getEffectiveDueDate,
  type NoteFlashcards,
  type PlannedFlashcard,
} from './examDeadlines';
import { type ExamRange, filterByRanges, type NoteRange } from './flashcard';
import { type FlashcardSchedule, REPEAT_DELAY_MINUTES } from './schedule';
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
} from '../calendar/calendarDate';
import { groupByKey } from '../collections';
import type { Computation } from '../computation';

const DAILY_NEW_COUNT = 20;
const DAILY_OVERDUE_COUNT = 30;
const OPTIONAL_BATCH_SIZE = 20;
/** The share of the days before an exam on which the student is assumed to review. */
const ASSUMED_ATTENDANCE = 0.5;

export interface ReviewQueue {
  /** What is left today, in the order of asking. */
  flashcards: PlannedFlashcard[];
  finishedCount: number;
  /** The ids of the flashcards to add if the student wants more. */
  optionalIds: string[];
  /** The first later day that has something to review. */
  nextReviewDate: CalendarDate | null;
}

interface ReviewQueueInput {
  /** In teaching order. Those outside `ranges` are not asked, but share their exam's final reviews. */
  notes: readonly NoteFlashcards[];
  /** Sorted by date. */
  exams: readonly ExamRange[];
  ranges: readonly NoteRange[];
  /** Earlier `optionalIds` that the student took. */
  addedIds: readonly string[];
}

interface QueueEntry {
  flashcard: PlannedFlashcard;
  isAnsweredToday: boolean;
  /** As it was at the start of today, so that answers do not change today's plan. Null if new. */
  dueDate: CalendarDate | null;
}

function createEntry(
  flashcard: PlannedFlashcard,
  today: CalendarDate,
  tomorrow: CalendarDate,
): QueueEntry {
  const { schedule, deadline } = flashcard;
  const isAnsweredToday = schedule?.reviewDate === today;
  const reviewDate = isAnsweredToday ? schedule.previousReviewDate : schedule?.reviewDate;
  const dueDate = isAnsweredToday ? schedule.previousDueDate : schedule?.dueDate;
  // An answer dated after tomorrow was given with a wrong clock, so its due date means nothing.
  const isScheduled = reviewDate && dueDate && reviewDate <= tomorrow;
  return {
    flashcard,
    isAnsweredToday,
    dueDate: isScheduled ? getEffectiveDueDate({ reviewDate, dueDate }, deadline) : null,
  };
}

/** Selects what each exam needs today from `backlog`, then more up to `dailyCount`. */
function selectDailyShare(
  backlog: readonly QueueEntry[],
  dailyCount: number,
  today: CalendarDate,
): QueueEntry[] {
  // Today's answers count towards the share, wherever they are in `backlog`.
  const entries = [
    ...backlog.filter((entry) => entry.isAnsweredToday),
    ...backlog.filter((entry) => !entry.isAnsweredToday),
  ];
  const selectedEntries = new Set<QueueEntry>();
  for (const [examDate, examEntries] of groupByKey(
    entries,
    ({ flashcard }) => flashcard.deadline?.examDate,
  )) {
    if (!examDate) continue;
    const dayCount = Math.max(
      1,
      Math.floor(countDaysBetween(today, examDate) * ASSUMED_ATTENDANCE),
    );
    const requiredCount = Math.ceil(examEntries.length / dayCount);
    for (const entry of examEntries.slice(0, requiredCount)) selectedEntries.add(entry);
  }
  for (const entry of entries) {
    if (selectedEntries.size >= dailyCount) break;
    selectedEntries.add(entry);
  }
  return backlog.filter((entry) => selectedEntries.has(entry));
}

/** Returns the flashcards to ask again today, earliest answer first. */
function listRepeats(
  flashcards: readonly PlannedFlashcard[],
  today: CalendarDate,
): PlannedFlashcard[] {
  return sort(
    flashcards.filter(
      ({ schedule }) => schedule?.reviewDate === today && schedule.dueDate === today,
    ),
    ({ schedule }) => schedule?.reviewedAt,
  );
}

function isRepeatReady({ schedule }: PlannedFlashcard, now: Date): boolean {
  return differenceInMinutes(now, schedule?.reviewedAt ?? now) >= REPEAT_DELAY_MINUTES.again;
}

/** A repeat goes first once its delay has passed, and last until then. */
function insertRepeats(
  unanswered: Iterable<PlannedFlashcard>,
  repeats: readonly PlannedFlashcard[],
  now: Date,
): PlannedFlashcard[] {
  return [
    ...repeats.filter((flashcard) => isRepeatReady(flashcard, now)),
    ...unanswered,
    ...repeats.filter((flashcard) => !isRepeatReady(flashcard, now)),
  ];
}

function findNextReviewDate(
  flashcards: readonly PlannedFlashcard[],
  tomorrow: CalendarDate,
): CalendarDate | null {
  const dueDate = min(flashcards, ({ schedule, deadline }) =>
    schedule ? getEffectiveDueDate(schedule, deadline) : tomorrow,
  );
  if (!dueDate) return null;
  return dueDate > tomorrow ? dueDate : tomorrow;
}

function listUnanswered(entries: readonly QueueEntry[]): PlannedFlashcard[] {
  return entries.filter((entry) => !entry.isAnsweredToday).map((entry) => entry.flashcard);
}

/** A stable bucket sort: there are far fewer dates than entries. */
function sortByDueDate(entries: readonly QueueEntry[]): QueueEntry[] {
  const groups = groupByKey(entries, ({ dueDate }) => dueDate).values();
  return merge(sort(groups, ([{ dueDate }]) => dueDate));
}

export function* buildReviewQueue(
  { notes, exams, ranges, addedIds }: ReviewQueueInput,
  now: Date,
): Computation<ReviewQueue> {
  const plannedNotes = filterByRanges(yield* addExamDeadlines(notes, exams), ranges);
  const flashcards = merge<PlannedFlashcard>(plannedNotes.map((note) => note.flashcards));
  const today = toCalendarDate(now);
  const tomorrow = addCalendarDays(today, 1);
  const entries = flashcards.map((flashcard) => createEntry(flashcard, today, tomorrow));
  yield;
  const newEntries = entries.filter(({ dueDate }) => dueDate === null);
  const scheduledEntries = sortByDueDate(entries.filter(({ dueDate }) => dueDate !== null));
  const overdueEntries = scheduledEntries.filter(({ dueDate }) => dueDate && dueDate < today);
  const laterEntries = scheduledEntries.filter(({ dueDate }) => dueDate && dueDate > today);
  const isCatchingUp = overdueEntries.length > DAILY_OVERDUE_COUNT;
  yield;
  const addedIdSet = new Set(addedIds);
  const unanswered = new Set(
    listUnanswered([
      ...scheduledEntries.filter(({ dueDate }) => dueDate === today),
      ...selectDailyShare(overdueEntries, DAILY_OVERDUE_COUNT, today),
      ...selectDailyShare(newEntries, isCatchingUp ? 0 : DAILY_NEW_COUNT, today),
      ...entries.filter(({ flashcard }) => addedIdSet.has(flashcard.id)),
    ]),
  );
  yield;
  const repeats = listRepeats(flashcards, today);

  return {
    flashcards: insertRepeats(unanswered, repeats, now),
    finishedCount: entries.filter((entry) => entry.isAnsweredToday).length - repeats.length,
    optionalIds: listUnanswered([...overdueEntries, ...newEntries, ...laterEntries])
      .filter((flashcard) => !unanswered.has(flashcard))
      .slice(0, OPTIONAL_BATCH_SIZE)
      .map(({ id }) => id),
    nextReviewDate: findNextReviewDate(flashcards, tomorrow),
  };
}

/** Applies the answers that `queue` does not contain yet, without reading any other flashcard. */
export function advanceReviewQueue(
  queue: ReviewQueue,
  schedulesById: ReadonlyMap<string, FlashcardSchedule>,
  now: Date,
): ReviewQueue {
  const today = toCalendarDate(now);
  const answered: PlannedFlashcard[] = [];
  const unanswered: PlannedFlashcard[] = [];
  for (const flashcard of queue.flashcards) {
    const schedule = schedulesById.get(flashcard.id);
    const isNewer = schedule && schedule.answerCount > (flashcard.schedule?.answerCount ?? 0);
    if (isNewer) answered.push({ ...flashcard, schedule });
    else if (flashcard.schedule?.reviewDate === today) answered.push(flashcard);
    else unanswered.push(flashcard);
  }
  const repeats = listRepeats(answered, today);
  return {
    ...queue,
    flashcards: insertRepeats(unanswered, repeats, now),
    finishedCount: queue.finishedCount + answered.length - repeats.length,
  };
}
