import fc from 'fast-check';

import { ESSAY_BRIEF, PROJECT_BRIEF } from '@dev/scenarios/sampleBriefs';
import { analyzeLines, listDefaultSteps, listStepTitles } from '@test/support/planningFixtures';

import { composeSteps } from './steps/composeSteps';
import { WORK_KINDS } from '../plans/plan';

describe('analyzeBrief', () => {
  it('surrounds an essay’s parts with the steps that an essay needs', () => {
    expect(listStepTitles(ESSAY_BRIEF)).toEqual([
      'Choose your question or topic',
      'Find sources for the essay',
      'Read your sources and take notes',
      'Outline your thesis and argument',
      'Part A: The theory',
      'Part B: The case study',
      'Check the citations and references',
      'Revise the essay against the brief',
      'Proofread and submit the essay',
    ]);
  });

  it('reads the facts of a brief', () => {
    expect(analyzeLines(ESSAY_BRIEF)).toMatchObject({
      title: 'Market failure essay',
      dueDate: '2027-02-24',
      dueTime: { hours: 12, minutes: 0 },
      outline: { wordCount: 2000 },
    });
  });

  it('omits a control character from the title', () => {
    expect(analyzeLines('# Tariffs\0').title).toBe('Tariffs');
  });

  it('estimates a part from its word count', () => {
    expect(listDefaultSteps(ESSAY_BRIEF)[4]).toMatchObject({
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
    ['Write a literature review.', 'literatureReview'],
    ['Write a reflective essay.', 'reflection'],
    ['Write a research proposal.', 'proposal'],
    ['Answer this problem question.', 'legalProblem'],
    ['Implement a parser in Python.', 'code'],
  ])('classifies %j as %s', (text, expectedKind) => {
    expect(analyzeLines(text).outline.workKind).toBe(expectedKind);
  });

  it.each([
    ['Write an essay on the Dust Bowl.', 'Essay on the Dust Bowl'],
    ['# GEOG210 Coursework 2: Flood risk', 'Flood risk'],
  ])('names the work in %j as %j', (text, expectedTitle) => {
    expect(analyzeLines(text).title).toBe(expectedTitle);
  });

  it.each(WORK_KINDS)('plans at least five steps for %s without parts', (workKind) => {
    const steps = composeSteps(analyzeLines('Tides.'), { workKind, wordCount: null, parts: [] });

    expect(steps.length).toBeGreaterThanOrEqual(5);
  });

  it('links a step to its interim deadline', () => {
    const step = listDefaultSteps(PROJECT_BRIEF).find(({ title }) => title.includes('poster'));

    expect(step.interimDueDate).toBe('2027-03-19');
  });

  it('plans a long sheet in halves', () => {
    const questions = Array.from({ length: 40 }, (_, index) => `${index + 1}. Find the limit.`);

    expect(listStepTitles(...questions)).toContain('Solve the second half of the problems');
  });

  it('gives each of 30 selected parts a step', () => {
    const parts = Array.from({ length: 30 }, () => ({ lineIndex: null, text: 'Survey' }));

    const steps = composeSteps(analyzeLines('Tides.'), {
      workKind: 'essay',
      wordCount: null,
      parts,
    });

    expect(steps.filter(({ title }) => title === 'Survey')).toHaveLength(30);
  });

  it('plans 3 to 18 valid steps from any corruption of a brief', () => {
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

        const steps = listDefaultSteps(text);

        expect(steps.length).toBeGreaterThanOrEqual(3);
        expect(steps.length).toBeLessThanOrEqual(18);
        expect(
          steps.filter(({ title, estimatedMinutes }) => title === '' || !(estimatedMinutes >= 15)),
        ).toEqual([]);
      }),
    );
  });
});
