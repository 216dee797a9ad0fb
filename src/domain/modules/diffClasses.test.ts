import { diffClasses } from './diffClasses';

it('keeps the classes beyond the read range when the clock is a year behind', () => {
  const [readClass, unreadClass] = [new Date(2027, 0, 13), new Date(2027, 2, 17)].map(
    (startsAt, index) => ({
      id: `class-${index}`,
      moduleId: 'law',
      classType: 'lecture',
      location: null,
      source: 'calendar',
      startsAt,
      endsAt: startsAt,
    }),
  );
  const options = { source: 'calendar', isComplete: true, now: new Date(2026, 1, 3) };

  expect(diffClasses([readClass, unreadClass], [readClass], options).removedIds).toEqual([]);
});
