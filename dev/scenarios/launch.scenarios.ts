import { sql } from 'drizzle-orm';

import { updateSettings } from '@/database/settings';

import { seedMidTerm, seedTimetable } from './midTerm';
import { addSampleCalendars } from './sampleTimetable';
import type { ScenarioMap } from './scenario';

export const scenarios: ScenarioMap = {
  'first-run': addSampleCalendars,
  'mid-term': seedMidTerm,
  'large-text': async ({ database, services }) => {
    services.deviceSettings.fontScale = 2;
    await updateSettings(database, { fontId: 'openDyslexic' });
  },
  'launch-database-error': ({ services }) => services.sqlDriver.failures.inject('open'),
  'launch-unexpected-error': async (context) => {
    await seedTimetable(context);
    await context.database.run(sql`DROP TABLE classes`);
  },
};
