import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { dateChrono, defineScheduler, Rating, State } from 'ts-fsrs';
import {
  schedulerDesiredRetentionMiddleware,
  schedulerLearningStepsMiddleware,
  schedulerMonotonicIntervalMiddleware,
} from 'ts-fsrs/middlewares';
import { FSRS6_DEFAULT_WEIGHTS, FSRS6Model } from 'ts-fsrs/models/fsrs-6';

import {
  type FlashcardSchedule,
  LEARNING_PHASES,
  type RecallRating,
  REPEAT_DELAY_MINUTES,
  type ReviewLogEntry,
} from './schedule';
import type { CalendarDate } from '../calendar/calendarDate';

const DESIRED_RETENTION = 0.9;
/** Below `DESIRED_RETENTION`, so that a flashcard is still known on the day that it falls due. */
const MIN_KNOWN_RETRIEVABILITY = 0.85;
const MAX_INTERVAL_DAYS = 365;

const FSRS_RATINGS = {
  again: Rating.Again,
  hard: Rating.Hard,
  good: Rating.Good,
  easy: Rating.Easy,
} as const;
const FSRS_STATES = {
  learning: State.Learning,
  review: State.Review,
  relearning: State.Relearning,
} as const;

// `DefaultScheduler` is asynchronous. There is no fuzz, so that a replay gives the same schedule.
const scheduler = defineScheduler({ model: FSRS6Model, chrono: dateChrono })
  .use(
    schedulerDesiredRetentionMiddleware,
    schedulerLearningStepsMiddleware,
    schedulerMonotonicIntervalMiddleware,
  )
  .create({
    config: {
      weights: FSRS6_DEFAULT_WEIGHTS,
      enableShortTerm: true,
      numRelearningSteps: 1,
      desiredRetention: DESIRED_RETENTION,
      maximumInterval: MAX_INTERVAL_DAYS,
      learningSteps: [`${REPEAT_DELAY_MINUTES.again}m`],
      relearningSteps: [`${REPEAT_DELAY_MINUTES.again}m`],
    },
  });

/** FSRS rounds an interval to whole days, so the stability is large. */
const SAMPLE_MEMORY_STATE = { stability: 36_500, difficulty: 5 };

/** A flashcard stays known for this many days after an answer, for each day of its stability. */
export const KNOWN_DAYS_PER_STABILITY =
  scheduler.model.nextInterval(SAMPLE_MEMORY_STATE, MIN_KNOWN_RETRIEVABILITY) /
  SAMPLE_MEMORY_STATE.stability;

type SchedulerCard = ReturnType<typeof scheduler.newCard>;

/** ts-fsrs counts UTC days, so it receives each of the student's days as a UTC midnight. */
function toUtcMidnight(date: CalendarDate): Date {
  return parseISO(`${date}T00:00Z`);
}

function toSchedulerCard(schedule: FlashcardSchedule | null, now: Date): SchedulerCard {
  const newCard = scheduler.newCard({ now });
  if (!schedule) return newCard;
  const { phase, stability, difficulty, reviewDate } = schedule;
  // The previous answer is in the future if the clock has been set back.
  const lastReviewAt = min([toUtcMidnight(reviewDate), now]);
  const scheduleStatus = phase === 'review' ? 'review' : 'learning';
  return {
    ...newCard,
    state: FSRS_STATES[phase],
    scheduleStatus,
    stability,
    difficulty,
    lastReviewAt,
  };
}

interface Answer extends ReviewLogEntry {
  action: RecallRating;
}

export function applyAnswer(
  schedule: FlashcardSchedule | null,
  { action, reviewedAt, reviewDate }: Answer,
): FlashcardSchedule {
  const now = toUtcMidnight(reviewDate);
  const { card } = scheduler.review({
    card: toSchedulerCard(schedule, now),
    grade: FSRS_RATINGS[action],
    now,
  });
  const dayStart =
    schedule?.reviewDate === reviewDate
      ? schedule
      : {
          previousReviewDate: schedule?.reviewDate,
          previousDueDate: schedule?.dueDate,
          forgottenAt: null,
        };
  return {
    phase: LEARNING_PHASES.find((phase) => FSRS_STATES[phase] === card.state) ?? 'learning',
    stability: card.stability,
    difficulty: card.difficulty,
    answerCount: (schedule?.answerCount ?? 0) + 1,
    reviewedAt,
    reviewDate,
    dueDate: card.dueAt.toISOString().slice(0, reviewDate.length),
    previousReviewDate: dayStart.previousReviewDate ?? null,
    previousDueDate: dayStart.previousDueDate ?? null,
    forgottenAt: action === 'again' ? reviewedAt : dayStart.forgottenAt,
  };
}

/** Returns the schedule after one flashcard's `entries`, or null if no answer stands. */
export function replayReviewLog(entries: readonly ReviewLogEntry[]): FlashcardSchedule | null {
  const answers: Answer[] = [];
  for (const { action, ...time } of entries) {
    if (action === 'undo') answers.pop();
    else answers.push({ action, ...time });
  }
  return answers.reduce<FlashcardSchedule | null>(applyAnswer, null);
}
