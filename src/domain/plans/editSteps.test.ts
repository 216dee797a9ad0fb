import { buildStep } from '@test/support/planningFixtures';

import { applyStepEdit } from './editSteps';
import { sumMinutes } from './plan';
import { splitStep } from '../step-splitting/splitStep';

const TODAY = '2027-02-03';
const STEPS = [buildStep('a'), buildStep('b'), buildStep('c', { dueDate: '2027-02-14' })];
const INPUT = { title: 'Ask the tutor', estimatedMinutes: 15, dueDate: '2027-02-07' };

const listEditedSteps = (edit) =>
  applyStepEdit(STEPS, edit).map(({ id, dueDate }) => `${id} ${dueDate.slice(8)}`);

describe('applyStepEdit', () => {
  it('adds a step at the end of its week', () => {
    expect(listEditedSteps({ type: 'add', stepId: 'd', input: INPUT })).toEqual([
      'a 07',
      'b 07',
      'd 07',
      'c 14',
    ]);
  });

  it('moves a step to another week', () => {
    const input = { ...INPUT, dueDate: '2027-02-21' };

    expect(listEditedSteps({ type: 'update', stepId: 'a', input })).toEqual([
      'b 07',
      'c 14',
      'a 21',
    ]);
  });

  it('swaps neighbours within a week', () => {
    expect(listEditedSteps({ type: 'reorder', stepId: 'b', offset: -1, today: TODAY })).toEqual([
      'b 07',
      'a 07',
      'c 14',
    ]);
  });

  it('moves the last step of a week down into the next', () => {
    expect(listEditedSteps({ type: 'reorder', stepId: 'b', offset: 1, today: TODAY })).toEqual([
      'a 07',
      'b 14',
      'c 14',
    ]);
  });

  it('does not move a step up into a past week', () => {
    const edit = { type: 'reorder', stepId: 'c', offset: -1, today: '2027-02-10' };

    expect(applyStepEdit(STEPS, edit)).toEqual(STEPS);
  });

  describe('on a split step', () => {
    const step = { ...STEPS[0], substeps: splitStep(STEPS[0]) };
    const listSubsteps = (changes) =>
      applyStepEdit([step], { type: 'update', stepId: 'a', input: { ...step, ...changes } })[0]
        .substeps;

    it('removes the substeps when the title changes', () => {
      expect(listSubsteps({ title: 'Email the tutor' })).toEqual([]);
    });

    it('rescales the substeps when the estimate changes', () => {
      expect(sumMinutes(listSubsteps({ estimatedMinutes: 115 }))).toBe(115);
    });

    it('keeps the substeps when the week changes', () => {
      expect(listSubsteps({ dueDate: '2027-02-14' })).toEqual(step.substeps);
    });
  });

  it('restores a deleted step to its position', () => {
    const remainingSteps = applyStepEdit(STEPS, { type: 'delete', stepId: 'a' });

    expect(
      applyStepEdit(remainingSteps, { type: 'restore', stepId: 'a', step: STEPS[0], index: 0 }),
    ).toEqual(STEPS);
  });

  it.each([' ', 'x'.repeat(601)])('rejects invalid title %#', (title) => {
    expect(() =>
      applyStepEdit(STEPS, { type: 'update', stepId: 'a', input: { ...INPUT, title } }),
    ).toThrow('title must have 1 to 600 characters');
  });

  it('ticks one substep', () => {
    const splitSteps = applyStepEdit(STEPS, {
      type: 'setSubsteps',
      stepId: 'a',
      substeps: splitStep(STEPS[0]),
    });

    const [{ substeps }] = applyStepEdit(splitSteps, {
      type: 'toggleSubstep',
      stepId: 'a',
      substepIndex: 1,
    });

    expect(substeps.map(({ isCompleted }) => isCompleted)).toEqual([
      false,
      true,
      false,
      false,
      false,
    ]);
  });
});
