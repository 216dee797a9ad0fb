import type { Chart } from '@/domain/chart/buildChart';
import type { LibraryName } from '@/domain/document/libraries';

import type { ChartLayout } from './chartLayout';

declare global {
  interface Window {
    /** Set by chartLibrary.ts. */
    renderChartSvg?: (chart: Chart, layout: ChartLayout) => string;
    /** Set by mathLibrary.ts. Returns null if `latex` is invalid. */
    renderLatex?: (latex: string, isBlock: boolean) => string | null;
    /** Set by mathLibrary.ts. The stylesheet that the HTML from `renderLatex` needs. */
    mathCss?: string;
  }
}

export function isLibraryInstalled(name: LibraryName): boolean {
  return (name === 'chart' ? window.renderChartSvg : window.renderLatex) !== undefined;
}

/** Runs the generated script of a library. It is ready when this function returns. */
export function installLibrary(script: string): void {
  const element = document.createElement('script');
  element.textContent = script;
  document.head.append(element);
}
