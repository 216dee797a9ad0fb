// Usage: npm run --silent detect:timetable -- <file.ics> [--time-zone <IANA name>]
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { format } from 'date-fns/format';

import { recognizeUniversity } from '@/domain/terms/recognizeUniversity';
import { detectTimetable } from '@/domain/timetable/detection/detectTimetable';
import { detectLikelyTerms } from '@/domain/timetable/detectTerms';
import { parseIcsCalendar } from '@/domain/timetable/ics/parseIcsCalendar';
import { UserFacingError } from '@/domain/UserFacingError';

const USAGE = 'Usage: npm run detect:timetable -- <file.ics> [--time-zone <IANA name>]';

function printTimetable(): void {
  const { values, positionals } = parseArgs({
    options: { 'time-zone': { type: 'string' } },
    allowPositionals: true,
  });
  const [inputPath] = positionals;
  if (inputPath === undefined || positionals.length > 1) throw new Error(USAGE);
  const timeZone = values['time-zone'];
  // `Intl` throws for an unknown name, which `TZ` would silently read as UTC.
  if (timeZone)
    process.env.TZ = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;

  const calendar = parseIcsCalendar(readFileSync(inputPath, 'utf8'));
  const { modules, exams, deadlines, platformDeadlines } = detectTimetable(calendar.events);
  const university = recognizeUniversity({
    sourceTexts: [calendar.name ?? '', ...calendar.sourceHints],
    events: calendar.events,
    regionCode: null,
  });
  const result = {
    university: university?.name ?? null,
    modules: modules
      .filter(({ isLikelyModule }) => isLikelyModule)
      .map(({ code, title }) => ({ code, title })),
    terms: detectLikelyTerms(modules),
    exams: exams.map(({ module, startsAt }) => ({ moduleCode: module?.code ?? null, startsAt })),
    deadlines: [...deadlines, ...platformDeadlines].map(
      ({ eventId, title, module, startsAt, isAllDay }) => ({
        eventId,
        title,
        course: module?.code ?? module?.title ?? null,
        dueDate: format(startsAt, 'yyyy-MM-dd'),
        dueTime: isAllDay ? null : format(startsAt, 'HH:mm'),
      }),
    ),
  };
  console.log(JSON.stringify(result, null, 2));
}

try {
  printTimetable();
} catch (error) {
  if (!(error instanceof Error)) throw error;
  console.error(error instanceof UserFacingError ? error.userMessage : error.message);
  process.exitCode = 1;
}
