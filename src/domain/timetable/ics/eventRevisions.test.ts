import { buildIcsEvent, buildIcsText } from '@test/support/buildIcsText';

import { parseIcsCalendar } from './parseIcsCalendar';

/** Four Mondays at 09:00. The clocks go back after the second. */
const SERIES = [
  'DTSTART;TZID=Europe/London:20261012T090000',
  'RRULE:FREQ=WEEKLY;COUNT=4',
  'LOCATION:B12',
];

function buildRangeOverride(replacedDate, start, ...lines) {
  return [
    `RECURRENCE-ID;RANGE=THISANDFUTURE;TZID=Europe/London:${replacedDate}T090000`,
    `DTSTART;TZID=Europe/London:${start}`,
    ...lines,
  ];
}

/** Parses events that share one UID. */
function parseEvents(...events) {
  const text = buildIcsText(...events.map((lines) => buildIcsEvent('UID:1', ...lines)));
  return parseIcsCalendar(text).events;
}

function listUtcStarts(...events) {
  return parseEvents(...events).map(({ startsAt }) => startsAt.toISOString().slice(5, 16));
}

describe('RANGE=THISANDFUTURE', () => {
  it('moves the later occurrences to the same time on the clock', () => {
    const starts = listUtcStarts(SERIES, buildRangeOverride('20261019', '20261020T140000'));

    expect(starts).toEqual(['10-12T08:00', '10-20T13:00', '10-27T14:00', '11-03T14:00']);
  });

  it('gives each later occurrence the room of the nearest override before it', () => {
    const events = parseEvents(
      SERIES,
      buildRangeOverride('20261026', '20261026T090000', 'LOCATION:D1'),
      buildRangeOverride('20261012', '20261012T090000', 'LOCATION:C4'),
    );

    expect(events.map(({ location }) => location)).toEqual(['C4', 'C4', 'D1', 'D1']);
  });

  it('leaves an occurrence that has its own override', () => {
    const starts = listUtcStarts(SERIES, buildRangeOverride('20261019', '20261020T140000'), [
      'RECURRENCE-ID:20261026T090000Z',
      'DTSTART:20261030T100000Z',
    ]);

    expect(starts).toEqual(['10-12T08:00', '10-20T13:00', '10-30T10:00', '11-03T14:00']);
  });

  it('cancels the later occurrences', () => {
    const override = buildRangeOverride('20261019', '20261019T090000', 'STATUS:CANCELLED');

    const events = parseEvents(SERIES, override);

    expect(events.map(({ isCancelled }) => isCancelled)).toEqual([undefined, true, true, true]);
  });
});

describe('SEQUENCE', () => {
  const older = ['DTSTART:20261012T090000Z', 'SEQUENCE:9'];
  const newer = ['DTSTART:20261013T090000Z', 'SEQUENCE:10'];

  it.each([
    ['first', [newer, older]],
    ['last', [older, newer]],
  ])('keeps the highest revision when it comes %s', (_, events) => {
    expect(listUtcStarts(...events)).toEqual(['10-13T09:00']);
  });

  it('keeps the highest revision of a moved occurrence', () => {
    const recurrenceId = 'RECURRENCE-ID:20261012T080000Z';

    const starts = listUtcStarts(SERIES, [recurrenceId, ...newer], [recurrenceId, ...older]);

    expect(starts).toEqual(['10-13T09:00', '10-19T08:00', '10-26T09:00', '11-02T09:00']);
  });

  it('keeps different events that share a UID and a SEQUENCE', () => {
    expect(parseEvents(older, ['DTSTART:20261014T090000Z', 'SEQUENCE:9'], newer)).toHaveLength(3);
  });

  it('keeps the classes of a course that SEQUENCE numbers', () => {
    const events = [1, 2, 3, 4, 5].map((day) => [`DTSTART:2026100${day}`, `SEQUENCE:${day}`]);

    expect(parseEvents(...events)).toHaveLength(5);
  });
});
