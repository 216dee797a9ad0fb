import { removeUnusedBounds } from './flashcard';

it('opens only the end of a range whose week has no note', () => {
  const range = { moduleIds: ['law'], firstWeekDate: '2027-01-25', lastWeekDate: '2027-02-01' };

  const result = removeUnusedBounds(range, [{ moduleId: 'law', weekStartDate: '2027-02-01' }]);

  expect(result).toEqual({ moduleIds: ['law'], firstWeekDate: null, lastWeekDate: '2027-02-01' });
});
