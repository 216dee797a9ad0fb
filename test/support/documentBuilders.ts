export function buildText(text, ...marks) {
  if (marks.length === 0) return { type: 'text', text };
  return { type: 'text', text, marks: marks.map((mark) => (mark.type ? mark : { type: mark })) };
}

/** A string in `children` becomes a text node. */
export function buildNode(type, children = [], attrs) {
  const content = children.map((child) => (typeof child === 'string' ? buildText(child) : child));
  return { type, ...(attrs && { attrs }), ...(content.length > 0 && { content }) };
}

export function buildParagraph(...children) {
  return buildNode('paragraph', children);
}

export function buildHeading(text, level = 2) {
  return buildNode('heading', [text], { level });
}

export function buildListItem(text, ...blocks) {
  return buildNode('listItem', [buildParagraph(text), ...blocks]);
}

export function buildTaskItem(text, checked) {
  return buildNode('taskItem', [buildParagraph(text)], { checked });
}

export function buildMath(latex, type = 'inlineMath') {
  return { type, attrs: { latex } };
}

export function buildDocument(...blocks) {
  return { type: 'doc', content: blocks };
}
