import { runToCompletion, sortInSteps } from './computation';

describe('sortInSteps', () => {
  it('sorts the keys as numbers', () => {
    expect(runToCompletion(sortInSteps([10, -1, 9], Number))).toEqual([-1, 9, 10]);
  });

  it('keeps the order of items with equal keys', () => {
    const computation = sortInSteps(['bb', 'c', 'aa'], ({ length }) => length);

    expect(runToCompletion(computation)).toEqual(['c', 'bb', 'aa']);
  });
});
