export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tagName: Tag,
  className = '',
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tagName);
  if (className) element.className = className;
  element.append(...children);
  return element;
}

/** Keeps a tap on `element` from moving the caret or opening the keyboard. */
export function preventFocusChange(element: HTMLElement): void {
  element.addEventListener('mousedown', (event) => event.preventDefault());
}

export function addPressListener(element: HTMLElement, onPress: () => void): void {
  preventFocusChange(element);
  element.addEventListener('click', onPress);
}

export function createButton(className: string, onPress: () => void): HTMLButtonElement {
  const button = createElement('button', className);
  addPressListener(button, onPress);
  return button;
}
