/** Returns the inline style from which lists.css sizes an ordered list's marker column. */
export function getListMarkerStyle(start: number, itemCount: number): string {
  return `--marker-digit-count: ${String(start + itemCount - 1).length}`;
}
