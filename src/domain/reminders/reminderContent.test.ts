import { buildExam } from '@test/support/examFixtures';

import { getNotificationContent } from './reminderContent';
import { createDateFormatter } from '../text/dateFormatter';

function getExamReminderBody(examOverrides) {
  const reminder = {
    kind: 'exam',
    fireAt: new Date(2027, 1, 14, 18),
    subject: { type: 'exam', exam: buildExam(examOverrides) },
  };
  return getNotificationContent([reminder], [], createDateFormatter('en-GB')).body;
}

describe('getNotificationContent for an exam', () => {
  it('includes the time before the location', () => {
    expect(getExamReminderBody({ location: 'Sports Hall' })).toBe('09:30 · Sports Hall');
  });

  it('asks the student to check the time of an all-day exam', () => {
    expect(getExamReminderBody({ isAllDay: true })).toBe('Check the start time');
  });
});
