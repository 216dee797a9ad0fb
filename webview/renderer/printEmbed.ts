import { getLatex } from '@/domain/document/nodeAttributes';
import type { DocumentNode } from '@/domain/document/noteDocument';

import { renderEmbedHtml } from './renderEmbed';
import { renderMathSource } from './renderMath';

/** Fits between the margins of A4 and Letter paper. */
const PRINT_CHART_WIDTH = 620;
/** In em. A wider formula would need a font below 8 px, the minimum of Android's WebView. */
const MAX_FORMULA_WIDTH = 60;

/** Returns the width in em of the widest part of `formula` that has no line break opportunity. */
function measureMinWidth(formula: HTMLElement): number {
  const width = [...formula.querySelectorAll('.katex-base')].reduce(
    (maximum, part) => Math.max(maximum, part.getBoundingClientRect().width),
    1,
  );
  return width / parseFloat(getComputedStyle(formula).fontSize);
}

/**
 * A formula gets the `--min-width` by which print.css scales it, so its fonts must have loaded.
 * One that would be illegible prints as its source, which wraps.
 */
export function renderPrintedEmbedHtml(node: DocumentNode): string {
  const container = document.createElement('div');
  container.innerHTML = renderEmbedHtml(node, PRINT_CHART_WIDTH);
  const formula = container.querySelector<HTMLElement>('.katex');
  if (!formula) return container.innerHTML;

  document.body.append(container);
  const minWidth = measureMinWidth(formula);
  container.remove();
  if (minWidth > MAX_FORMULA_WIDTH) return renderMathSource(getLatex(node));
  formula.style.setProperty('--min-width', minWidth.toFixed(2));
  return container.innerHTML;
}
