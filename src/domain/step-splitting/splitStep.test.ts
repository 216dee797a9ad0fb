import fc from 'fast-check';

import { splitStep } from './splitStep';
import { sumMinutes } from '../plans/plan';

describe('splitStep', () => {
  it.each([
    ['Find six sources', 'Open the reading list and save one article'],
    ['Draft Part A: the theory', 'Open your draft and type three rough bullet points for “Theory”'],
    ['Answer Question 2: find the limit', 'Copy out what you’re given and what you’re asked for'],
    [
      'Revise the essay against the brief',
      'Open the brief beside your work and tick off one requirement',
    ],
    ['slides', 'Open a blank slide and type your title'],
    ['Read the slides', 'Open it and skim the start and the end'],
    [
      'Explain how the tariff changed prices in the north',
      'Open your draft and type three rough bullet points',
    ],
    [
      'Answer Question 1: discuss the causes of the great famine',
      'Open your draft and type three rough bullet points',
    ],
    ['Draft the conclusion to the essay', 'Write your main finding in one sentence'],
    [
      'Implement the parser (Task 2)',
      'Open the project and note one input and its expected output',
    ],
    ['Proofread and submit the essay', 'Open the submission page and check what it asks for'],
    ['4. Prove the lemma', 'Copy out what you’re given and what you’re asked for'],
    ['Results', 'Open your draft and type three rough bullet points for “Results”'],
    ['ethics form', 'Jot down everything that it involves'],
  ])('starts %j with a substep that suits it', (title, expectedTitle) => {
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
