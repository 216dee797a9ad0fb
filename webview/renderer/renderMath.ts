import escapeHtml from 'escape-html';

/** Returns typeset HTML, or the escaped source if `latex` is invalid or the library is absent. */
export function renderMathHtml(latex: string, isBlock: boolean): string {
  if (!window.renderLatex) return `<span class="math-source">${escapeHtml(latex)}</span>`;
  return (
    window.renderLatex(latex, isBlock) ??
    `<span class="math-source is-invalid">${escapeHtml(latex)}</span>`
  );
}
