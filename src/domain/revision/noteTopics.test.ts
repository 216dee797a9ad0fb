import { extractNoteTitle, extractTopicHeadings } from './noteTopics';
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

  it('treats a filled template as one topic', () => {
    expect(TEMPLATES.map(fillTemplate).flatMap(extractTopicHeadings)).toEqual(
      TEMPLATES.map(() => ''),
    );
  });

  it('omits the headings of a template whose prompts were deleted', () => {
    const headings = TEMPLATES.flatMap(({ sections }) =>
      extractFromLines(...sections.map(([heading]) => `## ${heading}\n\ntext`)),
    );

    expect(headings).toEqual(TEMPLATES.map(() => ''));
  });

  it('finds the student’s heading under a template’s', () => {
    expect(extractFromLines('## Notes', '### Elasticity', 'text', '## Cues', '## Summary')).toEqual(
      ['Elasticity'],
    );
  });

  it.each(['Facts', 'Evidence', 'Sources'])(
    'keeps a typed %s, which a template also has',
    (heading) => {
      expect(extractFromLines('## Hearsay', 'text', `## ${heading}`, 'text')).toEqual([
        'Hearsay',
        heading,
      ]);
    },
  );

  it('has a topic for the text before the first heading', () => {
    expect(extractFromLines('text', '## Mean', 'text')).toEqual(['', 'Mean']);
  });

  it('has a topic for the text directly under a title', () => {
    expect(extractFromLines('# Averages', 'text', '## Mean', 'text', '## Mode', 'text')).toEqual([
      '',
      'Mean',
      'Mode',
    ]);
  });

  it('has no topic for an untouched template', () => {
    const bodies = TEMPLATES.map((template) => createDocument(createTemplateNodes(template)));

    expect(bodies.flatMap(extractTopicHeadings)).toEqual([]);
  });
});

it.each([
  ['# Averages\n## Mean\ntext\n## Mode\ntext', 'Averages'],
  ['## Key ideas\ntext\n## Elasticity\ntext', 'Elasticity'],
  ['## Topic\nWhy prices move\n## Key ideas\ntext', 'Why prices move'],
  ['text', null],
])('extracts the title of %j', (markdown, expected) => {
  expect(extractNoteTitle(parseMarkdown(markdown))).toBe(expected);
});
