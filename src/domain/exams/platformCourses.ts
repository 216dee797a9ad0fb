import { greatest } from 'd3-array';

import { type Assessment, type AssessmentFeed, serializeStart, toAssessments } from './assessment';
import { groupByKey } from '../collections';
import type { Module } from '../modules/module';
import type {
  DetectedTimetable,
  LearningPlatform,
  PlatformDeadline,
} from '../timetable/detectedTimetable';
import { COURSEWORK_WORDS } from '../timetable/vocabulary/eventKinds';
import { createWordList, splitWords } from '../timetable/vocabulary/Vocabulary';
import type { TodoType } from '../todos/todo';

export const PLATFORM_NAMES: Record<LearningPlatform, string> = {
  canvas: 'Canvas',
  moodle: 'Moodle',
  blackboard: 'Blackboard',
  brightspace: 'Brightspace',
  other: 'Calendar',
};

const SHORT_TASK_WORDS =
  createWordList(`quiz, survey, poll, video, discussion, check-in, questionnaire
  feedback, peer review, attendance, participation, cuestionario`);
const READING_WORDS = createWordList('read, reading, readings');
const ASSIGNMENT_WORDS = createWordList(
  `presentation, lab, laboratory, exam, midterm, thesis, submission, deliverable, deliverables
  assessment, summative, poster, case note, case study, literature review, skeleton argument
  problem question, moot`,
);
const MIN_TRUNCATED_TITLE_LENGTH = 8;
/** Shorter words are labels, such as the "B" of "Week 1B". */
const SERIES_WORD_PATTERN = /^\D{2,}$/;
const SERIES_WORD_COUNT = 2;
/** The topic of "Quiz 2: Circuits" or "Lab 1 - Optics" */
const TOPIC_PATTERN = /(?::| - ).*/;
/** The schedule label of "Week 1B: Reading" */
const SCHEDULE_LABEL_PATTERN = /^(?:week|module|unit|day) ?\d+\w?\W+/i;

/** What the student decided about one course of a learning platform. */
export interface PlatformCourse {
  sourceId: string;
  courseKey: string;
  moduleId: string | null;
  /** Whether a sync adds the course's new deadlines. */
  isAccepted: boolean;
}

export type PlatformSource = Pick<DetectedTimetable, 'platformDeadlines' | 'cancellations'>;

function getPlatformSourceId(platform: string): string {
  return `platform:${platform}`;
}

/** Returns null for a source that is not a learning platform. */
export function getPlatformName(sourceId: string): string | null {
  return (
    Object.entries(PLATFORM_NAMES).find(
      ([platform]) => getPlatformSourceId(platform) === sourceId,
    )?.[1] ?? null
  );
}

/** Deadlines that name no course share the empty key. */
export function getCourseKey({ module }: Pick<Assessment, 'module'>): string {
  return module?.matchKey ?? '';
}

function toPlatformAssessment(deadline: PlatformDeadline): Assessment {
  const { itemId, title, module, url, details } = deadline;
  return {
    kind: 'deadline',
    eventId: itemId,
    title,
    module,
    url,
    details,
    start: serializeStart(deadline),
    durationMinutes: null,
    location: null,
  };
}

/**
 * Returns one feed for each platform, whether a link, a file or a calendar supplied it. A course
 * that several of `sources` hold is taken from the first, since the others may be outdated.
 */
export function createPlatformFeeds(sources: readonly PlatformSource[]): AssessmentFeed[] {
  const getKey = (deadline: PlatformDeadline): string => deadline.platform + getCourseKey(deadline);
  const deadlinesByCourse = new Map(
    [...sources]
      .reverse()
      .flatMap(({ platformDeadlines }) => [...groupByKey(platformDeadlines, getKey)]),
  );
  const cancellations = toAssessments(
    'exam',
    sources.flatMap((source) => source.cancellations),
  );
  const deadlinesByPlatform = groupByKey(
    [...deadlinesByCourse.values()].flat(),
    ({ platform }) => platform,
  );
  return [...deadlinesByPlatform].map(([platform, deadlines]) => ({
    sourceId: getPlatformSourceId(platform),
    platform,
    assessments: deadlines.map(toPlatformAssessment),
    cancellations,
  }));
}

/** Returns the length of the part of `courseName` that names `module`. A code outranks any title. */
function scoreModule(courseName: string, { code, title }: Module): number {
  const words = splitWords(courseName);
  const text = ` ${words.join(' ')} `;
  if (code && text.includes(` ${splitWords(code).join(' ')} `)) return text.length + code.length;
  const titleText = splitWords(title).join(' ');
  if (text.includes(` ${titleText} `)) return titleText.length;
  if (!courseName.endsWith('...')) return 0;
  const ending = words
    .map((_, index) => words.slice(index).join(' '))
    .find((part) => part.length >= MIN_TRUNCATED_TITLE_LENGTH && titleText.startsWith(part));
  return ending?.length ?? 0;
}

/** Finds the module whose code or title is in `courseName`, such as "2027SP-LAW-204-001". */
export function findCourseModule(
  courseName: string,
  modules: readonly Module[],
): Module | undefined {
  const getScore = (module: Module): number => scoreModule(courseName, module);
  const module = greatest(modules, getScore);
  return module && getScore(module) > 0 ? module : undefined;
}

/** Equal for the deadlines of one course that are alike, such as "Quiz 1" and "Quiz 2: Circuits". */
export function getSimilarityKey(assessment: Assessment): string {
  const label = assessment.title.replace(SCHEDULE_LABEL_PATTERN, '').replace(TOPIC_PATTERN, '');
  const words = splitWords(label).filter((word) => SERIES_WORD_PATTERN.test(word));
  return `${getCourseKey(assessment)}\n${words.slice(0, SERIES_WORD_COUNT).join(' ')}`;
}

export function inferDeadlineType(title: string): TodoType | null {
  const words = splitWords(title);
  if (SHORT_TASK_WORDS.hasMatch(words)) return 'task';
  if (READING_WORDS.hasMatch(words)) return 'reading';
  return COURSEWORK_WORDS.hasMatch(words) || ASSIGNMENT_WORDS.hasMatch(words) ? 'assignment' : null;
}
