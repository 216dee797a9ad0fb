import { assertNestingDepth } from '@/domain/document/inputLimits';

import { createInertElement, findTextNodes, selectElements } from './htmlElements';
import { prependMarker, resolveItemNumbers } from './listNumbers';

/** The "2" of "mso-list:l0 level2 lfo1". */
const WORD_LEVEL_PATTERN = /level(\d+)/;
/** "1.", "2)" or "(3)" */
const NUMBER_MARKER_PATTERN = /^\(?(\d+)[.)]?$/;
/** "a)", "iv.", "2.1" or "Article 5", but not Word's "o" bullet. */
const TEXT_MARKER_PATTERN = /\w\S/;
/** "[ ] ", "[x] ", "☐ " or "☑ " at the start of an item. The group is set for a ticked box. */
const TEXT_CHECKBOX_PATTERN = /^\s*(?:\[ \]|☐|(\[x\]|[☑☒]))\s+/i;

/** Word writes a list as sibling paragraphs, each with its level in a style and its marker as text. */
function convertWordLists(body: HTMLElement): void {
  let openLists: HTMLElement[] = [];
  for (const paragraph of selectElements(body, 'p[style*="mso-list"]')) {
    const level = Number(WORD_LEVEL_PATTERN.exec(paragraph.getAttribute('style') ?? '')?.[1]);
    if (!level) continue;
    const marker = paragraph.querySelector('[style*="mso-list"][style*="Ignore"]');
    const markerText = marker?.textContent.trim() ?? '';
    const value = NUMBER_MARKER_PATTERN.exec(markerText)?.[1];
    const tagName = value ? 'ol' : 'ul';
    marker?.remove();
    if (!value && TEXT_MARKER_PATTERN.test(markerText)) prependMarker(paragraph, markerText);

    const isContinuation = paragraph.previousElementSibling === openLists[0];
    openLists = isContinuation ? openLists.slice(0, level) : [];
    if (openLists[level - 1]?.matches(tagName) === false) openLists.pop();
    if (openLists.length < level) {
      const list = createInertElement(paragraph, tagName);
      const parentItem = openLists.at(-1)?.lastElementChild;
      if (parentItem) parentItem.append(list);
      else paragraph.before(list);
      assertNestingDepth(level);
      // A selection can start at any level, so the list also serves the levels that it skips.
      while (openLists.length < level) openLists.push(list);
    }

    const item = createInertElement(paragraph, 'li', value ? { value } : {});
    item.append(paragraph);
    openLists.at(-1)?.append(item);
  }
}

/** Google Docs puts a nested list beside its parent item. */
function moveNestedLists(body: HTMLElement): void {
  for (const list of selectElements(body, ':is(ul, ol) > :is(ul, ol)')) {
    if (list.previousElementSibling?.matches('li')) list.previousElementSibling.append(list);
  }
}

/** Returns whether the item's checkbox is ticked, or null if it has none. Removes a text checkbox. */
function extractCheckbox(item: Element): boolean | null {
  if (item.hasAttribute('aria-checked')) return item.getAttribute('aria-checked') === 'true';
  const input = item.querySelector('input[type="checkbox"]');
  if (input?.closest('li') === item) return input.hasAttribute('checked');

  const firstText = findTextNodes(item).find(({ data }) => data.trim() !== '');
  const match = TEXT_CHECKBOX_PATTERN.exec(firstText?.data ?? '');
  if (!match || firstText?.parentElement?.closest('li, code') !== item) return null;
  firstText.deleteData(0, match[0].length);
  return match[1] !== undefined;
}

function convertTaskItem(item: HTMLElement): void {
  const isChecked = extractCheckbox(item);
  if (isChecked === null) return;
  item.dataset.type = 'taskItem';
  item.dataset.checked = String(isChecked);
  // Google Docs strikes through a ticked item, which would remain after unticking it.
  for (const element of [item, ...selectElements(item, 'span[style]')]) {
    element.style.textDecoration = '';
  }
  // Tiptap reads an item's content from its first <div>.
  const content = createInertElement(item, 'div');
  content.append(...item.childNodes);
  item.append(content);
}

function isTaskItem(item: Element): boolean {
  return item.matches('[data-type="taskItem"]');
}

function continuesRun(list: Element, previousItem: Element, item: Element): boolean {
  if (isTaskItem(previousItem) !== isTaskItem(item)) return false;
  if (isTaskItem(item) || list.matches('ul')) return true;
  return Number(item.getAttribute('value')) === Number(previousItem.getAttribute('value')) + 1;
}

/** A note's list has one kind of item and consecutive numbers. Each such run becomes a list. */
function splitList(list: HTMLElement): void {
  let currentList: HTMLElement | undefined;
  let previousItem: Element | undefined;
  for (const child of [...list.childNodes]) {
    if (child instanceof HTMLLIElement) {
      if (!previousItem || !continuesRun(list, previousItem, child)) {
        currentList = isTaskItem(child)
          ? createInertElement(list, 'ul', { 'data-type': 'taskList' })
          : createInertElement(list, list.tagName, { start: String(child.value) });
        list.before(currentList);
      }
      previousItem = child;
    }
    if (currentList) currentList.append(child);
    else list.before(child);
  }
  list.remove();
}

export function normalizeLists(body: HTMLElement): void {
  convertWordLists(body);
  moveNestedLists(body);
  selectElements(body, 'li').forEach(convertTaskItem);
  body.querySelectorAll('ol').forEach(resolveItemNumbers);
  selectElements(body, 'ul, ol').forEach(splitList);
}
