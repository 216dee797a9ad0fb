import { findCurrentOrNextClass, hasOverlap, listInactiveModules } from './classSchedule';

const createTime = (hour, minute = 0) => new Date(2027, 1, 3, hour, minute);
const buildClass = (id, startHour, endHour) => ({
  id,
  moduleId: id,
  startsAt: createTime(startHour),
  endsAt: createTime(endHour),
});

const LAB = buildClass('lab', 9, 13);
const TUTORIAL = buildClass('tutorial', 11, 12);
const LECTURE = buildClass('lecture', 13, 14);
const CLASSES = [LAB, TUTORIAL, LECTURE];

describe('findCurrentOrNextClass', () => {
  it.each([
    ['the next class before any starts', createTime(8), LAB],
    ['the later of two classes in progress', createTime(11, 30), TUTORIAL],
    ['the starting class when another ends', createTime(13), LECTURE],
    ['undefined after the last class', createTime(14), undefined],
  ])('returns %s', (_, now, expectedClass) => {
    expect(findCurrentOrNextClass(CLASSES, now)).toBe(expectedClass);
  });
});

describe('hasOverlap', () => {
  it('is true for a class during another', () => {
    expect(hasOverlap(TUTORIAL, CLASSES)).toBe(true);
  });

  it('is false for parallel sessions of one module', () => {
    expect(hasOverlap({ ...LECTURE, id: 'second-group' }, CLASSES)).toBe(false);
  });

  it('is false for a class that starts as another ends', () => {
    expect(hasOverlap(LECTURE, CLASSES)).toBe(false);
  });
});

describe('listInactiveModules', () => {
  const MODULES = ['lab', 'essay', 'project'].map((id) => ({ id }));

  it('returns the modules with neither a class nor a note', () => {
    const contents = { classes: [LAB], notes: [{ moduleId: 'essay' }] };

    expect(listInactiveModules(MODULES, contents)).toEqual([{ id: 'project' }]);
  });

  it('returns no module in a week without classes', () => {
    expect(listInactiveModules(MODULES, { classes: [], notes: [] })).toEqual([]);
  });
});
