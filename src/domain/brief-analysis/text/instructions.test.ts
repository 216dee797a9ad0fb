import { listInstructions } from './instructions';

const listTexts = (text) => listInstructions(text).map((instruction) => instruction.text);

describe('listInstructions', () => {
  it.each([
    'Finally, critically compare the two plays.',
    'You are required to compare the two plays.',
    'Your first task is to compare the two plays.',
    'Using your notes, compare the two plays.',
    'The second section should compare the two plays.',
    'Be sure to compare the two plays.',
    'After that you are also expected to compare the two plays.',
    'The two plays should be compared.',
    'Start by comparing the two plays.',
  ])('finds the command in %j', (sentence) => {
    expect(listTexts(sentence)).toEqual(['compare the two plays']);
  });

  it.each([
    'Design Review',
    'Outline of the argument',
    'Do not summarise the plot.',
    'Write your name on each page.',
    'You may work in pairs.',
    'After the war, prices rose.',
    'Suppose the rate doubles.',
    'Answers must be given in metres.',
  ])('finds no command in %j', (sentence) => {
    expect(listTexts(sentence)).toEqual([]);
  });

  it('recognizes an unlisted verb by the object after it', () => {
    expect(listTexts('Titrate the second sample.')).toEqual(['Titrate the second sample']);
  });

  it('does not end a sentence at an abbreviation', () => {
    expect(listTexts('Advise Mr. Lee on Ash v. Birch.')).toEqual([
      'Advise Mr. Lee on Ash v. Birch',
    ]);
  });

  it('makes a quotation the object of a bare "Discuss"', () => {
    expect(listTexts('‘All maps are political.’ Critically discuss.')).toEqual([
      'Discuss “All maps are political”',
    ]);
  });
});
