import { analyzeLines } from '@test/support/planningFixtures';

const listPartTexts = (...lines) => analyzeLines(...lines).outline.parts.map(({ text }) => text);

describe('suggestLines', () => {
  it('prefers instructions to a list of formatting rules', () => {
    const texts = listPartTexts(
      '# Survey',
      '## Layout',
      '1. Title: 18 pt',
      '2. Body: 12 pt',
      '## Site',
      '- Map the site',
      '- Test the soil',
    );

    expect(texts).toEqual(['Map the site', 'Test the soil']);
  });

  it.each(['Copyright (30 marks)', 'Plagiarism (30 marks)', 'Feedback control (30%)'])(
    'suggests %j despite its policy word',
    (heading) => {
      expect(listPartTexts('# Essay', '## Patents (70 marks)', `## ${heading}`)).toContain(heading);
    },
  );

  it('omits marks for a quality of the whole work', () => {
    expect(listPartTexts('- Survey (50%)', '- Costs (40%)', '- Style (10%)')).toEqual([
      'Survey (50%)',
      'Costs (40%)',
    ]);
  });

  it.each(['Plot y = x2 a b', 'Compare the depth with the', 'Test the soil (as in'])(
    'omits %j, which would make an unreadable title',
    (text) => {
      expect(listPartTexts('- Map the site', `- ${text}`)).toEqual(['Map the site']);
    },
  );

  it('omits the weighted headings of a rubric that follows the parts', () => {
    const parts = ['Site survey (2 pages)', 'Cost plan (3 pages)'];
    const headings = ['Bridge', ...parts, 'Marking criteria', 'Teamwork (40%)', 'Insight (60%)'];

    expect(listPartTexts(...headings.map((heading) => `**${heading}**`))).toEqual(parts);
  });

  it('omits a placeholder', () => {
    expect(listPartTexts('1. Map the site', '2. <your own task>')).toEqual(['Map the site']);
  });

  it('suggests none of the alternatives in a choice', () => {
    expect(listPartTexts('Answer one of these:', '1. Discuss tides.', '2. Discuss waves.')).toEqual(
      [],
    );
  });

  it('omits the sub-points of a suggested part', () => {
    const texts = listPartTexts(
      'Part A: Survey',
      '- Map the site',
      '- Test the soil',
      'Part B: Costs',
    );

    expect(texts).toEqual(['Part A: Survey', 'Part B: Costs']);
  });

  it('suggests nothing when the only list is policy', () => {
    expect(
      listPartTexts('Discuss tides.', '## Formatting', '- Use Arial.', '- Add page numbers.'),
    ).toEqual([]);
  });
});
