import type { NodeView } from '@tiptap/pm/view';

import type { NodeViewProps } from './NodeViewProps';
import { isLibraryInstalled } from '../../renderer/libraries';
import { renderMathHtml } from '../../renderer/renderMath';
import { addPressListener, createElement } from '../dom/elements';
import { requestMathEdit } from '../plugins/mathEditing';

export function createMathView(props: NodeViewProps): NodeView {
  const { node, view, getPosition, resources, formulaQueue } = props;
  const latex: string = node.attrs.latex;
  const isEmpty = latex.trim() === '';
  const placeholder = isEmpty
    ? createElement('span', 'math-placeholder', 'Formula')
    : createElement('span', 'math-source', latex);
  const dom = node.isBlock
    ? createElement('div', 'math-block', placeholder)
    : createElement('span', 'math-inline', placeholder);
  // A wide formula scrolls, which a keyboard can do only with the focus on it.
  if (node.isBlock) dom.tabIndex = 0;

  function queueFormula(): void {
    if (isEmpty) return;
    formulaQueue.addFormula(dom, () => {
      dom.innerHTML = renderMathHtml(latex, node.isBlock);
    });
  }

  addPressListener(dom, () => {
    const position = getPosition();
    if (!view.editable || position === undefined) return;
    view.dispatch(requestMathEdit(view.state.tr, position));
  });

  if (isLibraryInstalled('math')) queueFormula();
  else resources.loadLibrary('math', queueFormula);
  return { dom, stopEvent: (event) => event instanceof KeyboardEvent };
}
