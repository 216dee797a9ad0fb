import { buildOutline, type OutlineNode } from './buildOutline';
import { getMarkerNumber } from './listMarker';
import { parseBlocks } from './parseBlocks';

export interface DisplayBlock {
  isHeading: boolean;
  markerText: string | null;
  text: string;
  listDepth: number;
}

function listNodeBlocks(nodes: readonly OutlineNode[], listDepth: number): DisplayBlock[] {
  let itemCount = 0;
  return nodes.flatMap(({ kind, marker, text, children }) => {
    itemCount = marker?.style === 'number' ? itemCount + 1 : 0;
    const writtenText = marker?.style === 'bullet' ? '•' : (marker?.text.trim() ?? null);
    // Markdown and Word's automatic numbering write every item as "1.".
    const markerText = getMarkerNumber(marker) === 1 ? `${itemCount}.` : writtenText;
    return [
      { isHeading: kind === 'heading', markerText, text, listDepth },
      ...listNodeBlocks(children, kind === 'item' ? listDepth + 1 : listDepth),
    ];
  });
}

/** Returns a brief as blocks for the student to read. */
export function listDisplayBlocks(briefText: string): DisplayBlock[] {
  return listNodeBlocks(buildOutline(parseBlocks(briefText)), 0);
}
