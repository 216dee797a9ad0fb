import type { DocumentNode } from '../document/noteDocument';

/** Identifies a note whether or not it is stored yet. */
export interface NoteKey {
  moduleId: string;
  weekId: string;
}

/** A change to a note's body that originates outside the editor. */
export type NoteEdit =
  | { type: 'appendNodes'; nodes: DocumentNode[] }
  | { type: 'setTodoChecked'; todoId: string; isChecked: boolean };
