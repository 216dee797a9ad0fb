import fc from 'fast-check';

import { sumMinutes } from '../plan';
import { splitStep } from './splitStep';

describe('splitStep', () => {
  it.each([
    ['Find six sources', 'Open the reading list and save one article'],
    ['Draft Part A: the theory', 'Type the heading “The theory” and three rough bullet points'],
    ['Answer Question 2: find the limit', 'Copy out what you’re given and what you’re asked for'],
    [
      'Revise the essay against the brief',
      'Open the brief beside your work and tick off one requirement',
    ],
    ['slides', 'Start a file called “Slides” and list what it must include'],
    ['ethics form', 'Write “Ethics form” on a page and list what it involves'],
  ])('starts %j with a first move that suits it', (title, expectedTitle) => {
    expect(splitStep({ title, estimatedMinutes: 60 })[0].title).toBe(expectedTitle);
  });

  it('starts any step with five minutes', () => {
    fc.assert(
      fc.property(fc.string({ minLength: 1 }), (title) => {
        expect(splitStep({ title, estimatedMinutes: 60 })[0].estimatedMinutes).toBe(5);
      }),
    );
  });

  it.each([15, 30, 45, 180, 270])('divides %i minutes exactly', (estimatedMinutes) => {
    expect(sumMinutes(splitStep({ title: 'Draft the method', estimatedMinutes }))).toBe(
      estimatedMinutes,
    );
  });
});
