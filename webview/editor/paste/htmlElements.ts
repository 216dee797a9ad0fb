export function selectElements(root: Element, selector: string): HTMLElement[] {
  return [...root.querySelectorAll<HTMLElement>(selector)];
}

/** Creates an element in the inert document of `context`. In the page, its images would load. */
export function createInertElement(
  context: Element | Text,
  tagName: string,
  attributes: Record<string, string> = {},
): HTMLElement {
  const element = context.ownerDocument.createElement(tagName);
  Object.entries(attributes).forEach(([name, value]) => element.setAttribute(name, value));
  return element;
}

/** Replaces `element` with an element of `tagName` that has the same children. */
export function renameElement(element: Element, tagName: string): void {
  const replacement = createInertElement(element, tagName);
  replacement.append(...element.childNodes);
  element.replaceWith(replacement);
}

export function findTextNodes(root: Element): Text[] {
  const walker = root.ownerDocument.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const textNodes: Text[] = [];
  for (let node = walker.nextNode(); node instanceof Text; node = walker.nextNode()) {
    textNodes.push(node);
  }
  return textNodes;
}
