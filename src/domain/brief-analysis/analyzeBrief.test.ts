import fc from 'fast-check';

import { ESSAY_BRIEF, PROJECT_BRIEF } from '@dev/scenarios/sampleBriefs';
import { analyzeLines, listStepTitles } from '@test/support/planningFixtures';

describe('analyzeBrief', () => {
  it('surrounds an essay’s parts with the steps that an essay needs', () => {
    expect(listStepTitles(ESSAY_BRIEF)).toEqual([
      'Choose one of the three questions',
      'Find six sources for the essay',
      'Read your sources and take notes for the essay',
      'Outline your thesis and argument for the essay',
      'Draft Part A: the theory',
      'Draft Part B: the case study',
      'Check the citations and references in the essay',
      'Revise the essay against the brief',
      'Proofread and submit the essay',
    ]);
  });

  it('reads the facts of a brief', () => {
    expect(analyzeLines(ESSAY_BRIEF)).toMatchObject({
      title: 'Market failure essay',
      dueDate: '2027-02-24',
      wordCount: 2000,
    });
  });

  it('omits a control character from the title', () => {
    expect(analyzeLines('# Tariffs\0').title).toBe('Tariffs');
  });

  it('estimates a part from its word count', () => {
    expect(analyzeLines(ESSAY_BRIEF).steps[4]).toMatchObject({
      wordCount: 800,
      estimatedMinutes: 180,
    });
  });

  it.each([
    ['Write an essay on tariffs.', 'essay'],
    ['Produce a marketing plan for a bakery.', 'report'],
    ['Write up the practical as a lab report. Your report must be short.', 'lab'],
    ['1. Prove the lemma.\n2. Find the limit.', 'problemSet'],
    ['The board wants a marketing plan of 3,000 words.', 'report'],
    ['Give a ten-minute talk on tides.', 'presentation'],
    ['# Project 2: A chess engine', 'project'],
    ['# Project Management\nThe report should be brief.', 'report'],
  ])('classifies %j as %s', (text, expectedKind) => {
    expect(analyzeLines(text).workKind).toBe(expectedKind);
  });

  it('names the topic of a one-line brief', () => {
    expect(listStepTitles('Write an essay on the causes of the Dust Bowl.')[0]).toBe(
      'Find sources on the causes of the Dust Bowl',
    );
  });

  it('starts by unpacking a bare essay question', () => {
    expect(listStepTitles('Was Augustus a monarch? 2000 words.')[0]).toBe(
      'Unpack: was Augustus a monarch?',
    );
  });

  it('omits the search for sources when the brief forbids them', () => {
    expect(
      listStepTitles('Write an essay on one sonnet. Do not use outside sources.').join(),
    ).not.toContain('Find');
  });

  it('builds a project’s product between its plan and its demonstration', () => {
    const titles = listStepTitles(
      '# Team project',
      'You will build a weather app.',
      'You must submit:',
      '- A proposal',
      '- A project plan',
      '- A demonstration',
    );

    expect(titles.slice(1, 4)).toEqual([
      'Draft a project plan',
      'Build a weather app',
      'Prepare a demonstration',
    ]);
  });

  it('links a step to its interim deadline', () => {
    const step = analyzeLines(PROJECT_BRIEF).steps.find(({ title }) => title.includes('poster'));

    expect(step.interimDueDate).toBe('2027-03-19');
  });

  it('groups the questions of a long sheet', () => {
    const questions = Array.from({ length: 40 }, (_, index) => `${index + 1}. Find the limit.`);

    expect(listStepTitles(...questions)).toContain('Work through Question 4 to Question 6');
  });

  it('plans 3 to 18 short steps from any corruption of a brief', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('\n', '**', '| ', '\n1. ', '\n# ', '(', '\t', 'due 31/31', PROJECT_BRIEF),
    );
    const splices = fc.array(fc.tuple(fc.nat(ESSAY_BRIEF.length), fc.nat(80), fragment));

    fc.assert(
      fc.property(splices, (changes) => {
        const text = changes.reduce(
          (result, [index, deleteCount, insertion]) =>
            result.slice(0, index) + insertion + result.slice(index + deleteCount),
          ESSAY_BRIEF,
        );

        const { steps } = analyzeLines(text);

        expect(steps.length).toBeGreaterThanOrEqual(3);
        expect(steps.length).toBeLessThanOrEqual(18);
        expect(
          steps.filter(
            ({ title, estimatedMinutes }) => title.length > 90 || !(estimatedMinutes >= 15),
          ),
        ).toEqual([]);
      }),
    );
  });

  it('drafts the abstract after the other sections', () => {
    const titles = listStepTitles(
      'Your lab report must include:',
      '- Abstract',
      '- Method',
      '- Results',
    );

    expect(titles.slice(1, 4)).toEqual([
      'Draft the method',
      'Draft the results',
      'Draft the abstract',
    ]);
  });

  it('puts a practical task before the writing that rests on it', () => {
    expect(listStepTitles('Complete a shift at a food bank and write an essay about it.')[0]).toBe(
      'Complete a shift at a food bank',
    );
  });

  it('still drafts the essay when the brief lists only attachments', () => {
    const titles = listStepTitles(
      'Write an essay on tides. Attach a cover letter and a short reflection.',
    );

    expect(titles).toContain('Draft the first half of your argument on tides');
  });

  it('drafts short work in one step', () => {
    const titles = listStepTitles('Write a 400-word essay on tides.');

    expect(titles.filter((title) => title.startsWith('Draft'))).toEqual(['Draft the essay']);
  });

  it('raises the estimates to the workload that the brief states', () => {
    const { steps } = analyzeLines(
      'This should take about 8 hours.',
      '1. Prove the lemma.',
      '2. Find the limit.',
    );

    expect(steps.map(({ estimatedMinutes }) => estimatedMinutes)).toEqual([90, 120, 120, 90, 60]);
  });

  it('groups the subquestions of a long sheet by question', () => {
    const questions = [1, 2, 3, 4].flatMap((number) =>
      [...'abcde'].map((letter) => `Q${number}${letter}. Find the limit.`),
    );

    expect(listStepTitles(...questions)).toContain('Work through Question 2a to Question 2e');
  });
});
