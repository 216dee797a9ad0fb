import { getUsualCalendarSystem } from './matchCalendarSystem';

it.each([
  ['GB', 'uk-semesters'],
  ['US', 'us-semesters'],
  ['NL', 'nl-quarters'],
  ['AU', 'au-semesters'],
  ['BR', 'general-southern-semesters'],
  ['FR', 'general-semesters'],
  [null, 'general-semesters'],
])('the usual system in %s is %s', (regionCode, expectedId) => {
  expect(getUsualCalendarSystem(regionCode)).toBe(expectedId);
});
