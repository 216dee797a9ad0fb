import { selectTaskSections } from './selectTaskSections';
import { buildOutline, flattenOutline } from '../parsing/buildOutline';
import { parseBlocks } from '../parsing/parseBlocks';

function listTaskTexts(...lines) {
  const outline = buildOutline(parseBlocks(lines.join('\n\n')));
  return flattenOutline(selectTaskSections(outline)).map(({ text }) => text);
}

describe('selectTaskSections', () => {
  it.each([
    'Marking criteria',
    'Academic integrity',
    'Formatting guidelines',
    'Section 4: Feedback',
    'Learning outcomes',
    'Sound (optional)',
  ])('removes the section %j', (heading) => {
    expect(listTaskTexts(`## ${heading}`, 'Explain the rule.')).toEqual([]);
  });

  it.each(['Policy analysis', 'Feedback control', 'Task 2: Late Roman coins'])(
    'keeps the section %j',
    (heading) => {
      expect(listTaskTexts(`## ${heading}`)).toEqual([heading]);
    },
  );

  it('removes a rubric row that no heading announces', () => {
    expect(listTaskTexts('| Analysis | Excellent depth | Poor depth |')).toEqual([]);
  });

  it('removes bold criteria that follow a rubric heading', () => {
    expect(listTaskTexts('**Grading**', '**Analysis (60%)**', '**Style (40%)**')).toEqual([]);
  });

  it('removes everything from the first appendix on', () => {
    expect(listTaskTexts('**Appendix 1**', '**The business plan**', 'It failed.')).toEqual([]);
  });

  it('keeps a question that follows a policy heading', () => {
    expect(
      listTaskTexts('**Late policy**', 'None is accepted.', 'Question 1. Find the mass.'),
    ).toEqual(['Question 1. Find the mass.']);
  });

  it('keeps the task that follows a deadline field', () => {
    expect(listTaskTexts('**Deadline**', '5 May 2027', 'Advise the tenant.')).toContain(
      'Advise the tenant.',
    );
  });

  it('keeps the list of things to hand in from a submission section', () => {
    expect(
      listTaskTexts('## Submission', 'Use the portal.', 'You must submit:', '- A poster'),
    ).toEqual(['You must submit:', 'A poster']);
  });

  it('keeps a submission sentence that names a further thing to hand in', () => {
    expect(listTaskTexts('## Submission', 'Use the portal. Attach a short logbook.')).toEqual([
      'Attach a short logbook.',
    ]);
  });

  it('removes a "Presentation" section about layout', () => {
    expect(listTaskTexts('## Presentation', 'Number every figure.')).toEqual([]);
  });

  it('keeps a "Presentation" section about a talk', () => {
    expect(listTaskTexts('## Presentation', 'Ten minutes.')).toContain('Presentation');
  });

  it('removes a numbered policy section from plain text', () => {
    expect(listTaskTexts('6. Marking criteria', 'Explain each choice.')).toEqual([]);
  });
});
