import fc from 'fast-check';

import { buildIcsEvent, buildIcsText } from '@test/support/buildIcsText';
import { setTimeZone } from '@test/support/setTimeZone';

import { MAX_ICS_BYTE_COUNT, parseIcsCalendar } from './parseIcsCalendar';
import { UserFacingError } from '../../UserFacingError';

const CUSTOM_ZONE = `BEGIN:VTIMEZONE
TZID:Campus time
BEGIN:STANDARD
DTSTART:19701025T030000
TZOFFSETFROM:+0400
TZOFFSETTO:+0300
RRULE:FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU
END:STANDARD
BEGIN:DAYLIGHT
DTSTART:19700329T020000
TZOFFSETFROM:+0300
TZOFFSETTO:+0400
RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=-1SU
END:DAYLIGHT
END:VTIMEZONE`.replaceAll('\n', '\r\n');
const CLEAN_TEXT = buildIcsText(
  'PRODID:Example exporter',
  'X-WR-CALNAME:My timetable',
  CUSTOM_ZONE,
  buildIcsEvent(
    'UID:1@timetable.example.edu',
    'DTSTART;TZID=Campus time:20261005T090000',
    'DURATION:PT1H',
    'RRULE:FREQ=WEEKLY;BYDAY=MO,WE;COUNT=4',
    'SUMMARY:Algebra\\, part 1',
    'DESCRIPTION:Sam Lee\\nRoom: B12\\nBring notes',
    'LOCATION:B12',
  ),
);

const parseEvents = (...lines) => parseIcsCalendar(buildIcsText(buildIcsEvent(...lines))).events;

