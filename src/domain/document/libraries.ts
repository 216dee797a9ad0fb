import { visitNodes } from './documentContent';
import { getChartType } from './nodeAttributes';
import type { DocumentNode } from './noteDocument';

/** The large scripts that a page loads only when a note needs them: ECharts and KaTeX. */
export const LIBRARY_NAMES = ['chart', 'math'] as const;
export type LibraryName = (typeof LIBRARY_NAMES)[number];

/** Returns the library that renders `node` itself, or null if it needs none. */
export function getNodeLibrary(node: DocumentNode): LibraryName | null {
  if (node.type === 'inlineMath' || node.type === 'blockMath') return 'math';
  return node.type === 'table' && getChartType(node) ? 'chart' : null;
}

export function getRequiredLibraries(root: DocumentNode): LibraryName[] {
  const libraryNames = new Set<LibraryName>();
  visitNodes(root, (node) => {
    const libraryName = getNodeLibrary(node);
    if (libraryName) libraryNames.add(libraryName);
  });
  return [...libraryNames];
}
