import escapeHtml from 'escape-html';

export function renderMathSource(latex: string): string {
  return `<span class="math-source">${escapeHtml(latex)}</span>`;
}

/** Returns typeset HTML, or the escaped source if `latex` is invalid or the library is absent. */
export function renderMathHtml(latex: string, isBlock: boolean): string {
  if (!window.renderLatex) return renderMathSource(latex);
  return (
    window.renderLatex(latex, isBlock) ??
    `<span class="math-source is-invalid">${escapeHtml(latex)}</span>`
  );
}
