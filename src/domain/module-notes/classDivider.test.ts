import { getClassDivider } from './classDivider';
import { createDateFormatter } from '../text/dateFormatter';

const FORMATTER = createDateFormatter('en-GB');

function buildClass(moduleId, day) {
  return {
    moduleId,
    classType: 'Tutorial',
    startsAt: new Date(2027, 1, day, 13),
    endsAt: new Date(2027, 1, day, 14),
  };
}

const CLASSES = [buildClass('law', 1), buildClass('economics', 2), buildClass('economics', 5)];

it('has no divider for a module’s first class of the week', () => {
  expect(getClassDivider(CLASSES[1], CLASSES, FORMATTER)).toBeNull();
});

it('names a later class', () => {
  expect(getClassDivider(CLASSES[2], CLASSES, FORMATTER).label).toBe('Tutorial · Fri 5 Feb, 13:00');
});
