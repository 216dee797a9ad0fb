// The entry point of the maths library, which a page loads only for a note with maths.
import katex from 'katex';
// Adds \ce and \pu for chemistry.
import 'katex/contrib/mhchem';

import { appendStyle } from './pageStyles';

/** KaTeX's stylesheet with its fonts inlined. scripts/pages/libraryBundling.ts defines it. */
declare const KATEX_CSS: string;

/** Limits lengths such as `\rule{500em}{500em}`. */
const MAX_SIZE_EM = 20;

window.mathCss = KATEX_CSS;
appendStyle(window.mathCss);

window.renderLatex = (latex, isBlock) => {
  try {
    return katex.renderToString(latex, {
      displayMode: isBlock,
      maxSize: MAX_SIZE_EM,
      strict: false,
    });
  } catch {
    // Invalid LaTeX throws a ParseError, and very deep nesting a RangeError.
    return null;
  }
};
