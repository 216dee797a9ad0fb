import { addCalendarDays } from '@/domain/calendar/calendarDate';
import { DAYS_PER_WEEK } from '@/domain/calendar/week';

import { seedNote, seedTimetable } from './midTerm';
import type { ScenarioMap } from './scenario';

const FIRST_WEEK_DATE = '2026-10-05';
const NOTE_COUNT = 24;
const SECTION_COUNT = 20;
const SENTENCE = 'A firm raises output until the last unit adds as much to cost as to revenue. ';
const PARAGRAPH = `${SENTENCE.repeat(5)}So $MR = MC$.\n\n`;

/** Returns about 5,000 words with 60 formulas. */
function buildLongMarkdown(noteNumber: number): string {
  const sections = Array.from(
    { length: SECTION_COUNT },
    (_, index) => `## Part ${noteNumber}.${index + 1}\n\n${PARAGRAPH.repeat(3)}`,
  );
  return `# Markets ${noteNumber}\n\n${sections.join('')}`;
}

export const scenarios: ScenarioMap = {
  'module-long-notes': async (context) => {
    await seedTimetable(context);
    for (let index = 0; index < NOTE_COUNT; index += 1) {
      const date = addCalendarDays(FIRST_WEEK_DATE, index * DAYS_PER_WEEK);
      await seedNote(context, 'ECON201', date, buildLongMarkdown(index + 1));
    }
  },
};
