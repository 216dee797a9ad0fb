import type { Node } from '@tiptap/pm/model';
import { type EditorState, Plugin, PluginKey } from '@tiptap/pm/state';
import { Decoration, DecorationSet, type EditorView } from '@tiptap/pm/view';

import type { AppChannel } from '../bridge/AppChannel';
import { type FindMatch, findMatches, findMatchIndex } from '../document/findMatches';
import { renderBlockAt } from '../virtualization/renderRequests';

/** One letter can match 50,000 times in a long note, so only the nearby matches are highlighted. */
const MAX_HIGHLIGHT_DISTANCE = 300;

interface FindRequest {
  text: string;
  activeIndex: number;
}

interface FindState {
  request: FindRequest;
  /** Their positions are stale during a composition. */
  matches: FindMatch[];
  activeIndex: number;
  decorations: DecorationSet;
}

const INITIAL_STATE: FindState = {
  request: { text: '', activeIndex: 0 },
  matches: [],
  activeIndex: 0,
  decorations: DecorationSet.empty,
};

const findKey = new PluginKey<FindState>('find');

function getFindState(state: EditorState): FindState {
  return findKey.getState(state) ?? INITIAL_STATE;
}

function createDecoration({ from, to, isNode }: FindMatch, isActive: boolean): Decoration {
  const attributes = { class: isActive ? 'find-match is-active' : 'find-match' };
  return isNode ? Decoration.node(from, to, attributes) : Decoration.inline(from, to, attributes);
}

function createFindState(doc: Node, request: FindRequest): FindState {
  const matches = findMatches(doc, request.text);
  const activeIndex = Math.max(Math.min(request.activeIndex, matches.length - 1), 0);
  const decorations = matches
    .slice(Math.max(activeIndex - MAX_HIGHLIGHT_DISTANCE, 0), activeIndex + MAX_HIGHLIGHT_DISTANCE)
    .map((match) => createDecoration(match, match === matches[activeIndex]));
  return {
    request,
    matches,
    activeIndex,
    decorations: DecorationSet.create(doc, decorations),
  };
}

export function createFindPlugin(channel: AppChannel): Plugin {
  return new Plugin<FindState>({
    key: findKey,
    state: {
      init: () => INITIAL_STATE,
      apply: (transaction, previous) => {
        const { doc, docChanged, mapping } = transaction;
        const request: FindRequest | undefined = transaction.getMeta(findKey);
        if (request) return createFindState(doc, request);
        if (!docChanged || !previous.request.text) return previous;
        // A new highlight would replace the DOM text that the keyboard is composing.
        return transaction.getMeta('composition')
          ? { ...previous, decorations: previous.decorations.map(mapping, doc) }
          : createFindState(doc, previous.request);
      },
    },
    props: { decorations: (state) => getFindState(state).decorations },
    view: () => ({
      update: ({ state }, previousState) => {
        const { request, matches, activeIndex } = getFindState(state);
        const previous = getFindState(previousState);
        if (request === previous.request && matches.length === previous.matches.length) return;
        channel.send({ type: 'findResult', matchCount: matches.length, activeIndex });
      },
    }),
  });
}

function showMatch(view: EditorView, request: FindRequest): void {
  view.dispatch(view.state.tr.setMeta(findKey, request));
  const { matches, activeIndex } = getFindState(view.state);
  const activeMatch = matches[activeIndex];
  if (!activeMatch) return;
  renderBlockAt(view, activeMatch.from);
  view.dom.querySelector('.find-match.is-active')?.scrollIntoView({ block: 'center' });
}

/** Shows the first match of `text` from `textOffset`, an index of the note's plain text. */
export function findText(view: EditorView, text: string, textOffset: number): void {
  const activeIndex =
    textOffset > 0 ? findMatchIndex(findMatches(view.state.doc, text), textOffset) : 0;
  showMatch(view, { text, activeIndex });
}

/** Moves to the next or previous match, wrapping around at the ends. */
export function moveActiveMatch(view: EditorView, offset: 1 | -1): void {
  const { request, matches, activeIndex } = getFindState(view.state);
  const matchCount = matches.length;
  if (matchCount === 0) return;
  showMatch(view, { ...request, activeIndex: (activeIndex + offset + matchCount) % matchCount });
}
