import { closeHistory } from '@tiptap/pm/history';
import type { Node } from '@tiptap/pm/model';
import type { NodeView } from '@tiptap/pm/view';

import type { NodeViewProps } from './NodeViewProps';
import { createElement, preventFocusChange } from '../dom/elements';

/** Unlike Tiptap's own view, ticking the checkbox does not open the keyboard. */
export function createTaskItemView({ node, view, getPosition, channel }: NodeViewProps): NodeView {
  const checkbox = createElement('input');
  checkbox.type = 'checkbox';
  const label = createElement('label', '', checkbox);
  label.contentEditable = 'false';
  const contentDOM = createElement('div');
  const dom = createElement('li', '', label, contentDOM);

  function updateTaskItem(taskItem: Node): boolean {
    checkbox.checked = taskItem.attrs.checked;
    checkbox.ariaLabel = taskItem.child(0).textContent || 'Empty to-do';
    dom.dataset.checked = String(taskItem.attrs.checked);
    return true;
  }

  preventFocusChange(label);
  label.addEventListener('click', (event) => {
    if (event.target === checkbox) return;
    // A label's default action also moves the focus to its checkbox.
    event.preventDefault();
    checkbox.click();
  });
  checkbox.addEventListener('change', () => {
    const position = getPosition();
    if (position === undefined) return;
    const isChecked = checkbox.checked;
    view.dispatch(closeHistory(view.state.tr).setNodeAttribute(position, 'checked', isChecked));
    const todoId = view.state.doc.nodeAt(position)?.attrs.todoId ?? null;
    channel.send({ type: 'taskToggled', todoId, isChecked });
  });

  updateTaskItem(node);
  return {
    dom,
    contentDOM,
    update: updateTaskItem,
    stopEvent: (event) => event.composedPath().includes(label),
  };
}
