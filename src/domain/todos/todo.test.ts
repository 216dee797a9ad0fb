import { buildTodo } from '@test/support/buildTodo';

import { validateTodoInput } from './todo';

describe('validateTodoInput', () => {
  it('joins a pasted title into one line', () => {
    expect(validateTodoInput(buildTodo({ title: ' Essay\n plan ' })).title).toBe('Essay plan');
  });

  it('rejects a blank title', () => {
    expect(() => validateTodoInput(buildTodo({ title: ' ' }))).toThrow('title must not be empty');
  });

  it('accepts a title of 500 characters', () => {
    expect(validateTodoInput(buildTodo({ title: 'a'.repeat(500) })).title).toHaveLength(500);
  });

  it('rejects a title of 501 characters', () => {
    expect(() => validateTodoInput(buildTodo({ title: 'a'.repeat(501) }))).toThrow('at most 500');
  });
});
