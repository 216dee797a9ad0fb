import { updateExam } from '@/database/exams';
import { listModules } from '@/database/modules';
import { deleteModule } from '@/use-cases/modules/deleteModule';
import { addModule } from '@/use-cases/modules/editModules';

import { seedMidTerm, seedTimetable } from './midTerm';
import { SAMPLE_CLASSES, type WeeklyClass } from './sampleTimetable';
import type { Scenario, ScenarioMap } from './scenario';

const LONG_MODULE_TITLES = [
  'Cardiovascular and Respiratory Physiology',
  'Introduction to Clinical Pharmacology',
  'Molecular Basis of Human Disease',
  'Epidemiology and Population Health',
  'Professionalism and Medical Ethics',
  'Musculoskeletal Anatomy',
  'Infection and Immunity',
  'Neuroscience and Human Behaviour',
  'Communication in Clinical Settings',
];

const LONG_TITLE_CLASSES = LONG_MODULE_TITLES.map((title, index): WeeklyClass => [
  `MEDS210${index} ${title} Lecture`,
  index % 5,
  9 + index,
  'Anatomy Building, Lecture Theatre G29',
]);

function createMidTermScenario(localTime: string): Scenario {
  return async (context) => {
    await seedMidTerm(context);
    context.services.clock.setCurrentTime(new Date(localTime));
  };
}

export const scenarios: ScenarioMap = {
  'week-class-next': createMidTermScenario('2027-02-03T13:35'),
  'week-no-classes-left': createMidTermScenario('2027-02-05T16:10'),
  'week-agenda-full': createMidTermScenario('2027-02-03T08:30'),
  'week-agenda-empty': async (context) => {
    await seedTimetable(context);
    context.services.clock.setCurrentTime(new Date('2027-02-03T16:10'));
  },
  'week-exam': async (context) => {
    await seedMidTerm(context);
    await updateExam(context.database, 'exam-cognition', {
      startsAt: new Date('2027-02-05T14:30'),
    });
  },
  'week-three-of-ten-taught': async (context) => {
    await seedTimetable(
      context,
      SAMPLE_CLASSES.filter(([title]) => !title.startsWith('PSY230')),
    );
    for (const title of LONG_MODULE_TITLES.slice(0, 7))
      await addModule(context, { code: null, title });
  },
  'week-no-notes': seedTimetable,
  'week-nine-modules': (context) => seedTimetable(context, LONG_TITLE_CLASSES),
  'week-no-modules': async (context) => {
    await seedTimetable(context);
    for (const { id } of await listModules(context.database)) await deleteModule(context, id);
  },
  'week-reading': createMidTermScenario('2027-02-17T10:24'),
  'week-vacation': createMidTermScenario('2026-12-30T10:24'),
  'week-before-first-term': async (context) => {
    context.services.clock.setCurrentTime(new Date(2026, 8, 22, 10, 24));
    await seedTimetable(context);
  },
  'week-after-last-term': createMidTermScenario('2027-07-07T10:24'),
  'week-calendar-revoked': async (context) => {
    await seedMidTerm(context);
    context.services.calendar.permissionStatus = 'denied';
  },
  'timetable-overlapping': (context) =>
    seedTimetable(context, [
      ...SAMPLE_CLASSES,
      ['LAW204 Contract Law Workshop', 2, 14, 'Room 118'],
    ]),
};
