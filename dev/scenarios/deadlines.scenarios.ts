import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';

import { listReviewedCourses } from '@/domain/exams/courseReview';
import { downloadCalendarLink } from '@/use-cases/calendar-links/downloadCalendarLink';
import { importReviewQuery } from '@/use-cases/exams/compareFeeds';
import { connectDeadlineLink } from '@/use-cases/exams/connectPlatform';
import { importAssessments } from '@/use-cases/exams/importAssessments';

import { seedMidTerm } from './midTerm';
import { DEFAULT_TIME, type ScenarioContext, type ScenarioMap } from './scenario';

const FEED_URL = 'https://canvas.example.edu/feeds/calendars/user_sample.ics';
const STATISTICS = 'STAT210 Statistics 26/27';
const LAW = 'LAW204 Contract Law 26/27';
const ECONOMICS = 'ECON201 Microeconomics 26/27';
const COGNITION = 'PSY230 Cognition 26/27';

interface SampleDeadline {
  title: string;
  course: string;
  dueAt: Date;
  isCancelled?: boolean;
}

function buildWeeklyDeadlines(
  name: string,
  course: string,
  firstDueAt: Date,
  length: number,
): SampleDeadline[] {
  return Array.from({ length }, (_, index) => ({
    title: `${name} ${index + 1}`,
    course,
    dueAt: addDays(firstDueAt, index * 7),
  }));
}

const MOOT = { title: 'Moot skeleton argument', course: LAW, dueAt: new Date(2027, 1, 5, 16) };
const LAB = { title: 'Stroop lab write-up', course: COGNITION, dueAt: new Date(2027, 1, 6, 12) };
const OTHER_DEADLINES = [
  ...buildWeeklyDeadlines('Quiz', STATISTICS, new Date(2027, 0, 22, 17), 8),
  { title: 'Referencing exercise', course: 'Academic Skills', dueAt: new Date(2027, 1, 19, 12) },
];
const DEADLINES = [MOOT, LAB, ...OTHER_DEADLINES];

function buildFeedText(deadlines: SampleDeadline[]): string {
  const events = deadlines.flatMap(({ title, course, dueAt, isCancelled }, index) => [
    'BEGIN:VEVENT',
    `UID:event-assignment-${index}`,
    `SUMMARY:${title} [${course}]`,
    `DTSTART:${format(dueAt, "yyyyMMdd'T'HHmmss")}`,
    `URL:https://canvas.example.edu/calendar?include_contexts=course_1#assignment_${index}`,
    `STATUS:${isCancelled ? 'CANCELLED' : 'CONFIRMED'}`,
    'END:VEVENT',
  ]);
  const lines = [
    'BEGIN:VCALENDAR',
    'X-WR-CALNAME:My calendar (Canvas)',
    ...events,
    'END:VCALENDAR',
  ];
  return lines.join('\r\n');
}

function publishFeed({ services }: ScenarioContext, deadlines: SampleDeadline[]): void {
  services.downloads.responses.set(FEED_URL, { text: buildFeedText(deadlines) });
}

function buildQuizzes(length: number): SampleDeadline[] {
  return Array.from({ length }, (_, index) => ({
    title: `Quiz ${index + 1}`,
    course: LAW,
    dueAt: addHours(MOOT.dueAt, index),
  }));
}

/** The link to a Canvas feed is on the clipboard. */
export async function seedCopiedLink(
  context: ScenarioContext,
  deadlines = DEADLINES,
): Promise<void> {
  await seedMidTerm(context);
  publishFeed(context, deadlines);
  await context.services.clipboard.writeText(FEED_URL);
}

async function seedConnectedPlatform(
  context: ScenarioContext,
  deadlines = DEADLINES,
): Promise<void> {
  await seedCopiedLink(context, deadlines);
  const feeds = await connectDeadlineLink(context, await downloadCalendarLink(context, FEED_URL));
  const { candidates } = await importReviewQuery.read(context, feeds);
  await importAssessments(context, feeds, candidates, listReviewedCourses(candidates));
}

/** The feed has become `deadlines` since it was imported, and its next download is due. */
async function seedChangedFeed(
  context: ScenarioContext,
  deadlines: SampleDeadline[],
): Promise<void> {
  await seedConnectedPlatform(context);
  publishFeed(context, deadlines);
  context.services.clock.setCurrentTime(addHours(DEFAULT_TIME, 2));
}

export function seedNewDeadlines(context: ScenarioContext): Promise<void> {
  return seedChangedFeed(context, [
    ...DEADLINES,
    ...buildWeeklyDeadlines('Reading response', COGNITION, new Date(2027, 1, 12, 9), 3),
  ]);
}

export const scenarios: ScenarioMap = {
  'deadlines-link': (context) => seedCopiedLink(context),
  'deadlines-replacement': (context) =>
    seedCopiedLink(context, [
      ...DEADLINES,
      { title: 'Essay 1: Market failure', course: ECONOMICS, dueAt: new Date(2027, 1, 19, 12) },
    ]),
  'deadlines-connected': (context) => seedConnectedPlatform(context),
  'deadlines-new': seedNewDeadlines,
  'deadlines-moved': (context) =>
    seedChangedFeed(context, [
      { ...MOOT, dueAt: new Date(2027, 1, 12, 16) },
      LAB,
      ...OTHER_DEADLINES,
    ]),
  'deadlines-oversized': (context) => seedChangedFeed(context, buildQuizzes(5001)),
  'deadlines-large-link': (context) => seedCopiedLink(context, buildQuizzes(300)),
  'deadlines-large-file': async (context) => {
    await seedMidTerm(context);
    const content = buildFeedText(buildQuizzes(5000));
    context.services.filePicker.queueFile({ fileName: 'Canvas.ics', content });
  },
  'deadlines-cancelled': (context) =>
    seedChangedFeed(context, [MOOT, { ...LAB, isCancelled: true }, ...OTHER_DEADLINES]),
};
