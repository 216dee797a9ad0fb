import { Errata, loadYoga } from 'yoga-layout/load';

import { createYogaNode } from './createYogaNode';
import { readLayoutTree } from './readLayoutTree';

/** In points. Rounding adds up to a few points in a long list. */
const TOLERANCE = 5;

function formatSize({ width, height }) {
  return `${Math.round(width)}x${Math.round(height)}`;
}

/** Reports only the outermost views that differ, since their children differ too. */
function compareSizes(view, node) {
  if (view.style.display === 'none' || (!view.children && view.size.height === 0)) return [];
  const layout = node.getComputedLayout();
  const difference = Math.max(
    Math.abs(layout.width - view.size.width),
    Math.abs(layout.height - view.size.height),
  );
  if (difference > TOLERANCE && view.style.display !== 'contents') {
    return [
      `"${view.label}" is ${formatSize(view.size)} in the browser and ${formatSize(layout)} in Yoga`,
    ];
  }
  return (view.children ?? []).flatMap((child, index) => compareSizes(child, node.getChild(index)));
}

/** Lays the page's views out with React Native's engine, and lists those that change size. */
export async function findLayoutDifferences(page) {
  const tree = await page.evaluate(readLayoutTree);
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  // React Native keeps all of Yoga's departures from CSS.
  config.setErrata(Errata.All);
  const root = createYogaNode(tree, yoga, config);
  root.calculateLayout(tree.size.width, tree.size.height);
  const differences = compareSizes(tree, root);
  root.freeRecursive();
  config.free();
  return differences;
}
