import { buildClass } from '@test/support/classFixtures';

import { formatClassName, getClassTopic, shortenLocation, shortenTopic } from './classLabels';

describe('getClassTopic', () => {
  it.each([
    ['LAW204 Contract Law Lecture', null],
    ['LAW 204 - Contract Law - Lec A01', null],
    ['Contract Law Lecture 3: Breach of contract', 'Breach of contract'],
    ['Remedies - Contract Law', 'Remedies'],
    [null, null],
  ])('reduces %j to %j', (title, expectedTopic) => {
    const moduleClass = buildClass('2027-02-03T10:00', { title });

    expect(getClassTopic(moduleClass, { code: 'LAW204', title: 'Contract Law' })).toBe(
      expectedTopic,
    );
  });
});

it.each([
  ['[Required] Law204 Moot practice {Group B}', 'Moot practice'],
  ['[Online]', '[Online]'],
])('shortens the topic %j to %j', (topic, expectedTopic) => {
  expect(shortenTopic(topic, { code: 'LAW204', title: 'Contract Law' })).toBe(expectedTopic);
});

it.each([
  ['5th Floor Rm 512 North Tower', 'Rm 512'],
  ['Bentham House, Room B1.04', 'Room B1.04'],
  ['Anatomy Building, Lecture Theatre G29', 'Theatre G29'],
  ['Reading Room', 'Reading Room'],
])('shortens the location %j to %j', (location, expectedLocation) => {
  expect(shortenLocation(location)).toBe(expectedLocation);
});

describe('formatClassName', () => {
  it.each([
    ['Lab', 'Anatomy lab'],
    ['PBL', 'Anatomy PBL'],
  ])('formats the class type %s as "%s"', (classType, expectedName) => {
    expect(formatClassName({ classType }, { title: 'Anatomy' })).toBe(expectedName);
  });
});
