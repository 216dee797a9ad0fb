/** Finding the anchor forces a layout, so it waits for scrolling to pause. */
const SCROLL_PAUSE_MS = 100;

interface ScrollAnchor {
  block: Element;
  /** The part of the block's height that is above the viewport. */
  hiddenFraction: number;
}

/** Returns the last block that starts above the viewport, or null at the top of the page. */
function findScrollAnchor(): ScrollAnchor | null {
  const block = [...document.querySelectorAll('.note > *')]
    .filter((element) => element.getBoundingClientRect().top < 0)
    .at(-1);
  if (!block) return null;
  const { top, height } = block.getBoundingClientRect();
  return { block, hiddenFraction: Math.min(1, -top / height) };
}

/**
 * Keeps the same text at the top of the viewport when a rotation or resize wraps it again.
 * `prepareLayout` runs first, to discard any heights that were measured at the previous width.
 */
export function preserveReadingPosition(prepareLayout: () => void): void {
  let windowWidth = window.innerWidth;
  let anchor: ScrollAnchor | null = null;
  let timerId: number | undefined;

  window.addEventListener('scroll', () => {
    window.clearTimeout(timerId);
    timerId = window.setTimeout(() => {
      anchor = findScrollAnchor();
    }, SCROLL_PAUSE_MS);
  });

  window.addEventListener('resize', () => {
    if (window.innerWidth === windowWidth) return;
    windowWidth = window.innerWidth;
    if (!anchor?.block.isConnected) return;
    prepareLayout();
    const { top, height } = anchor.block.getBoundingClientRect();
    window.scrollBy(0, top + height * anchor.hiddenFraction);
  });
}
