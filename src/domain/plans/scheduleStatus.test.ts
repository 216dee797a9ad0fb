import { buildStep, buildWeeks } from '@test/support/planningFixtures';

import { getScheduleStatus } from './scheduleStatus';

const WEEKS = buildWeeks('TTT');
const SCHEDULE = {
  steps: [buildStep('a'), buildStep('b', { dueDate: '2027-02-14' })],
  dueDate: '2027-02-16',
  scheduledDueDate: '2027-02-16',
};

describe('getScheduleStatus', () => {
  it('is on schedule until a step’s day has ended', () => {
    expect(getScheduleStatus(SCHEDULE, WEEKS, '2027-02-07')).toEqual({
      kind: 'scheduled',
      finishDate: '2027-02-14',
      spareDayCount: 2,
    });
  });

  it('is behind the day after', () => {
    expect(getScheduleStatus(SCHEDULE, WEEKS, '2027-02-08')).toEqual({
      kind: 'behind',
      overdueStepCount: 1,
    });
  });

  it('does not warn a student who reaches the last step on its day', () => {
    const steps = [buildStep('a', { state: 'done' }), SCHEDULE.steps[1]];

    expect(getScheduleStatus({ ...SCHEDULE, steps }, WEEKS, '2027-02-14').kind).toBe('scheduled');
  });

  it('reports a week whose hours do not fit', () => {
    const steps = [buildStep('a', { estimatedMinutes: 1140 })];

    expect(getScheduleStatus({ ...SCHEDULE, steps }, WEEKS, '2027-02-06')).toEqual({
      kind: 'overloaded',
      minutes: 1140,
      dayCount: 2,
    });
  });

  it.each([
    ['deadlineMoved', { dueDate: '2027-03-01' }, '2027-02-03'],
    ['deadlinePassed', {}, '2027-02-17'],
    ['urgent', { steps: SCHEDULE.steps.slice(1) }, '2027-02-14'],
    ['stepsCompleted', { steps: [buildStep('a', { state: 'done' })] }, '2027-02-17'],
  ])('reports %s', (expectedKind, changes, today) => {
    expect(getScheduleStatus({ ...SCHEDULE, ...changes }, WEEKS, today).kind).toBe(expectedKind);
  });
});
