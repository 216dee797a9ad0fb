import { buildIcsEvent, buildIcsText } from './buildIcsText';

export const ALGEBRA_LAB = 'MATH101 Algebra Lab';
const ETHICS_SEMINAR = 'PHIL220 Ethics Seminar';
export const ETHICS_TEST = 'PHIL220 Ethics Class Test';
export const ICS_TEXT = buildIcsText(
  ...[
    ['MATH101 Algebra Lecture', '20261005', 10],
    [ALGEBRA_LAB, '20261006', 8],
    [ETHICS_SEMINAR, '20261007', 10],
    [ETHICS_TEST, '20261210', 1],
    ['Study day', '20261120', 1],
  ].map(([title, date, count]) =>
    buildIcsEvent(
      `UID:${date}`,
      `SUMMARY:${title}`,
      `DTSTART:${date}T100000`,
      `DTEND:${date}T110000`,
      `RRULE:FREQ=WEEKLY;COUNT=${count}`,
    ),
  ),
);
