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
