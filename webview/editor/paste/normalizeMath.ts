import { findNodes } from '@/domain/document/documentContent';
import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';
import { getLatex } from '@/domain/document/nodeAttributes';
import { formatScriptText } from '@/domain/document/scriptText';

import { createInertElement, findTextNodes, selectElements } from './htmlElements';

/** Text that may be a formula: "\(x\)", "\[x\]", "$$x$$" or "$x$". The Markdown reader decides. */
const FORMULA_CANDIDATE_PATTERN =
  /(\\\([^]{1,2000}?\\\)|\\\[[^]{1,2000}?\\\]|\$\$[^$]{1,2000}\$\$|(?<!\d)\$[^$]{1,2000}(?<!\s)\$(?!\d))/;

/** The outermost element of a formula from KaTeX, Gemini, Wikipedia or plain MathML. */
const RENDERED_MATH_SELECTOR = '[data-math], .katex-display, .katex, .mwe-math-element, math';
const BLOCK_MATH_SELECTOR = '.katex-display, .math-block, math[display="block"]';

function createMathElement(context: Element | Text, latex: string, isBlock: boolean): HTMLElement {
  const isInCell = Boolean(context.parentElement?.closest('td, th'));
  const tagName = isBlock && !isInCell ? 'div' : 'span';
  return createInertElement(context, tagName, { 'data-latex': latex.trim() });
}

function convertRenderedMath(element: HTMLElement): void {
  const latex =
    element.getAttribute('data-math') ??
    element.querySelector('annotation[encoding="application/x-tex"]')?.textContent;
  if (!latex) return;
  const isBlock =
    element.matches(BLOCK_MATH_SELECTOR) || element.querySelector(BLOCK_MATH_SELECTOR) !== null;
  element.replaceWith(createMathElement(element, latex, isBlock));
}

/** Wraps an operand of more than one symbol in brackets. */
function formatOperand(operand: Element): string {
  const text = operand.textContent.trim();
  return operand.childElementCount > 1 ? `(${text})` : text;
}

/** MathML with no LaTeX source becomes text, in which 1/2 must not read as 12. */
function flattenMathLayout(element: Element): void {
  const [first = '', second = '', third = ''] = [...element.children].map(formatOperand);
  if (element.matches('mfrac')) element.textContent = `(${first}/${second})`;
  else if (element.matches('msqrt')) element.textContent = `√(${element.textContent.trim()})`;
  else if (element.matches('msup')) element.textContent = first + formatScriptText(second, 'sup');
  else
    element.textContent = first + formatScriptText(second, 'sub') + formatScriptText(third, 'sup');
}

function convertDelimitedMath(textNode: Text): void {
  // The pattern has one group, so the parts at odd indexes are the candidates.
  const parts = textNode.data.split(FORMULA_CANDIDATE_PATTERN);
  if (parts.length === 1 || textNode.parentElement?.closest('code')) return;

  parts.forEach((part, index) => {
    const isCandidate = index % 2 === 1;
    const [math] = isCandidate
      ? findNodes(parseMarkdown(part), (node) => getLatex(node) !== '')
      : [];
    textNode.before(
      math ? createMathElement(textNode, getLatex(math), math.type === 'blockMath') : part,
    );
  });
  textNode.remove();
}

/** Recovers the LaTeX of rendered formulas, and of formulas that the source app left as text. */
export function normalizeMath(body: HTMLElement): void {
  selectElements(body, RENDERED_MATH_SELECTOR).forEach(convertRenderedMath);
  // In reverse document order, each operand is flattened before its parent.
  selectElements(body, 'mfrac, msqrt, msup, msub, msubsup').reverse().forEach(flattenMathLayout);
  findTextNodes(body).forEach(convertDelimitedMath);

  // The parser would keep the emptied paragraph around a block formula.
  for (const math of selectElements(body, 'p > div[data-latex]:only-child')) {
    if (math.parentElement?.textContent.trim() === '') math.parentElement.replaceWith(math);
  }
}