describe('parseIcsCalendar', () => {
  it('reads an event', () => {
    expect(parseIcsCalendar(CLEAN_TEXT).events[0]).toEqual({
      id: '1@timetable.example.edu',
      title: 'Algebra, part 1',
      notes: 'Sam Lee\nRoom: B12\nBring notes',
      location: 'B12',
      startsAt: new Date('2026-10-05T05:00Z'),
      endsAt: new Date('2026-10-05T06:00Z'),
      isAllDay: false,
    });
  });

  it('reads what identifies the calendar', () => {
    expect(parseIcsCalendar(CLEAN_TEXT)).toMatchObject({
      name: 'My timetable',
      sourceHints: ['Example exporter', 'timetable.example.edu'],
    });
  });

  it.each([
    ['LF line ends', '\r\n', '\n'],
    ['CR line ends', '\r\n', '\r'],
    ['CR CR LF line ends', '\r\n', '\r\r\n'],
    ['blank lines', '\r\n', '\r\n\r\n'],
    ['indented lines', '\r\n', '\r\n    '],
    ['a byte order mark', 'BEGIN:VCALENDAR', '\uFEFFBEGIN:VCALENDAR'],
    ['a folded line', 'Algebra', 'Alg\r\n ebra'],
    ['unescaped line breaks', '\\n', '\r\n'],
    ['an unescaped comma', '\\,', ','],
    ['spaces in a rule', 'MO,WE', 'MO ,WE '],
    ['a trailing semicolon in a rule', 'COUNT=4', 'COUNT=4;'],
    ['a lower-case property', 'SUMMARY', 'summary'],
    ['a time without a leading zero', 'T090000', 'T90000'],
    ['an ISO 8601 time', '20261005T090000', '2026-10-05T09:00'],
    ['an alarm', 'SUMMARY', 'BEGIN:VALARM\r\nDESCRIPTION:Soon\r\nEND:VALARM\r\nSUMMARY'],
    ['a parameter without a value', 'LOCATION', 'LOCATION;ALTREP'],
    ['an event without an END line', 'END:VEVENT', ''],
    ['a repeated END line', 'END:VEVENT', 'END:VEVENT\r\nEND:VEVENT'],
    ['a BEGIN line of no component', 'LOCATION', 'Begin: 9am\r\nLOCATION'],
    ['no closing line', 'END:VCALENDAR', ''],
  ])('reads a file with %s like a clean one', (_, original, replacement) => {
    expect(parseIcsCalendar(CLEAN_TEXT.replaceAll(original, replacement))).toEqual(
      parseIcsCalendar(CLEAN_TEXT),
    );
  });

  it.each([
    [':20261005T090000Z', '2026-10-05T09:00Z'],
    [':20261005T090000', '2026-10-05T00:00Z'],
    [':20261005T090000-0300', '2026-10-05T12:00Z'],
    [';TZID=America/Toronto:20261005T090000', '2026-10-05T13:00Z'],
    [';TZID="W. Europe Standard Time":20261005T090000', '2026-10-05T07:00Z'],
    [';TZID=/example.org/1/Europe/Paris:20261005T090000', '2026-10-05T07:00Z'],
    [';TZID="GMT+05:30":20261005T090000', '2026-10-05T03:30Z'],
    [';TZID=GMT+05:30:20261005T090000', '2026-10-05T03:30Z'],
    [';TZID=Unknown:20261005T090000', '2026-10-05T00:00Z'],
    [';TZID=Europe/Paris:20261025T023000', '2026-10-25T00:30Z'],
    [';TZID=Europe/Paris:20260329T023000', '2026-03-29T01:30Z'],
  ])('reads DTSTART%s on a phone in Tokyo as %s', (suffix, expectedTime) => {
    setTimeZone('Asia/Tokyo');

    expect(parseEvents(`DTSTART${suffix}`)[0].startsAt).toEqual(new Date(expectedTime));
  });

  it('ends an all-day event at local midnight when the clocks change', () => {
    expect(parseEvents('DTSTART;VALUE=DATE:20261025')).toMatchObject([
      { isAllDay: true, startsAt: new Date(2026, 9, 25), endsAt: new Date(2026, 9, 26) },
    ]);
  });

  it('reads only the start of very long notes', () => {
    const [event] = parseEvents('DTSTART:20261005', `DESCRIPTION:${'a'.repeat(2001)}`);

    expect(event.notes).toHaveLength(2000);
  });

  it('unfolds lines throughout a file that is split in several steps', () => {
    const event = buildIcsEvent('DTSTART:20261005', `SUMMARY:${[...'Algebra'].join('\r\n ')}`);

    const { events } = parseIcsCalendar(buildIcsText(...Array(5000).fill(event)));

    expect(events.map(({ title }) => title)).toEqual(Array(5000).fill('Algebra'));
  });

  it('marks a cancelled event', () => {
    expect(parseEvents('DTSTART:20261005T090000', 'STATUS:CANCELLED')).toMatchObject([
      { isCancelled: true },
    ]);
  });

  it('omits an unscheduled event', () => {
    expect(parseEvents('DTSTART:TBA')).toEqual([]);
  });

  it.each([
    ['an empty file', '', 'no BEGIN:VCALENDAR'],
    ['more than a million lines', CLEAN_TEXT + 'x\n'.repeat(1_000_000), 'Line count exceeds'],
    [
      'a list of too many dates',
      buildIcsText(buildIcsEvent(`RDATE:${'20261005,'.repeat(50_000)}20261005`)),
      'Occurrence count exceeds',
    ],
    [
      'too many time zones',
      buildIcsText(
        ...Array.from({ length: 101 }, (_, index) =>
          buildIcsEvent(`DTSTART;TZID=Z${index}:20261005T090000`),
        ),
      ),
      'TZID count exceeds',
    ],
    ['a sign-in page', '<html>Sign in</html>', 'no BEGIN:VCALENDAR'],
    ['a truncated file', CLEAN_TEXT.slice(0, -40), 'ends inside a component'],
    ['a date that does not exist', CLEAN_TEXT.replace('20261005', '20260231'), '20260231'],
    ['a zone that changes every second', CLEAN_TEXT.replace('YEARLY', 'SECONDLY'), 'SECONDLY'],
  ])('refuses %s', (_, text, expectedMessage) => {
    expect(() => parseIcsCalendar(text)).toThrow(expectedMessage);
  });

  it('reads a file of the maximum size', () => {
    expect(parseIcsCalendar(CLEAN_TEXT.padEnd(MAX_ICS_BYTE_COUNT, '.')).events).toHaveLength(4);
  });

  it('refuses a file past the maximum size', () => {
    expect(() => parseIcsCalendar(CLEAN_TEXT.padEnd(MAX_ICS_BYTE_COUNT + 1, '.'))).toThrow(
      'text length',
    );
  });

  it('gives valid events or a UserFacingError for a mutated file', () => {
    const insertion = fc.oneof(
      fc.string({ maxLength: 4 }),
      fc.constantFrom('\n', ':', ';', '=', '-', '999'),
    );

    fc.assert(
      fc.property(fc.nat(CLEAN_TEXT.length), fc.nat(12), insertion, (index, deleteCount, text) => {
        try {
          const { events } = parseIcsCalendar(
            CLEAN_TEXT.slice(0, index) + text + CLEAN_TEXT.slice(index + deleteCount),
          );
          return events.every(({ startsAt, endsAt }) => startsAt <= endsAt);
        } catch (error) {
          return error instanceof UserFacingError;
        }
      }),
      { numRuns: 300 },
    );
  });
});
