import { appendNodes } from '../document/documentContent';
import { mapFlashcardIds } from '../document/flashcardIds';
import type { DocumentNode, NoteDocument } from '../document/noteDocument';

/** Identifies a note whether or not it is stored yet. */
export interface NoteKey {
  moduleId: string;
  weekId: string;
}

/** A change to a note's body that originates outside the editor. */
export type NoteEdit =
  | { type: 'appendNodes'; nodes: DocumentNode[] }
  | { type: 'replaceFlashcardIds'; replacements: [oldId: string, newId: string][] }
  | { type: 'setTodoChecked'; todoId: string; isChecked: boolean };

/** The app's copy of the document in the editor page. */
export interface WorkingCopy {
  body: NoteDocument;
  /** The latest outside edit that `body` contains, or 0. */
  lastAppliedEditId: number;
}

function setTodoChecked(node: DocumentNode, todoId: string, isChecked: boolean): DocumentNode {
  if (node.type === 'taskItem' && node.attrs?.todoId === todoId) {
    return { ...node, attrs: { ...node.attrs, checked: isChecked } };
  }
  if (!node.content) return node;
  return {
    ...node,
    content: node.content.map((child) => setTodoChecked(child, todoId, isChecked)),
  };
}

export function applyEditToBody(body: NoteDocument, edit: NoteEdit): NoteDocument {
  if (edit.type === 'appendNodes') return appendNodes(body, edit.nodes);
  if (edit.type === 'replaceFlashcardIds') {
    const newIds = new Map<string | null, string>(edit.replacements);
    return mapFlashcardIds(body, (id) => newIds.get(id) ?? id);
  }
  const content = body.content.map((node) => setTodoChecked(node, edit.todoId, edit.isChecked));
  return { ...body, content };
}
