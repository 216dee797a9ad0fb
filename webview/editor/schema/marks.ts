import { Mark, markInputRule } from '@tiptap/core';
import { Link } from '@tiptap/extension-link';

import { FONT_IDS, HIGHLIGHT_COLORS } from '@/domain/appearance/appearance';
import { isAllowedLink } from '@/domain/document/links';

/** "==key term==", but not "a == b ==". */
const HIGHLIGHT_INPUT_PATTERN = /(?:^|\s)(==([^=\s](?:[^=]*[^=\s])?)==)$/;
/** The "javascript:" of "javascript:alert(1)". */
const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;
/** "https://a.org", "www.a.org" or "me@a.org", but not "main.py" or "the end.So". */
const EXPLICIT_ADDRESS_PATTERN = /^(?:https?:\/\/|www\.)|@/i;

export const Highlight = Mark.create({
  name: 'highlight',
  keepOnSplit: false,
  addAttributes: () => ({
    color: {
      parseHTML: ({ dataset }) =>
        HIGHLIGHT_COLORS.find((color) => color === dataset.color) ?? 'yellow',
    },
  }),
  parseHTML: () => [{ tag: 'mark' }],
  renderHTML: ({ mark }) => ['mark', { 'data-color': mark.attrs.color ?? 'yellow' }, 0],
  addInputRules() {
    const getAttributes = { color: 'yellow' };
    return [markInputRule({ find: HIGHLIGHT_INPUT_PATTERN, type: this.type, getAttributes })];
  },
  addKeyboardShortcuts() {
    return { 'Mod-Shift-h': () => this.editor.commands.toggleMark(this.name, { color: 'yellow' }) };
  },
});

export const Font = Mark.create({
  name: 'font',
  addAttributes: () => ({ fontId: { parseHTML: ({ dataset }) => dataset.font } }),
  parseHTML: () => FONT_IDS.map((fontId) => ({ tag: `span[data-font="${fontId}"]` })),
  renderHTML: ({ mark }) => ['span', { 'data-font': mark.attrs.fontId }, 0],
});

export const NoteLink = Link.extend({
  inclusive: false,
  addAttributes: () => ({ href: { parseHTML: (element) => element.getAttribute('href') } }),
  parseHTML: () => [
    {
      tag: 'a[href]',
      getAttrs: (element) => (isAllowedLink(element.getAttribute('href') ?? '') ? null : false),
    },
  ],
}).configure({
  openOnClick: false,
  markdownLinks: true,
  defaultProtocol: 'https',
  shouldAutoLink: (text) => EXPLICIT_ADDRESS_PATTERN.test(text),
  // Automatic linking passes the typed text, to which it then adds a scheme.
  isAllowedUri: (uri) =>
    SCHEME_PATTERN.test(uri) ? isAllowedLink(uri) : EXPLICIT_ADDRESS_PATTERN.test(uri),
});
