import { findAdjacentWeeks, listModuleSections } from './moduleWeeks';

const WEEKS = [
  ['autumn-1', 'autumn', true],
  ['vacation', null, false],
  ['spring-1', 'spring', true],
  ['reading', 'spring', false],
  ['spring-2', 'spring', true],
].map(([id, termId, isTeaching], index) => ({
  id,
  termId,
  termName: termId,
  isTeaching,
  startDate: `2027-0${index + 1}-01`,
}));
const [, , FIRST_SPRING_WEEK] = WEEKS;

function buildSpringModule(noteWeekIds) {
  return { weeks: WEEKS, termIds: ['spring'], noteWeekIds };
}

it.each([
  [[], ['spring-1', 'spring-2']],
  [['vacation'], ['vacation', 'spring-1']],
])('lists the weeks of a module with notes in %j', (noteWeekIds, expected) => {
  const sections = listModuleSections(buildSpringModule(noteWeekIds), FIRST_SPRING_WEEK);

  expect(sections.flatMap(({ weeks }) => weeks.map(({ id }) => id))).toEqual(expected);
});

it.each([
  [[], { previousId: undefined, nextId: 'spring-2' }],
  [['vacation', 'reading'], { previousId: 'vacation', nextId: 'reading' }],
])('finds the adjacent weeks of a module with notes in %j', (noteWeekIds, expected) => {
  const { previous, next } = findAdjacentWeeks(buildSpringModule(noteWeekIds), FIRST_SPRING_WEEK);

  expect({ previousId: previous?.id, nextId: next?.id }).toEqual(expected);
});
