import type { Editor } from '@tiptap/core';

import type { EditorHeader } from '@/domain/bridge/appMessage';
import { createEmptyDocument } from '@/domain/document/documentContent';
import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';

import { replaceDocument } from './document/replaceDocument';
import type { HeaderView } from './views/HeaderView';

const PANGRAM = 'The quick brown fox jumps over the lazy dog.';
const SAMPLE_SECTION = `## ${PANGRAM}\n\n**${PANGRAM}** ${PANGRAM}\n\n- ${PANGRAM}\n\n`;
const SAMPLE_SECTION_COUNT = 20;
const SAMPLE_HEADER: EditorHeader = {
  moduleCode: 'ABC123',
  moduleTitle: PANGRAM,
  moduleColor: 'blue',
  weekLabel: PANGRAM,
  hasPreviousWeek: true,
  hasNextWeek: true,
  statusLabel: '',
  isStatusError: false,
};

/**
 * Lays out a sample note in the hidden `root` and removes it before it is painted. The first real
 * note then finds the editor's code compiled and the font's glyphs cached.
 */
export function warmUpEditor(editor: Editor, header: HeaderView, root: HTMLElement): void {
  header.update(SAMPLE_HEADER);
  replaceDocument(editor, parseMarkdown(SAMPLE_SECTION.repeat(SAMPLE_SECTION_COUNT)));
  root.hidden = false;
  root.getBoundingClientRect();
  root.hidden = true;
  replaceDocument(editor, createEmptyDocument());
}
