import { listModules } from '@/database/modules';
import { listTerms } from '@/database/terms';
import { type ClassPattern, MINUTES_PER_HOUR } from '@/domain/schedule/classSeries';
import { createManualDraft } from '@/domain/setup/manualSetup';
import { createCalendarProfile } from '@/domain/terms/calendarProfile';
import { matchCalendarSystem } from '@/domain/terms/matchCalendarSystem';
import type { Term } from '@/domain/terms/term';
import { addClassSeries, moveClass, setClassCancelled } from '@/use-cases/classes/editClasses';
import { completeSetup } from '@/use-cases/timetable/completeSetup';

import { seedMidTerm } from './midTerm';
import type { ScenarioContext, ScenarioMap } from './scenario';
import { seedExams } from './seedExams';
import { seedTodos } from './seedTodos';

type SampleSeries = [
  moduleCode: string,
  classType: string,
  weekdays: number[],
  startHour: number,
  endHour: number,
  location: string,
];

const MODULE_TEXTS = [
  'ECON201 Microeconomics',
  'STAT210 Statistics',
  'LAW204 Contract Law',
  'PSY230 Cognition',
];

const SPRING_TERM: Term = {
  id: 'spring',
  name: 'Spring',
  startDate: '2027-01-11',
  weekCount: 11,
  breakStartDates: ['2027-02-15'],
  firstWeekNumber: null,
  editScope: 'none',
};

const SAMPLE_SERIES: SampleSeries[] = [
  ['STAT210', 'Lecture', [1], 9, 11, 'LT 1'],
  ['LAW204', 'Lecture', [1], 14, 15, 'Moot Court'],
  ['ECON201', 'Seminar', [2], 11, 12, 'Room 204'],
  ['PSY230', 'Lab', [2], 13, 16, 'B104'],
  ['ECON201', 'Lecture', [3], 10, 11, 'Main Hall 2'],
  ['STAT210', 'Lab', [3], 14, 16, 'Cluster 4'],
  ['LAW204', 'Seminar', [4], 9, 10.5, 'G12'],
  ['PSY230', 'Lecture', [4], 14, 16, 'LT 3'],
  ['LAW204', 'Workshop', [5], 11, 13, 'Room 118'],
];

function toPattern([
  ,
  classType,
  weekdays,
  startHour,
  endHour,
  location,
]: SampleSeries): ClassPattern {
  return {
    classType,
    weekdays,
    location,
    startMinute: startHour * MINUTES_PER_HOUR,
    endMinute: endHour * MINUTES_PER_HOUR,
    recurrence: { kind: 'everyWeek' },
  };
}

async function seedSeries(context: ScenarioContext, series: SampleSeries): Promise<string> {
  const [term] = await listTerms(context.database);
  const module = (await listModules(context.database)).find(({ code }) => code === series[0]);
  if (!term || !module) throw new Error(`No term or module exists for moduleCode=${series[0]}`);
  return addClassSeries(context, {
    moduleId: module.id,
    termId: term.id,
    pattern: toPattern(series),
  });
}

function seedManualSetup(context: ScenarioContext): Promise<void> {
  const profile = createCalendarProfile({
    systemId: matchCalendarSystem([], 'GB'),
    universityId: null,
  });
  context.services.notifications.permissionStatus = 'granted';
  return completeSetup(context, createManualDraft(profile, [SPRING_TERM], MODULE_TEXTS));
}

async function seedManualTimetable(
  context: ScenarioContext,
  extraSeries: SampleSeries[] = [],
): Promise<void> {
  await seedManualSetup(context);
  for (const series of [...SAMPLE_SERIES, ...extraSeries]) await seedSeries(context, series);
  await seedExams(context);
  await seedTodos(context);
}

export const scenarios: ScenarioMap = {
  'timetable-none': seedManualSetup,
  'timetable-by-hand': (context) => seedManualTimetable(context),
  'timetable-clashes': (context) =>
    seedManualTimetable(context, [
      ['STAT210', 'Tutorial', [5], 12, 13.5, 'Room 305'],
      ['ECON201', 'Tutorial', [2], 13, 14, 'Room 204'],
      ['LAW204', 'Tutorial', [2], 13.5, 15, 'G12'],
    ]),
  'timetable-weekend-and-evening': (context) =>
    seedManualTimetable(context, [
      ['PSY230', 'Practical', [6], 10, 13, 'Field Centre'],
      ['LAW204', 'Workshop', [0], 14, 16, 'Online'],
      ['ECON201', 'Tutorial', [2, 4], 18, 20, 'Room 204'],
    ]),
  'timetable-changed-classes': async (context) => {
    await seedManualTimetable(context);
    const series: SampleSeries = ['ECON201', 'Tutorial', [1, 4], 12, 13, 'Room 204'];
    const seriesId = await seedSeries(context, series);
    await setClassCancelled(context, { seriesId, originalDate: '2027-02-04' }, true);
    await moveClass(
      context,
      { seriesId, originalDate: '2027-02-01' },
      { ...toPattern(series), date: '2027-02-03' },
    );
  },
  'timetable-exam-week': async (context) => {
    await seedMidTerm(context);
    context.services.clock.setCurrentTime(new Date('2027-05-17T10:24'));
  },
};
