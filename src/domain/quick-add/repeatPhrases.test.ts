import { OPTIONS, parseDeadline } from '@test/support/quickAddFixtures';

import { parseQuickAdd } from './parseQuickAdd';
import { removeSpans } from './quickAddResult';
import { formatRepeatRule } from '../todos/repeatRule';

describe.each([
  ['problem set every friday 11:59pm', 'Every Friday', 'problem set'],
  ['quiz due every other tue', 'Every other Tuesday', 'quiz'],
  ['reading weekly', 'Every Friday', 'reading'],
  ['weekly reading thursday', 'Every Thursday', 'reading'],
  ['weekly quiz every monday', 'Every Monday', 'weekly quiz'],
  ['log fortnightly starting 10 feb', 'Every other Wednesday', 'log'],
  ['vocab every mon, wed and fri', 'Every Mon, Wed and Fri', 'vocab'],
  ['vocab on tuesdays and thursdays', 'Every Tue and Thu', 'vocab'],
  ['vocab every day', 'Every day', 'vocab'],
  ['quiz every fri until 12 march', 'Every Friday', 'quiz'],
  ['quiz every fri at 5 from 12 feb till week 8', 'Every Friday', 'quiz'],
  ['quiz every fri until easter', 'Every Friday', 'quiz until easter'],
  ['go through notes every fri', 'Every Friday', 'go through notes'],
  ['quiz weekly 5pm', 'Every Friday', 'quiz'],
  ['read before every Contract Law seminar', 'Before each seminar', 'read'],
  ['print slides before each law class', 'Before each class', 'print slides'],
  ['read before every lab', 'Never', 'read before every lab'],
  ['tidy mondays lecture notes', 'Never', 'tidy mondays lecture notes'],
  ['read every chapter', 'Never', 'read every chapter'],
  ['rent every month', 'Never', 'rent every month'],
])('"%s"', (text, expectedRule, expectedTitle) => {
  it(`has the rule "${expectedRule}"`, () => {
    expect(formatRepeatRule(parseQuickAdd(text, OPTIONS).repeatRule)).toBe(expectedRule);
  });

  it(`has the title "${expectedTitle}"`, () => {
    expect(removeSpans(text, parseQuickAdd(text, OPTIONS).spans)).toBe(expectedTitle);
  });
});

it.each([
  ['read ch 3 before next seminar', '2027-02-05 11:00'],
  ['read ch 3 for the next lecture', '2027-02-03 14:00'],
  ['read ch 3 before next law lecture', '2027-02-04 09:00'],
  ['law204 prep by next class', '2027-02-04 09:00'],
  ['read ch 3 before next lab', undefined],
  ['quiz every friday at 5', '2027-02-03 17:00'],
  ['quiz every mon 9.30', '2027-02-04 09:30'],
  ['quiz every fri until 12 march 5pm', '2027-02-03 17:00'],
  ['quiz every fri until 12 march from 12 feb', '2027-02-12'],
  ['quiz every fri at 5 from 12 feb', '2027-02-12 17:00'],
  ['read John 3:16 every sunday', undefined],
])('reads the deadline of "%s" as %s', (text, expectedDeadline) => {
  expect(parseDeadline(text)).toBe(expectedDeadline);
});

it.each([
  ['quiz every fri until 12 march', '2027-03-12'],
  ['quiz every sun thru week 8', '2027-03-07'],
  ['read before every seminar until 1 march', '2027-03-01'],
  ['quiz every fri until 5pm', undefined],
])('reads the end of "%s" as %s', (text, expectedEndDate) => {
  expect(parseQuickAdd(text, OPTIONS).repeatRule.endDate).toBe(expectedEndDate);
});

it('takes the next class from the default module', () => {
  expect(parseDeadline('read before next lecture', { defaultModuleId: 'law' })).toBe(
    '2027-02-04 09:00',
  );
});

it.each([
  ['read before every seminar', 'law'],
  ['read before every lecture', null],
])('infers the module of "%s" as %s', (text, expectedModuleId) => {
  expect(parseQuickAdd(text, OPTIONS).moduleId).toBe(expectedModuleId);
});
