import { buildIcsEvent, buildIcsText } from '@test/support/buildIcsText';

import { parseIcsCalendar } from './parseIcsCalendar';

const START = 'DTSTART;TZID=Europe/Paris:20261019T090000';

function listStartTimes(...events) {
  return parseIcsCalendar(buildIcsText(...events)).events.map(({ startsAt }) =>
    startsAt.toISOString().slice(5, 16),
  );
}

const buildSeries = (rule, ...lines) => buildIcsEvent('UID:1', START, `RRULE:${rule}`, ...lines);

describe('recurrence', () => {
  it('keeps the clock time when daylight saving ends', () => {
    expect(listStartTimes(buildSeries('FREQ=WEEKLY;COUNT=2'))).toEqual([
      '10-19T07:00',
      '10-26T08:00',
    ]);
  });

  it('keeps the clock time when daylight saving starts in the south', () => {
    const event = buildIcsEvent(
      'DTSTART;TZID=Australia/Sydney:20260928T140000',
      'RRULE:FREQ=WEEKLY;COUNT=2',
    );

    expect(listStartTimes(event)).toEqual(['09-28T04:00', '10-05T03:00']);
  });

  it.each(['20261026', '20261026T080000Z', '20261026T090000'])(
    'includes the occurrence at UNTIL=%s',
    (until) => {
      expect(listStartTimes(buildSeries(`FREQ=WEEKLY;UNTIL=${until}`))).toHaveLength(2);
    },
  );

  it.each([':20261026T080000Z', ';VALUE=DATE:20261026', ';TZID=Europe/Paris:20261026T000000'])(
    'omits the occurrence at EXDATE%s',
    (suffix) => {
      expect(listStartTimes(buildSeries('FREQ=WEEKLY;COUNT=3', `EXDATE${suffix}`))).toEqual([
        '10-19T07:00',
        '11-02T08:00',
      ]);
    },
  );

  it('adds the occurrence at RDATE', () => {
    expect(listStartTimes(buildIcsEvent(START, 'RDATE:20261021T100000Z'))).toEqual([
      '10-19T07:00',
      '10-21T10:00',
    ]);
  });

  it('moves an occurrence that has a RECURRENCE-ID', () => {
    const override = buildIcsEvent(
      'UID:1',
      'RECURRENCE-ID:20261026T080000Z',
      'DTSTART:20261027T150000Z',
    );

    expect(listStartTimes(override, buildSeries('FREQ=WEEKLY;COUNT=2'))).toEqual([
      '10-19T07:00',
      '10-27T15:00',
    ]);
  });

  it('omits one cancelled occurrence', () => {
    const override = buildIcsEvent('UID:1', 'RECURRENCE-ID:20261026T080000Z', 'STATUS:CANCELLED');

    expect(listStartTimes(buildSeries('FREQ=WEEKLY;COUNT=2'), override)).toEqual(['10-19T07:00']);
  });

  it.each([
    ['FREQ=WEEKLY;BYDAY=TH,TU;COUNT=3', ['10-20T07:00', '10-22T07:00', '10-27T08:00']],
    ['FREQ=WEEKLY;INTERVAL=2;COUNT=2', ['10-19T07:00', '11-02T08:00']],
    ['FREQ=DAILY;BYDAY=MO,FR;COUNT=3', ['10-19T07:00', '10-23T07:00', '10-26T08:00']],
    ['FREQ=MONTHLY;BYDAY=3MO;COUNT=2', ['10-19T07:00', '11-16T08:00']],
    ['FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', []],
    ['FREQ=DAILY;INTERVAL=7;BYDAY=TU', []],
    ['FREQ=DAILY;INTERVAL=999999999999', ['10-19T07:00']],
  ])('expands %s', (rule, expectedTimes) => {
    expect(listStartTimes(buildSeries(rule))).toEqual(expectedTimes);
  });

  it('ends an endless series after a year', () => {
    expect(listStartTimes(buildSeries('FREQ=WEEKLY'))).toHaveLength(53);
  });

  it('refuses a rule that repeats within a day', () => {
    expect(() => listStartTimes(buildSeries('FREQ=SECONDLY'))).toThrow(
      'FREQ must be DAILY or longer',
    );
  });

  it('refuses a file of rules that no day matches', () => {
    const series = Array(100).fill(buildSeries('FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=300'));

    expect(() => listStartTimes(...series)).toThrow('Recurrence expansion exceeds');
  });

  describe('occurrence limit', () => {
    const series = Array(50).fill(
      buildIcsEvent('DTSTART:20261019T090000Z', 'RRULE:FREQ=DAILY;COUNT=1000'),
    );

    it('reads 50,000 occurrences', () => {
      expect(listStartTimes(...series)).toHaveLength(50_000);
    });

    it('refuses 50,001 occurrences', () => {
      expect(() => listStartTimes(...series, buildIcsEvent(START))).toThrow(
        'Occurrence count exceeds 50000',
      );
    });
  });
});
