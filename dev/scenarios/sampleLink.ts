import { format } from 'date-fns/format';

import { buildTimetableEvents, SAMPLE_CLASSES } from './sampleTimetable';
import type { FakeResponse } from '../fakes/FakeDownloadService';

export const SAMPLE_LINK_URL = 'https://timetable.example.edu/ical/k7Qx2m9Vb4.ics';

export const FAILING_RESPONSES = {
  Offline: { failure: 'unreachable' },
  'No answer': 'stalled',
  'Not found': { status: 404 },
  'Sign-in page': { text: '<title>Sign in</title><input type="password">' },
  'Web page': { text: '<title>My timetable</title>' },
  'Cut off': { text: 'BEGIN:VCALENDAR\r\nBEGIN:VEVENT\r\n' },
  'Too large': { failure: 'tooLarge' },
} satisfies Record<string, FakeResponse>;

const ICS_TIME_FORMAT = "yyyyMMdd'T'HHmmss";

export function buildSampleFeed(weeklyClasses = SAMPLE_CLASSES, name = 'My Timetable'): string {
  const eventLines = buildTimetableEvents(weeklyClasses).flatMap((event, index) => [
    'BEGIN:VEVENT',
    `UID:${index}`,
    `SUMMARY:${event.title}`,
    `LOCATION:${event.location}`,
    `DTSTART:${format(event.startsAt, ICS_TIME_FORMAT)}`,
    `DTEND:${format(event.endsAt, ICS_TIME_FORMAT)}`,
    'END:VEVENT',
  ]);
  return ['BEGIN:VCALENDAR', `X-WR-CALNAME:${name}`, ...eventLines, 'END:VCALENDAR'].join('\r\n');
}
