import { LONG_BRIEF, PROSE_BRIEF } from '@dev/scenarios/sampleBriefs';
import { analyzeLines } from '@test/support/planningFixtures';

import { listBriefRows } from './listBriefRows';

const { lines } = analyzeLines(LONG_BRIEF);
const isPolicyRow = ({ kind }) => kind === 'policy';

describe('listBriefRows', () => {
  it('gives each sentence of a long paragraph a row', () => {
    const rows = listBriefRows(analyzeLines(PROSE_BRIEF).lines, new Set(), []);

    expect(rows.map(({ text }) => text)).toContain('Compare at least two accounts from the time.');
  });

  it('collapses each policy section of a long brief', () => {
    const rows = listBriefRows(lines, new Set(), []);

    expect(rows.slice(3, 6)).toMatchObject([
      { title: 'Learning outcomes', lineCount: 48 },
      { title: 'Academic integrity' },
      { text: 'Your task' },
    ]);
  });

  it('lists every line once the sections are expanded', () => {
    const indexes = listBriefRows(lines, new Set(), [])
      .filter(isPolicyRow)
      .map(({ index }) => index);

    const rows = listBriefRows(lines, new Set(), indexes);

    expect(rows.filter((row) => !isPolicyRow(row))).toHaveLength(lines.length);
  });

  it('does not collapse a section that has a selected line', () => {
    expect(listBriefRows(lines, new Set([5]), [])).toContain(lines[5]);
  });
});
