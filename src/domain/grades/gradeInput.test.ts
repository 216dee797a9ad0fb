import {
  createGradeItemForm,
  isGradeExpected,
  parseBoundaries,
  parseCredits,
  parseScore,
} from './gradeInput';

describe('parseScore', () => {
  it.each([
    ['64,5', '', { points: 64.5, maxPoints: null }],
    [' 64.5 % ', '', { points: 64.5, maxPoints: null }],
    ['٦٤٫٥', '', { points: 64.5, maxPoints: null }],
    ['0', '', { points: 0, maxPoints: null }],
    ['18', '25', { points: 18, maxPoints: 25 }],
    ['17,5 / 25', '', { points: 17.5, maxPoints: 25 }],
    ['', '25', null],
  ])('reads "%s" out of "%s"', (pointsText, maxPointsText, expected) => {
    expect(parseScore({ pointsText, maxPointsText })).toEqual({ value: expected });
  });

  it.each([
    ['abc', ''],
    ['-5', ''],
    ['101', ''],
    ['1e1', ''],
    ['6,4,5', ''],
    ['1/2/3', ''],
    ['26', '25'],
    ['0', '0'],
    ['1', '1,000'],
  ])('refuses "%s" out of "%s"', (pointsText, maxPointsText) => {
    expect(parseScore({ pointsText, maxPointsText })).toEqual({ errorMessage: expect.any(String) });
  });
});

it('refuses a boundary that is not below the previous one', () => {
  expect(parseBoundaries(['70', '70'])).toEqual([
    { value: 70 },
    { errorMessage: 'This must be lower than the 70 above.' },
  ]);
});

it.each([
  ['7,5', { value: 7.5 }],
  ['', { value: null }],
  ['2000', { errorMessage: 'Enter a number from 0 to 360.' }],
])('parses the credits "%s"', (text, expected) => {
  expect(parseCredits(text)).toEqual(expected);
});

describe('createGradeItemForm', () => {
  it.each([
    ['Essay (40%)', '40'],
    ['Essay (40%) on tariffs', '40'],
    ['Quiz [12,5 % of grade]', '12.5'],
    ['Report, worth 30% overall', '30'],
    ['Essay 2 - 25%', '25'],
    ['Coursework 1 (2000 words, 50%)', '50'],
    ['Essay - 40% of the module mark', '40'],
    ['Essay (2000 words +/-10%)', ''],
    ['Essay (2000 words +/- 10%)', ''],
    ['Is 2% inflation right? (60%)', '60'],
    ['Is 2% inflation right?', ''],
    ['Essay (140%)', ''],
  ])('prefills the weight of "%s" with "%s"', (title, expectedText) => {
    expect(createGradeItemForm({ title, parts: [] }).weightText).toBe(expectedText);
  });

  it('prefers a stored weight to the title', () => {
    expect(createGradeItemForm({ title: 'Essay (40%)', weight: 0, parts: [] }).weightText).toBe(
      '0',
    );
  });
});

it.each([
  ['Essay', '2027-02-02', true],
  ['Essay', '2027-02-03', false],
  ['Essay', null, false],
  ['Essay (40%)', '2027-03-01', true],
])('on 3 February, for "%s" due on %s, isGradeExpected is %s', (title, date, expected) => {
  expect(isGradeExpected({ title, date }, '2027-02-03')).toBe(expected);
});
