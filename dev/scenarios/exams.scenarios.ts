import { addHours } from 'date-fns/addHours';

import { listExams } from '@/database/exams';
import type { Confidence } from '@/domain/revision/topic';
import type { CalendarEvent } from '@/domain/timetable/calendarEvent';
import { importReviewQuery } from '@/use-cases/exams/compareFeeds';
import { importAssessments } from '@/use-cases/exams/importAssessments';
import { readExamCalendar } from '@/use-cases/exams/readExamTimetable';
import { rateTopic } from '@/use-cases/revision/editRevision';
import { loadExamTopics } from '@/use-cases/revision/loadExamTopics';

import { seedMidTerm, seedTimetable } from './midTerm';
import { seedPlus } from './plus.scenarios';
import { buildTimetableEvents, SAMPLE_CALENDAR, SAMPLE_CLASSES } from './sampleTimetable';
import type { ScenarioContext, ScenarioMap } from './scenario';
import { seedExams } from './seedExams';

const EXAM_CALENDAR = { id: 'exams', title: 'UCL Exams' };

function buildEvent(title: string, localTime: string, location = ''): CalendarEvent {
  const startsAt = new Date(localTime);
  return {
    id: title,
    title,
    notes: '',
    location,
    startsAt,
    endsAt: addHours(startsAt, 2),
    isAllDay: false,
  };
}

function setExamCalendar(
  { services }: ScenarioContext,
  statisticsTime: string,
  changes: Partial<CalendarEvent> = {},
): void {
  services.calendar.setCalendar(EXAM_CALENDAR, [
    { ...buildEvent('STAT210 Statistics Exam', statisticsTime, 'Sports Hall'), ...changes },
    buildEvent('LAW204 Contract Law Exam', '2027-05-18T09:30', 'Great Hall'),
    buildEvent('STAT210 Statistics Final Exam', '2027-05-24T09:30', 'Sports Hall'),
    buildEvent('PSY230 Cognition Practical Exam', '2027-03-23T14:00', 'Lab 2'),
    buildEvent('FREN101 French Oral Exam', '2027-06-01T11:00', 'Room 12'),
  ]);
}

/** The exam calendar has one moved exam, one unchanged, two new and one in an unknown module. */
export async function seedExamCalendar(context: ScenarioContext): Promise<void> {
  await seedMidTerm(context);
  setExamCalendar(context, '2027-02-15T14:00');
}

async function seedImportedExams(context: ScenarioContext): Promise<void> {
  await seedMidTerm(context);
  setExamCalendar(context, '2027-02-15T09:30');
  const calendars = await context.services.calendar.listCalendars();
  for (const calendar of calendars.filter(({ id }) => id === EXAM_CALENDAR.id)) {
    const feed = await readExamCalendar(context, calendar);
    const { candidates } = await importReviewQuery.read(context, [feed]);
    await importAssessments(context, [feed], candidates);
  }
}

/** The exam calendar was imported, and the Statistics exam has moved in it since. */
export async function seedMovedExam(context: ScenarioContext): Promise<void> {
  await seedImportedExams(context);
  setExamCalendar(context, '2027-02-16T14:00');
}

/** The exam calendar lists the Statistics exam a day after the date that the student entered. */
export async function seedPossibleReplacement(context: ScenarioContext): Promise<void> {
  await seedMidTerm(context);
  setExamCalendar(context, '2027-02-16T09:30');
}

/** The teaching timetable holds an exam and a deadline. */
export async function seedOffers(context: ScenarioContext): Promise<void> {
  await seedMidTerm(context);
  context.services.calendar.setCalendar(SAMPLE_CALENDAR, [
    ...buildTimetableEvents(SAMPLE_CLASSES),
    buildEvent('ECON201 Midterm Exam', '2027-03-01T14:00', 'Main Hall 2'),
    buildEvent('LAW204 Case note deadline', '2027-02-26T12:00'),
  ]);
}

/** A student with Plus who has rated the first topics of the Statistics exam. */
export async function seedRevision(
  context: ScenarioContext,
  confidences: Confidence[] = ['solid', 'shaky'],
): Promise<void> {
  await seedMidTerm(context);
  await seedPlus(context);
  const [exam] = await listExams(context.database);
  if (!exam) throw new Error('seedMidTerm must add an exam');
  const { topics } = await loadExamTopics(context, exam);
  for (const [index, topic] of topics.entries()) {
    const confidence = confidences[index];
    if (confidence) await rateTopic(context, exam.id, topic, confidence);
  }
}

export const scenarios: ScenarioMap = {
  'exams-empty': seedTimetable,
  'exams-today': async (context) => {
    await seedRevision(context);
    context.services.clock.setCurrentTime(new Date(2027, 1, 15, 7, 40));
  },
  'exams-past': async (context) => {
    await seedMidTerm(context);
    context.services.clock.setCurrentTime(new Date(2027, 4, 20, 10, 24));
  },
  'exams-calendar': seedExamCalendar,
  'exams-moved': seedMovedExam,
  'exams-cancelled': async (context) => {
    await seedImportedExams(context);
    setExamCalendar(context, '2027-02-15T09:30', { isCancelled: true });
  },
  'exams-replacement': seedPossibleReplacement,
  'exams-offers': seedOffers,
  revision: (context) => seedRevision(context),
  'revision-finished': (context) =>
    seedRevision(context, ['solid', 'ok', 'solid', 'solid', 'ok', 'solid']),
  'revision-no-notes': async (context) => {
    await seedTimetable(context);
    await seedExams(context);
    await seedPlus(context);
  },
};
