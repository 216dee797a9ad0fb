import type { Editor } from '@tiptap/core';
import type { Node, Schema } from '@tiptap/pm/model';
import { EditorState } from '@tiptap/pm/state';

import type { NoteDocument } from '@/domain/document/noteDocument';
import { UserFacingError } from '@/domain/UserFacingError';

import { getEndSelection } from './insertBlocks';

function parseBody(schema: Schema, body: NoteDocument): Node {
  try {
    return schema.nodeFromJSON(body);
  } catch (cause) {
    throw new UserFacingError('body does not match the editor schema', {
      userMessage: 'This note can’t be shown, but it’s still saved. Open History to restore it.',
      cause,
    });
  }
}

/** A new state resets every plugin, so no undo history or search carries over to another note. */
export function replaceDocument({ schema, state, view }: Editor, body: NoteDocument): void {
  const doc = parseBody(schema, body);
  const selection = getEndSelection(doc);
  view.updateState(EditorState.create({ doc, selection, plugins: state.plugins }));
}
