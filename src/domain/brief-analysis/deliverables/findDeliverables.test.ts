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

  it('adds something to hand in that only prose mentions', () => {
    const texts = listTexts(
      '1. Find the load.',
      '2. Find the stress.',
      '3. Find the strain.',
      'You must record a short video.',
    );

    expect(texts.at(-1)).toBe('record a short video');
  });

  it('takes every subheading of a task section', () => {
    expect(
      listTexts('## Specification', '### Undo', 'One level.', '### Autosave', 'Every minute.'),
    ).toEqual(['Undo', 'Autosave']);
  });

  it('takes labelled paragraphs whose number the lead-in states', () => {
    expect(
      listTexts('The survey has two phases.', '*Pilot.* Five homes.', '*Rollout.* Fifty homes.'),
    ).toEqual(['Pilot', 'Rollout']);
  });

  it('follows the numbering of questions across headings', () => {
    const deliverables = parseDeliverables(
      '## Exercises',
      '1. Find the mass.',
      '## Problems',
      '2. Find the speed.',
      '3. Find the force.',
    );

    expect(deliverables.map(({ partName }) => partName)).toEqual([
      'Question 1',
      'Question 2',
      'Question 3',
    ]);
  });

  it('expands an abbreviated part label', () => {
    expect(parseDeliverables('## M1: Pitch', '## M2: Demo')[0].partName).toBe('Milestone 1');
  });

  it('ignores a list of clicks', () => {
    expect(
      listTexts('1. Open the workbook.', '2. Select the second sheet.', '3. Click Run.'),
    ).toEqual([]);
  });

  it('omits sections that take no work', () => {
    expect(
      listTexts('It must include:', '- Title', '- Findings', '- Discussion', '- Appendices'),
    ).toEqual(['Findings', 'Discussion']);
  });

  it('reads an unknown verb in a list of commands as a command', () => {
    const deliverables = parseDeliverables(
      '- Build the rig',
      '- Test the rig',
      '- Swap wheels for skids',
      '- Compare the runs',
    );

    expect(deliverables[2].activity).toBe('other');
  });

  it('keeps the description of a bare name', () => {
    expect(
      parseDeliverables('Sound (5 marks): music and effects.', 'Menus (5 marks): two screens.')[0]
        .description,
    ).toBe('music and effects');
  });

  it('finds a list whose items are separate paragraphs without bullets', () => {
    expect(listTexts('It must contain:', 'Site plan', 'Cost table', 'Risk register')).toEqual([
      'Site plan',
      'Cost table',
      'Risk register',
    ]);
  });

  it('takes every row but the header from a table that is introduced as work', () => {
    expect(
      listTexts('The report has:', '| No | Content |', '| 1 | Tides |', '| 2 | Waves |'),
    ).toEqual(['Tides', 'Waves']);
  });

  it('replaces an item that only introduces a sublist', () => {
    expect(
      listTexts(
        '1. Select a river.',
        '2. Include the following sections.',
        'a. Source',
        'b. Mouth',
      ),
    ).toEqual(['Select a river', 'Source', 'Mouth']);
  });

  it('rewrites a list in the third person as commands', () => {
    expect(listTexts('Your report:', '1. Defines the scope', '2. Lists the risks')).toEqual([
      'define the scope',
      'list the risks',
    ]);
  });

  it('splits one of two parts into its commands', () => {
    const [first] = parseDeliverables(
      '## Part A: Survey (900 words)',
      'Describe the site. Rank its hazards.',
      '## Part B: Plan',
    );

    expect(first).toMatchObject({
      text: 'Describe the site',
      parentName: 'Part A: Survey',
      parentWordCount: 900,
    });
  });

  it('adds a hand-in that has a length although no command asks for it', () => {
    const texts = listTexts(
      '## Task 1: Survey',
      '## Task 2: Costs',
      'The totals go in a two-page memo.',
    );

    expect(texts.at(-1)).toBe('a memo');
  });

  it('turns headings labelled as options into one choice', () => {
    expect(
      listTexts('## Option A', 'Discuss the tides.', '## Option B', 'Discuss the waves.'),
    ).toEqual(['Choose one of the two options']);
  });
});
