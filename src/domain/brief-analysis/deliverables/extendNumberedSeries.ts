import { containsInstruction, flattenOutline, type OutlineNode } from '../parsing/buildOutline';
import { getMarkerNumber } from '../parsing/listMarker';

function isConsecutive(item: OutlineNode | undefined, nextItem: OutlineNode | undefined): boolean {
  const number = getMarkerNumber(item?.marker ?? null);
  return number !== null && getMarkerNumber(nextItem?.marker ?? null) === number + 1;
}

/** Adds the tasks that continue the numbering of `members` under other headings. */
export function extendNumberedSeries(
  members: OutlineNode[],
  outline: readonly OutlineNode[],
): OutlineNode[] {
  const items = flattenOutline(outline).filter(
    ({ kind, marker }) => kind === 'item' && marker?.style === 'number',
  );
  const firstIndex = items.findIndex((item) => item === members[0]);
  const lastIndex = items.findIndex((item) => item === members.at(-1));
  if (firstIndex === -1 || lastIndex === -1) return members;

  let startIndex = firstIndex;
  while (isConsecutive(items[startIndex - 1], items[startIndex])) startIndex -= 1;
  let endIndex = lastIndex;
  while (isConsecutive(items[endIndex], items[endIndex + 1])) endIndex += 1;
  return [
    ...items.slice(startIndex, firstIndex).filter(containsInstruction),
    ...members,
    ...items.slice(lastIndex + 1, endIndex + 1).filter(containsInstruction),
  ];
}
