import type { NodeView } from '@tiptap/pm/view';

import type { NodeViewProps } from './NodeViewProps';
import { renderMathHtml } from '../../renderer/renderMath';
import { addPressListener, createElement } from '../dom/elements';
import { requestMathEdit } from '../plugins/mathEditing';

export function createMathView({ node, view, getPosition, resources }: NodeViewProps): NodeView {
  const dom = node.isBlock
    ? createElement('div', 'math-block')
    : createElement('span', 'math-inline');
  // A wide formula scrolls, which a keyboard can do only with the focus on it.
  if (node.isBlock) dom.tabIndex = 0;
  const latex: string = node.attrs.latex;

  function renderFormula(): void {
    if (latex.trim()) dom.innerHTML = renderMathHtml(latex, node.isBlock);
    else dom.replaceChildren(createElement('span', 'math-placeholder', 'Formula'));
  }

  addPressListener(dom, () => {
    const position = getPosition();
    if (!view.editable || position === undefined) return;
    view.dispatch(requestMathEdit(view.state.tr, position));
  });

  renderFormula();
  resources.loadLibrary('math', renderFormula);
  return { dom, stopEvent: (event) => event instanceof KeyboardEvent };
}
