import { findDeliverables } from './findDeliverables';
import { buildOutline } from '../parsing/buildOutline';
import { parseBlocks } from '../parsing/parseBlocks';

const parseDeliverables = (...lines) =>
  findDeliverables(buildOutline(parseBlocks(['**Coursework**', ...lines].join('\n\n'))));
const listTexts = (...lines) => parseDeliverables(...lines).map(({ text }) => text);

describe('findDeliverables', () => {
  it('reads the word count and weight of a labelled part', () => {
    const [first] = parseDeliverables('Part A: Causes (800 words, 40%)', 'Part B: Effects');

    expect(first).toMatchObject({
      partName: 'Part A',
      text: 'Causes',
      wordCount: 800,
      marksLabel: '40% of marks',
    });
  });

  it('does not read a rate as a weight', () => {
    const [first] = parseDeliverables('1. Find the yield at 5% interest.', '2. Find the price.');

    expect(first.marksLabel).toBeNull();
  });

  it('splits a part into the tasks of its table', () => {
    const texts = listTexts(
      '## Part 1',
      '| Task 1 | Load the data |',
      '| Task 2 | Plot the trend |',
      '## Part 2',
      'Reflect on your method.',
    );

    expect(texts).toEqual(['Load the data', 'Plot the trend', 'Reflect on your method']);
  });

  it('numbers questions that Word wrote as "1."', () => {
    const deliverables = parseDeliverables('1. What is a mole?', '1. What is a bond?');

    expect(deliverables.map(({ partName }) => partName)).toEqual(['Question 1', 'Question 2']);
  });

  it('takes the instruction that follows a question’s scenario', () => {
    const [text] = listTexts(
      '1. A cart rolls downhill. Derive its final speed.',
      '2. Prove the theorem again.',
    );

    expect(text).toBe('Derive its final speed');
  });

  it('finds a list of topics by its lead-in', () => {
    expect(listTexts('Your report should cover:', '- Staff turnover', '- Pay')).toEqual([
      'Staff turnover',
      'Pay',
    ]);
  });

  it('finds the sections of a paper in bold headings', () => {
    const texts = listTexts(
      '**Introduction**',
      'The aim.',
      '**Method**',
      'The steps.',
      '**Results**',
      'The numbers.',
    );

    expect(texts).toEqual(['Introduction', 'Method', 'Results']);
  });

  it('does not take the brief’s own introduction for a section', () => {
    const texts = listTexts(
      '## Introduction',
      'Bees are in decline.',
      '## Poster',
      'One sheet.',
      '## Video',
      'Two minutes.',
    );

    expect(texts).toEqual(['Poster', 'Video']);
  });

  it('ignores a list of formatting rules', () => {
    expect(listTexts('1. Use Arial.', '2. Add page numbers.', '3. Do not use colour.')).toEqual([]);
  });

  it('ignores a heading that asks the student’s own question', () => {
    expect(listTexts('**Can I work with a friend?**', 'No.')).toEqual([]);
  });

  it('ignores a list of objectives', () => {
    const texts = listTexts(
      '## Objectives',
      '- Measure the constant',
      '- Compare two methods',
      '## Poster',
      '## Video',
    );

    expect(texts).toEqual(['Poster', 'Video']);
  });

  it('finds what a question requires under its own subheading', () => {
    const [text] = listTexts(
      'Question 1',
      'Sales 120,000',
      'REQUIRED:',
      'Compute the taxable profit.',
      'Question 2',
    );

    expect(text).toBe('Compute the taxable profit');
  });

  it('ignores a list of examples', () => {
    expect(
      listTexts('Past students chose, for example:', '- Compare two rivers', '- Map a salt marsh'),
    ).toEqual([]);
  });

  it('turns alternative questions into one choice', () => {
    const texts = listTexts(
      'Answer one of the following questions:',
      '1. Is art useful?',
      '2. Is truth relative?',
    );

    expect(texts).toEqual(['Choose one of the two questions']);
  });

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

  it('adds something to hand in that only prose mentions', () => {
    const texts = listTexts(
      '1. Find the load.',
      '2. Find the stress.',
      '3. Find the strain.',
      'You must record a short video.',
    );

    expect(texts.at(-1)).toBe('record a short video');
  });
});
