import { buildTodo } from '@test/support/buildTodo';

import { describeTodoReminders } from './describeTodoReminders';
import { createDateFormatter } from '../text/dateFormatter';

const NOW = new Date(2027, 1, 3, 10, 24);
const SETTINGS = { isRecallEnabled: false, disabledReminderKinds: ['reading'] };

describe('describeTodoReminders', () => {
  it.each([
    [
      '14, 7, 3 and 1 days before, and on the morning',
      { type: 'assignment', dueDate: '2027-02-26' },
    ],
    ['Daily in the week before the exam', { type: 'revision', examStartsAt: new Date(2027, 4, 1) }],
    ['On the morning it’s due', { type: 'revision', dueDate: '2027-02-26' }],
    ['Link an exam to count down to it', { type: 'revision' }],
    ['Add a date to get a reminder', { type: 'task' }],
    ['Reminder: Tomorrow at 09:00', { type: 'task', dueDate: '2027-02-04' }],
    ['Due too soon for a reminder', { dueDate: '2027-02-03', dueAt: new Date(2027, 1, 3, 11) }],
    [
      'On the morning it’s due, and daily before the exam',
      { type: 'revision', dueDate: '2027-02-05', examStartsAt: new Date(2027, 4, 1) },
    ],
    [
      'In the days before each one is due',
      { type: 'assignment', dueDate: '2027-02-05', isRepeating: true },
    ],
    ['Choose a new date to get a reminder', { type: 'task', dueDate: '2027-02-02' }],
    ['These reminders are switched off in Settings', { type: 'reading', dueDate: '2027-02-26' }],
  ])('returns "%s"', (expectedText, overrides) => {
    expect(
      describeTodoReminders(buildTodo(overrides), SETTINGS, NOW, createDateFormatter('en-GB')),
    ).toBe(expectedText);
  });
});
