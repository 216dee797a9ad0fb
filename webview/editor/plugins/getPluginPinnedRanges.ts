import type { EditorState } from '@tiptap/pm/state';

import { isFindActive } from './find';
import { getEditedMath } from './mathEditing';
import { isSelfTestActive } from './selfTest';
import type { BlockRange } from '../virtualization/hiddenRanges';

/** Returns the blocks that a plugin needs rendered, however far they are from the viewport. */
export function getPluginPinnedRanges(state: EditorState): BlockRange[] {
  // Find scrolls to a match anywhere in the note, and a self-test adds top-level elements.
  if (isFindActive(state) || isSelfTestActive(state)) {
    return [{ startIndex: 0, endIndex: state.doc.childCount }];
  }
  // The formula being edited is the sheet's preview, and the selection can be far from it.
  const math = getEditedMath(state);
  if (!math) return [];
  const startIndex = state.doc.resolve(math.pos).index(0);
  return [{ startIndex, endIndex: startIndex + 1 }];
}
