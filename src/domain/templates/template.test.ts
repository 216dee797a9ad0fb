import { STUDY_TEMPLATES } from './studyTemplates';
import { SUBJECT_TEMPLATES } from './subjectTemplates';
import { createTemplateNodes } from './template';
import { createDocument } from '../document/documentContent';
import { getPlainText } from '../document/documentText';

it('has a question under every heading', () => {
  const sections = [STUDY_TEMPLATES, ...Object.values(SUBJECT_TEMPLATES)]
    .flat()
    .flatMap((template) => template.sections);

  expect(sections.filter(([, prompt]) => !prompt.endsWith('?'))).toEqual([]);
});

it.each([
  'Law',
  'Medicine',
  'Business',
  'Engineering',
  'Sciences',
  'Humanities',
  'Computing',
  'Languages',
])('has at least two templates for %s', (subject) => {
  expect(SUBJECT_TEMPLATES[subject].length).toBeGreaterThanOrEqual(2);
});

it('keeps prompts out of the note’s text', () => {
  const nodes = createTemplateNodes({ name: 'Test', sections: [['Summary', 'What happened?']] });

  expect(getPlainText(createDocument(nodes)).trim()).toBe('Summary');
});
