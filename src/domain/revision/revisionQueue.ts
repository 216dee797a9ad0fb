import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';

import type { Confidence, Rating, Topic } from './topic';
import { countDaysToExam, type Exam, isExamOver } from '../exams/exam';

/** Exams at most this many days after the next one are revised alongside it. */
const MAX_INTERLEAVED_GAP_DAYS = 14;
/** A topic's priority grows by its confidence weight over this many days without revision. */
const PRIORITY_GROWTH_DAYS = 14;
const RECENT_REVISION_DAYS = 3;
const UNRATED_WEIGHT = 3;
/** Each forgotten flashcard adds 1 to its topic's priority, up to this. */
const MAX_FORGOTTEN_WEIGHT = 4;

/** A rated topic returns after `intervalFraction` of the days then left, up to `maxIntervalDays`. */
const CONFIDENCE_RULES: Record<
  Confidence,
  { weight: number; intervalFraction: number; maxIntervalDays: number }
> = {
  shaky: { weight: 4, intervalFraction: 0.1, maxIntervalDays: 2 },
  ok: { weight: 2, intervalFraction: 0.25, maxIntervalDays: 7 },
  solid: { weight: 1, intervalFraction: 0.5, maxIntervalDays: 21 },
};

export interface ExamTopics {
  exam: Exam;
  /** In week order. */
  topics: Topic[];
}

export interface RevisionSuggestion extends ExamTopics {
  topic: Topic;
}

/** Revision ends when the exam starts, which is noon for an exam with no time. */
export function isRevisionOpen({ startsAt }: Exam, now: Date): boolean {
  return now < startsAt;
}

/** Returns the start of the day on which a topic with `rating` is due again. */
function getDueDay({ confidence, revisedAt }: Rating, exam: Exam): Date {
  const { intervalFraction, maxIntervalDays } = CONFIDENCE_RULES[confidence];
  const intervalDays = Math.round(countDaysToExam(exam, revisedAt) * intervalFraction);
  return addDays(startOfDay(revisedAt), Math.max(1, Math.min(intervalDays, maxIntervalDays)));
}

function getRatingPriority(rating: Rating | null, now: Date): number {
  if (!rating) return UNRATED_WEIGHT;
  const elapsedDays = differenceInCalendarDays(now, rating.revisedAt);
  return CONFIDENCE_RULES[rating.confidence].weight * (1 + elapsedDays / PRIORITY_GROWTH_DAYS);
}

function getTopicPriority({ rating, forgottenCount }: Topic, now: Date): number {
  return getRatingPriority(rating, now) + Math.min(forgottenCount, MAX_FORGOTTEN_WEIGHT);
}

/** Each recently revised topic lowers its exam's weight, which makes close exams alternate. */
function getExamWeight({ exam, topics }: ExamTopics, now: Date): number {
  const recentCount = topics.filter(
    ({ rating }) =>
      rating && differenceInCalendarDays(now, rating.revisedAt) < RECENT_REVISION_DAYS,
  ).length;
  return 1 / ((1 + countDaysToExam(exam, now)) * (1 + recentCount));
}

/** Returns the due topic with the highest priority. A tie goes to the earlier exam and week. */
export function suggestRevision(
  examTopics: readonly ExamTopics[],
  now: Date,
): RevisionSuggestion | undefined {
  const candidates = examTopics.flatMap((entry) => {
    if (!isRevisionOpen(entry.exam, now)) return [];
    const examWeight = getExamWeight(entry, now);
    return entry.topics
      .filter(
        ({ rating, forgottenCount }) =>
          !rating || forgottenCount > 0 || getDueDay(rating, entry.exam) <= now,
      )
      .map((topic) => ({
        suggestion: { ...entry, topic },
        priority: getTopicPriority(topic, now) * examWeight,
      }));
  });
  return candidates.sort((first, second) => second.priority - first.priority)[0]?.suggestion;
}

/** Returns the first day on which a rated topic is due again before its exam. */
export function findNextRevisionDay(examTopics: readonly ExamTopics[]): Date | undefined {
  const dueDays = examTopics.flatMap(({ exam, topics }) =>
    topics
      .flatMap(({ rating }) => (rating ? getDueDay(rating, exam) : []))
      .filter((dueDay) => dueDay <= exam.startsAt),
  );
  return dueDays.length > 0 ? min(dueDays) : undefined;
}

export function isEveryTopicSolid(examTopics: readonly ExamTopics[]): boolean {
  return examTopics
    .flatMap(({ topics }) => topics)
    .every(({ rating }) => rating?.confidence === 'solid');
}

/** Returns any exam in progress, the next, and those close after it. `exams` must be sorted by `startsAt`. */
export function selectInterleavedExams(exams: readonly Exam[], now: Date): Exam[] {
  const upcomingExams = exams.filter((exam) => !isExamOver(exam, now));
  const nextExam = upcomingExams.find((exam) => isRevisionOpen(exam, now));
  if (!nextExam) return [];
  return upcomingExams.filter(
    (exam) => countDaysToExam(exam, nextExam.startsAt) <= MAX_INTERLEAVED_GAP_DAYS,
  );
}
