import type { EditorState } from '@tiptap/pm/state';

import { getEditedMath } from './mathEditing';
import { isSelfTestActive } from './selfTest';
import type { BlockRange } from '../virtualization/hiddenRanges';

/** Returns the blocks that a plugin needs rendered, however far they are from the viewport. */
export function getPluginPinnedRanges(state: EditorState): BlockRange[] {
  // A self-test adds top-level elements, which shift the indexes of the blocks.
  if (isSelfTestActive(state)) return [{ startIndex: 0, endIndex: state.doc.childCount }];
  // The formula being edited is the sheet's preview, and the selection can be far from it.
  const math = getEditedMath(state);
  if (!math) return [];
  const startIndex = state.doc.resolve(math.pos).index(0);
  return [{ startIndex, endIndex: startIndex + 1 }];
}
