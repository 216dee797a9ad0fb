import { extractTopicHeadings } from './extractTopicHeadings';
import { createDocument } from '../document/documentContent';
import { parseMarkdown } from '../document/markdown/parseMarkdown';
import { STUDY_TEMPLATES } from '../templates/studyTemplates';
import { SUBJECT_TEMPLATES } from '../templates/subjectTemplates';
import { createTemplateNodes } from '../templates/template';

const TEMPLATES = [...STUDY_TEMPLATES, ...Object.values(SUBJECT_TEMPLATES).flat()];

function extractFromLines(...lines) {
  return extractTopicHeadings(parseMarkdown(lines.join('\n\n')));
}

function fillTemplate(template) {
  const answer = [{ type: 'text', text: 'An answer' }];
  return createDocument(
    createTemplateNodes(template).map((node) => ({ content: answer, ...node })),
  );
}

describe('extractTopicHeadings', () => {
  it('returns the headings in document order', () => {
    expect(extractFromLines('## Mean', 'text', '## Median', 'text')).toEqual(['Mean', 'Median']);
  });

  it('omits a heading with nothing under it', () => {
    expect(extractFromLines('## Mean', '## Median', 'text')).toEqual(['Median']);
  });

  it('keeps subheadings within their topic', () => {
    expect(extractFromLines('## Mean', '### Proof', 'text', '## Median', 'text')).toEqual([
      'Mean',
      'Median',
    ]);
  });

  it('uses the headings under a title', () => {
    expect(extractFromLines('# Lecture 4', '## Mean', 'text', '## Median', 'text')).toEqual([
      'Mean',
      'Median',
    ]);
  });

  it('returns a repeated heading once', () => {
    expect(extractFromLines('## Mean', 'text', '## MEAN', 'text')).toEqual(['Mean']);
  });

  it('omits the headings of every template', () => {
    expect(TEMPLATES.map(fillTemplate).flatMap(extractTopicHeadings)).toEqual([]);
  });

  it('omits the headings of a template whose prompts were deleted', () => {
    const headings = TEMPLATES.flatMap(({ sections }) =>
      extractFromLines(...sections.map(([heading]) => `## ${heading}\n\ntext`)),
    );

    expect(headings).toEqual([]);
  });

  it('finds the student’s heading under a template’s', () => {
    expect(
      extractFromLines('## Key ideas', '### Elasticity', 'text', '## Summary', 'text'),
    ).toEqual(['Elasticity']);
  });

  it('keeps a typed heading that a subject template also has', () => {
    expect(extractFromLines('## Facts', 'text')).toEqual(['Facts']);
  });
});
