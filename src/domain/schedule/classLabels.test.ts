import { buildClass } from '@test/support/classFixtures';

import { getClassTopic } from './classLabels';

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
