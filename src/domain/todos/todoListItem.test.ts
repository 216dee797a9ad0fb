import { buildTodo, buildTodoListItem } from '@test/support/buildTodo';

import { buildTodoListItems, getTodoLabels } from './todoListItem';
import { createDateFormatter } from '../text/dateFormatter';

const NOW = new Date(2027, 1, 3, 10, 24);

function getLabels(overrides) {
  return getTodoLabels(buildTodoListItem(overrides), NOW, createDateFormatter('en-GB'));
}

describe('getTodoLabels', () => {
  it.each([
    ['Cancelled', 'none', { dueDate: '2027-02-02', isCancelled: true }],
    ['Yesterday', 'overdue', { dueDate: '2027-02-02' }],
    ['Tomorrow 12:00', 'soon', { dueDate: '2027-02-04', dueAt: new Date(2027, 1, 4, 12) }],
    ['Fri', 'none', { dueDate: '2027-02-05' }],
    ['16 Feb', 'none', { dueDate: '2027-02-16', dueAt: new Date(2027, 1, 16, 12) }],
    ['12 days to exam', 'none', { examStartsAt: new Date(2027, 1, 15, 9, 30) }],
    ['1 day to exam', 'none', { examStartsAt: new Date(2027, 1, 4, 9) }],
    ['Exam today', 'none', { examStartsAt: new Date(2027, 1, 3, 14) }],
  ])('returns the label "%s" with emphasis %s', (text, emphasis, overrides) => {
    expect(getLabels(overrides).dueLabel).toEqual({ text, emphasis });
  });

  it('moves the countdown to the caption when there is also a deadline', () => {
    const { caption } = getLabels({
      description: 'Revision',
      dueDate: '2027-02-05',
      examStartsAt: new Date(2027, 1, 15),
    });

    expect(caption).toBe('Revision · 12 days to exam');
  });

  it('gives a completed item no label', () => {
    expect(getLabels({ dueDate: '2027-02-02', completedAt: NOW }).dueLabel).toBeNull();
  });
});

it('marks a to-do as weighted if only its title states the weight', () => {
  const items = buildTodoListItems({
    todos: [buildTodo({ title: 'Quiz (2%)' })],
    steps: [],
    modules: [],
    progressByTodoId: new Map(),
    weightsByTodoId: new Map(),
  });

  expect(items).toMatchObject([{ isWeighted: true }]);
});
