import { findProseDeliverables } from './findProseDeliverables';
import { parseBlocks } from '../parsing/parseBlocks';

const listTexts = (paragraph) =>
  findProseDeliverables(parseBlocks(paragraph)).map(({ text }) => text);

describe('findProseDeliverables', () => {
  it('splits a sentence with several commands', () => {
    expect(
      listTexts('You should describe each vase, compare their glazes, and explain the difference.'),
    ).toEqual(['describe each vase', 'compare their glazes', 'explain the difference']);
  });

  it('splits a sentence that lists sections', () => {
    expect(listTexts('It must include a summary, a budget and a timeline.')).toEqual([
      'a summary',
      'a budget',
      'a timeline',
    ]);
  });

  it('keeps the commas inside one item of a list', () => {
    const texts = listTexts(
      'It must include a summary, a budget, a sales, pricing and staffing plan, a map, and a timeline.',
    );

    expect(texts[2]).toBe('a sales, pricing and staffing plan');
  });

  it.each([
    ['"Could you please draft the defence? It is urgent."', 'draft the defence'],
    ['It should reconstruct Hume’s argument.', 'reconstruct Hume’s argument'],
    ['Begin by reading it aloud and annotating its form.', 'read it aloud and annotate its form'],
    ['You will hand in a datasheet.', 'a datasheet'],
    ['This should be followed by an analysis of costs.', 'an analysis of costs'],
    ['Test for outliers.', 'Test for outliers'],
    ['Since wages are skewed, plot their logarithm.', 'plot their logarithm'],
    ['Read R (Smith) v Jones in full.', 'Read R (Smith) v Jones in full'],
  ])('reads %j as %j', (sentence, expectedText) => {
    expect(listTexts(sentence)).toEqual([expectedText]);
  });

  it('ignores a command that names no subject', () => {
    expect(listTexts('Read the whole document first. You must do three things.')).toEqual([]);
  });

  it('finds the task inside "in which you"', () => {
    expect(listTexts('Write a paper in which you compare two sonnets.').at(-1)).toBe(
      'compare two sonnets',
    );
  });

  it('does not take a copy for a further thing to hand in', () => {
    expect(listTexts('Submit a paper copy of the report.')).toEqual([]);
  });

  it('splits the clauses that say what a report does', () => {
    expect(
      listTexts('Write a report that describes the site and assesses the flood risk.').slice(1),
    ).toEqual(['describe the site', 'assess the flood risk']);
  });
});
