import { InputRule, Mark } from '@tiptap/core';
import { Bold } from '@tiptap/extension-bold';
import { Italic } from '@tiptap/extension-italic';
import { Link } from '@tiptap/extension-link';
import type { Node } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';

import { isAllowedLink } from '@/domain/document/links';
import { FONT_IDS, HIGHLIGHT_COLORS } from '@/theme/appearance';

import { FLASHCARD_ID_ATTRIBUTE } from './flashcardNodes';
import { hasBlockChange } from '../document/documentQueries';

/** The "javascript:" of "javascript:alert(1)". */
const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;
/** "https://a.org", "www.a.org" or "me@a.org", but not "main.py" or "the end.So". */
const EXPLICIT_ADDRESS_PATTERN = /^(?:https?:\/\/|www\.)|@/i;
/** The "://", "www." or "@" that every such address contains. */
const ADDRESS_PART_PATTERN = /:\/\/|www\.|@/i;

// `convertDelimitedMark` replaces Tiptap's rules, which also match the "* 3 *" of "2 * 3 * 4".
export const NoteBold = Bold.extend({ addInputRules: () => [] });
export const NoteItalic = Italic.extend({ addInputRules: () => [] });

export const Highlight = Mark.create({
  name: 'highlight',
  keepOnSplit: false,
  addAttributes: () => ({
    color: {
      parseHTML: ({ dataset }) =>
        HIGHLIGHT_COLORS.find((color) => color === dataset.color) ?? 'yellow',
    },
    flashcardId: FLASHCARD_ID_ATTRIBUTE,
  }),
  parseHTML: () => [{ tag: 'mark' }],
  renderHTML: ({ mark }) => [
    'mark',
    { 'data-color': mark.attrs.color ?? 'yellow', 'data-flashcard-id': mark.attrs.flashcardId },
    0,
  ],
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

function hasAddressOrLink(textblock: Node): boolean {
  return (
    ADDRESS_PART_PATTERN.test(textblock.textContent) ||
    textblock.children.some(({ marks }) => marks.some(({ type }) => type.name === 'link'))
  );
}

/** Automatic linking is the slowest plugin on a keystroke, and most paragraphs have no address. */
function skipPlainTextEdits(plugin: Plugin): Plugin {
  const { appendTransaction } = plugin.spec;
  if (!appendTransaction) return plugin;
  return new Plugin({
    ...plugin.spec,
    appendTransaction: (transactions, oldState, state) =>
      transactions.some(hasBlockChange) || hasAddressOrLink(state.selection.$from.parent)
        ? appendTransaction(transactions, oldState, state)
        : null,
  });
}

/** A link stores no title, so '[text](address "title")' stays as typed. */
function skipTitledLinks({ find, handler }: InputRule): InputRule {
  return new InputRule({
    find,
    handler: (props) => (props.match.data?.title ? null : handler(props)),
  });
}

export const NoteLink = Link.extend({
  inclusive: false,
  addInputRules() {
    return this.parent?.().map(skipTitledLinks) ?? [];
  },
  addProseMirrorPlugins() {
    return this.parent?.().map(skipPlainTextEdits) ?? [];
  },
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
