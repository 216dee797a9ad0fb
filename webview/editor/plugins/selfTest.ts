import type { NodeWithPos } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { type EditorState, Plugin, PluginKey } from '@tiptap/pm/state';
import { Decoration, DecorationSet, type EditorView } from '@tiptap/pm/view';

import type { AppChannel } from '../bridge/AppChannel';
import { hasType } from '../document/documentQueries';
import { createButton, createElement } from '../dom/elements';
import { renderAllBlocks } from '../virtualization/renderRequests';

const DEFAULT_CUE = 'What do you remember?';

/** The blocks between one heading and the next. */
interface Section {
  title: string;
  position: number;
  blocks: NodeWithPos[];
}

/** The state is the indexes of the revealed sections, or null outside a self-test. */
const selfTestKey = new PluginKey<number[] | null>('selfTest');

export function isSelfTestActive(state: EditorState): boolean {
  return Boolean(selfTestKey.getState(state));
}

function hasAnswer({ blocks }: Section): boolean {
  return blocks.some(({ node }) =>
    node.isLeaf
      ? !hasType(node, 'horizontalRule')
      : node.textBetween(0, node.content.size, '', (leaf) => leaf.attrs.latex ?? '').trim() !== '',
  );
}

/** The text before the first heading is a section too. */
function findSections(doc: Node): Section[] {
  const leadingSection: Section = { title: 'this note', position: 0, blocks: [] };
  const headedSections: Section[] = [];
  doc.forEach((node, pos) => {
    if (hasType(node, 'heading')) {
      headedSections.push({ title: node.textContent, position: pos + node.nodeSize, blocks: [] });
    } else {
      (headedSections.at(-1) ?? leadingSection).blocks.push({ node, pos });
    }
  });
  return [leadingSection, ...headedSections].filter(hasAnswer);
}

function toggleSection(view: EditorView, sectionIndex: number): void {
  const indexes = selfTestKey.getState(view.state) ?? [];
  const revealedIndexes = indexes.includes(sectionIndex)
    ? indexes.filter((index) => index !== sectionIndex)
    : [...indexes, sectionIndex];
  const hadFocus = view.dom.contains(document.activeElement);
  view.dispatch(view.state.tr.setMeta(selfTestKey, revealedIndexes));
  // The pressed button has been replaced, which would send a screen reader to the top of the page.
  if (hadFocus) view.dom.querySelectorAll<HTMLElement>('.section-toggle')[sectionIndex]?.focus();
}

function createToggle(section: Section, isRevealed: boolean, onPress: () => void): HTMLElement {
  const button = createButton('section-toggle', onPress);
  button.ariaExpanded = String(isRevealed);
  if (isRevealed) {
    button.textContent = 'Hide';
    button.ariaLabel = `Hide ${section.title}`;
    return button;
  }
  const cue: string = section.blocks[0]?.node.attrs.prompt ?? DEFAULT_CUE;
  button.append(createElement('span', 'section-cue', cue), 'Tap to check');
  button.ariaLabel = `${cue} Tap to check ${section.title}`;
  return button;
}

function getDecorations(state: EditorState): DecorationSet | null {
  const revealedIndexes = selfTestKey.getState(state);
  if (!revealedIndexes) return null;
  const decorations = findSections(state.doc).flatMap((section, sectionIndex) => {
    const isRevealed = revealedIndexes.includes(sectionIndex);
    const toggle = Decoration.widget(
      section.position,
      (view) => createToggle(section, isRevealed, () => toggleSection(view, sectionIndex)),
      { key: `${sectionIndex}:${isRevealed}`, stopEvent: () => true },
    );
    const hiddenBlocks = section.blocks.map(({ node, pos }) =>
      Decoration.node(pos, pos + node.nodeSize, { hidden: '' }),
    );
    return isRevealed ? [toggle] : [toggle, ...hiddenBlocks];
  });
  return DecorationSet.create(state.doc, decorations);
}

/** "Test yourself": makes the note read-only and hides each section until it is tapped. */
export function createSelfTestPlugin(channel: AppChannel): Plugin {
  return new Plugin<number[] | null>({
    key: selfTestKey,
    state: {
      init: () => null,
      apply: (transaction, previous) => {
        const revealedIndexes: number[] | null | undefined = transaction.getMeta(selfTestKey);
        return revealedIndexes === undefined ? previous : revealedIndexes;
      },
    },
    props: {
      decorations: getDecorations,
      editable: (state) => !isSelfTestActive(state),
    },
    view: () => ({
      update: ({ state }, previousState) => {
        const revealedIndexes = selfTestKey.getState(state);
        if (!revealedIndexes || revealedIndexes === selfTestKey.getState(previousState)) return;
        channel.send({
          type: 'selfTestProgress',
          revealedCount: revealedIndexes.length,
          sectionCount: findSections(state.doc).length,
        });
      },
    }),
  });
}

export function setSelfTest(view: EditorView, isEnabled: boolean): void {
  if (isEnabled) {
    view.dom.blur();
    window.scrollTo(0, 0);
  } else {
    // The hidden sections were measured with no height.
    renderAllBlocks(view);
  }
  view.dispatch(view.state.tr.setMeta(selfTestKey, isEnabled ? [] : null));
}
