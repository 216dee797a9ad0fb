import { findTextNodes, renameElement } from './htmlElements';

const LIST_TYPES_BY_STYLE = new Map([
  ['lower-alpha', 'a'],
  ['lower-latin', 'a'],
  ['upper-alpha', 'A'],
  ['upper-latin', 'A'],
  ['lower-roman', 'i'],
  ['upper-roman', 'I'],
]);
const LETTERED_LIST_TYPES = new Set(LIST_TYPES_BY_STYLE.values());
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
/** The numerals below 40, indexed by value. */
const ROMAN_NUMERALS = ['', 'x', 'xx', 'xxx'].flatMap((tens) =>
  ROMAN_UNITS.map((units) => tens + units),
);

/** `listType` is a value of the `type` attribute of `<ol>`. */
function formatMarker(value: number, listType: string): string {
  if (!LETTERED_LIST_TYPES.has(listType)) return `${value}.`;
  const label = listType.toLowerCase() === 'a' ? LETTERS[value - 1] : ROMAN_NUMERALS[value];
  const marker = `${label || value}.`;
  return listType === listType.toUpperCase() ? marker.toUpperCase() : marker;
}

/** Starts the text of `item` with a `marker` that a note's list cannot display. */
export function prependMarker(item: Element, marker: string): void {
  const firstText = findTextNodes(item).find(({ data }) => data.trim() !== '');
  if (firstText) firstText.before(`${marker} `);
  else item.prepend(`${marker} `);
}

/**
 * Sets the `value` of each item to the number that a browser displays. A note has no lettered list
 * and no list in a table cell, so those markers become text.
 */
export function resolveItemNumbers(list: HTMLOListElement): void {
  const items = [...list.querySelectorAll<HTMLLIElement>(':scope > li')];
  const styleName = items[0]?.style.listStyleType || list.style.listStyleType;
  const listType = LIST_TYPES_BY_STYLE.get(styleName) ?? list.type;
  const hasTextMarkers = LETTERED_LIST_TYPES.has(listType) || list.closest('td, th') !== null;

  let nextValue = list.reversed && !list.hasAttribute('start') ? items.length : list.start;
  for (const item of items) {
    if (!item.hasAttribute('value')) item.value = nextValue;
    nextValue = item.value + (list.reversed ? -1 : 1);
    if (hasTextMarkers) prependMarker(item, formatMarker(item.value, listType));
  }
  if (hasTextMarkers) renameElement(list, 'ul');
}
