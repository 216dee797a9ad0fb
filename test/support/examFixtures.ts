import { listExams } from '@/database/exams';
import { importReviewQuery, offeredCandidatesQuery } from '@/use-cases/exams/compareFeeds';
import { importAssessments } from '@/use-cases/exams/importAssessments';
import { pickExamFile, readExamCalendar } from '@/use-cases/exams/readExamTimetable';

import { buildIcsEvent, buildIcsText } from './buildIcsText';

export const EXAM_CALENDAR = { id: 'exams', title: 'Exams' };

export function buildExam(overrides = {}) {
  return {
    id: 'exam',
    module: { id: 'statistics', code: 'STAT210', title: 'Statistics', color: 'green' },
    name: null,
    isCancelled: false,
    startsAt: new Date(2027, 1, 15, 9, 30),
    isAllDay: false,
    format: 'problems',
    location: null,
    ...overrides,
  };
}

/** Puts `events` in the device's exam calendar and returns its feed. */
export async function readExamEvents(context, events) {
  const { calendar } = context.services;
  calendar.setCalendar(EXAM_CALENDAR, events);
  return readExamCalendar(context, calendar.entries.get(EXAM_CALENDAR.id).calendar);
}

export async function listCandidates(context, feed) {
  return (await importReviewQuery.read(context, [feed])).candidates;
}

/** Imports `feed` with the suggested choices, each changed by `choice`. */
export async function importFeed(context, feed, choice = {}) {
  const candidates = await listCandidates(context, feed);
  await importAssessments(
    context,
    [feed],
    candidates.map((candidate) => ({ ...candidate, ...choice })),
  );
}

export function listOffers(context) {
  return offeredCandidatesQuery.read(context, context.assessmentSync.store.getState().feeds);
}

export async function answerOffers(context, { isSelected }) {
  const choices = (await listOffers(context)).map((offer) => ({ ...offer, isSelected }));
  await importAssessments(context, context.assessmentSync.store.getState().feeds, choices);
}

export async function listExamStarts({ database }) {
  return (await listExams(database)).map(({ startsAt }) => startsAt);
}

/** Each of `sittings` overrides an ECON201 exam on 12 January 2027 at 09:30. */
export function readExamFile(context, sittings = [{}]) {
  const events = sittings.map(({ uid = 'a', title = 'ECON201 Exam', start = '20270112T093000' }) =>
    buildIcsEvent(
      `UID:${uid}`,
      `SUMMARY:${title}`,
      `DTSTART:${start}`,
      'DURATION:PT2H',
      'LOCATION:Great Hall',
    ),
  );
  context.services.filePicker.queueFile({
    fileName: 'exams.ics',
    content: buildIcsText(...events),
  });
  return pickExamFile(context);
}
