import { listBlocks } from '@test/support/planningFixtures';

import { buildOutline } from './buildOutline';

const describeNode = ({ text, children }) =>
  children.length > 0 ? { [text]: children.map(describeNode) } : text;
const describeOutline = (...lines) =>
  buildOutline(listBlocks(lines.join('\n\n'))).map(describeNode);

describe('buildOutline', () => {
  it('nests headings by level', () => {
    expect(describeOutline('# Tasks', '## Map', '# Rules')).toEqual([{ Tasks: ['Map'] }, 'Rules']);
  });

  it('nests questions under a part that is styled the same', () => {
    expect(describeOutline('**Part A**', '**Question 1**', '**Part B**')).toEqual([
      { 'Part A': ['Question 1'] },
      'Part B',
    ]);
  });

  it('nests unindented bullets under a numbered item', () => {
    expect(describeOutline('1. Survey', '- Depth', '2. Report')).toEqual([
      { Survey: ['Depth'] },
      'Report',
    ]);
  });

  it('gives an item the paragraphs before the next number', () => {
    expect(describeOutline('1. A beam sags.', 'Find the load.', '2. A rope snaps.')).toEqual([
      { 'A beam sags.': ['Find the load.'] },
      'A rope snaps.',
    ]);
  });

  it('ends a list where the numbering restarts', () => {
    expect(describeOutline('1. Oak', '2. Ash', 'Then do this.', '1. Count')).toEqual([
      'Oak',
      'Ash',
      'Then do this.',
      'Count',
    ]);
  });
});
