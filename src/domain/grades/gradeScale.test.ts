import { formatAverage } from './formatGrades';
import { getGradeScale, getRegionalScaleId } from './gradeScale';

it.each([
  ['GB', 69.99, '69.9% · 2:1'],
  ['GB', 39, '39% · Fail'],
  ['US', 90, '90% · A−'],
  ['AU', 85, '85% · High Distinction'],
  ['ZA', 64.1, '64.1%'],
  [null, 64, '64%'],
])('in region %s, shows %d as %s', (regionCode, average, expected) => {
  expect(formatAverage(average, getGradeScale(getRegionalScaleId(regionCode), {}))).toBe(expected);
});

it('applies edited boundaries', () => {
  const scale = getGradeScale('australia', { australia: [80, 70, 60, 50] });

  expect(formatAverage(80, scale)).toBe('80% · High Distinction');
});
