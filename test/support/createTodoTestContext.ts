import { weeks } from '@/database/schema/calendar';
import { exams } from '@/database/schema/exams';
import { modules } from '@/database/schema/modules';

import { createTestContext } from './createTestContext';

export const LAW_NOTE_KEY = { moduleId: 'law', weekId: 'week4' };
export const STATISTICS_NOTE_KEY = { moduleId: 'statistics', weekId: 'week4' };

/** Returns a context with two modules, one week and permission to send notifications. */
export async function createTodoTestContext() {
  const context = await createTestContext();
  context.services.notifications.permissionStatus = 'granted';
  await context.database.insert(modules).values([
    { id: 'law', code: 'LAW204', title: 'Contract Law', color: 'orange', sortIndex: 0 },
    { id: 'statistics', code: 'STAT210', title: 'Statistics', color: 'green', sortIndex: 1 },
  ]);
  await context.database
    .insert(weeks)
    .values({ id: 'week4', startDate: '2027-02-01', isTeaching: true, number: 4, label: 'Week 4' });
  return context;
}

export async function insertTestExam({ database }, overrides = {}) {
  await database.insert(exams).values({
    id: 'exam',
    moduleId: 'statistics',
    startsAt: new Date(2027, 1, 15, 9, 30),
    format: 'problems',
    location: 'Sports Hall',
    ...overrides,
  });
}
