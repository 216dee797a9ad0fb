import type { StateBlock } from 'markdown-it';

/** Returns a line without its indentation, trailing whitespace or enclosing block's marker. */
export function getLineText(state: StateBlock, lineIndex: number): string {
  return state.src
    .slice(state.bMarks[lineIndex], state.eMarks[lineIndex])
    .slice(state.tShift[lineIndex])
    .trimEnd();
}
