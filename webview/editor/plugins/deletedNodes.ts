import { isHistoryTransaction } from '@tiptap/pm/history';
import type { Node } from '@tiptap/pm/model';
import { type EditorState, Plugin, PluginKey, type Transaction } from '@tiptap/pm/state';
import { insertPoint } from '@tiptap/pm/transform';
import type { EditorView } from '@tiptap/pm/view';

import type { DocumentNode } from '@/domain/document/noteDocument';

import type { AppChannel } from '../bridge/AppChannel';
import { hasType } from '../document/documentQueries';
import { createFragment } from '../document/insertBlocks';
import { serializeNode } from '../document/serializeNode';

interface Deletion {
  deletionId: string;
  node: Node;
  /** Where the node was, mapped through every later change. */
  position: number;
}

const deletionsKey = new PluginKey<Deletion[]>('deletedNodes');

function getDeletions(state: EditorState): Deletion[] {
  return deletionsKey.getState(state) ?? [];
}

/** Returns the tables, images and attachments that lie entirely between `from` and `to`. */
function findRestorableNodes(doc: Node, from: number, to: number): Node[] {
  const nodes: Node[] = [];
  doc.nodesBetween(from, to, (node, position) => {
    const isContained = position >= from && position + node.nodeSize <= to;
    if (isContained && hasType(node, 'table', 'image', 'attachment')) nodes.push(node);
    return !node.isTextblock;
  });
  return nodes;
}

function updateDeletions(
  previous: Deletion[],
  transaction: Transaction,
  createDeletionId: () => string,
): Deletion[] {
  const { docs, mapping } = transaction;
  const deletions = previous.map((deletion) => ({
    ...deletion,
    position: mapping.map(deletion.position, -1),
  }));
  const insertedNodes: Node[] = [];

  docs.forEach((docBefore, stepIndex) => {
    const docAfter = docs[stepIndex + 1] ?? transaction.doc;
    mapping.maps[stepIndex]?.forEach((oldFrom, oldTo, newFrom, newTo) => {
      for (const node of findRestorableNodes(docBefore, oldFrom, oldTo)) {
        const isEmptyTable = hasType(node, 'table') && node.textContent === '';
        if (isEmptyTable && isHistoryTransaction(transaction)) continue;
        const position = mapping.slice(stepIndex).map(oldFrom, -1);
        deletions.push({ deletionId: createDeletionId(), node, position });
      }
      insertedNodes.push(...findRestorableNodes(docAfter, newFrom, newTo));
    });
  });

  for (const insertedNode of insertedNodes) {
    const restoredIndex = deletions.findLastIndex(({ node }) => node.eq(insertedNode));
    if (restoredIndex >= 0) deletions.splice(restoredIndex, 1);
  }
  return deletions;
}

function subtractDeletions(deletions: Deletion[], others: Deletion[]): Deletion[] {
  const otherIds = new Set(others.map(({ deletionId }) => deletionId));
  return deletions.filter(({ deletionId }) => !otherIds.has(deletionId));
}

function reportDeletions(channel: AppChannel, previous: Deletion[], current: Deletion[]): void {
  const deletions = subtractDeletions(current, previous).map(({ deletionId, node }) => ({
    deletionId,
    node: serializeNode(node),
  }));
  if (deletions.length > 0) channel.send({ type: 'nodesDeleted', deletions });

  const deletionIds = subtractDeletions(previous, current).map(({ deletionId }) => deletionId);
  if (deletionIds.length > 0) channel.send({ type: 'nodesRestored', deletionIds });
}

/** Tells the app when a table, image or attachment leaves the note or returns to it. */
export function createDeletedNodesPlugin(channel: AppChannel): Plugin {
  let deletionCount = 0;
  function createDeletionId(): string {
    deletionCount += 1;
    return `${channel.editorInstanceId}:${deletionCount}`;
  }

  return new Plugin<Deletion[]>({
    key: deletionsKey,
    state: {
      init: () => [],
      apply: (transaction, deletions) => updateDeletions(deletions, transaction, createDeletionId),
    },
    view: () => ({
      update: ({ state }, previousState) =>
        reportDeletions(channel, getDeletions(previousState), getDeletions(state)),
    }),
  });
}

export function restoreNode(view: EditorView, deletionId: string, source: DocumentNode): void {
  const { doc, schema, tr: transaction } = view.state;
  const node = createFragment(schema, [source]).child(0);
  const deletion = getDeletions(view.state).find((entry) => entry.deletionId === deletionId);
  const position = deletion?.position ?? doc.content.size;
  // The position is inside a paragraph when the deletion joined the paragraphs around the node.
  const blockPosition = insertPoint(doc, position, node.type) ?? doc.resolve(position).after(1);
  view.dispatch(transaction.insert(blockPosition, node));
}
