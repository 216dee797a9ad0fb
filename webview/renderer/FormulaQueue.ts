import { sort } from 'd3-array';

/** A larger batch delays input, and a smaller one repaints the page more often. */
const FORMULAS_PER_FRAME = 10;

/** Negative above the viewport, 0 within it, and `Infinity` for an element that is not rendered. */
function getViewportOffset(element: Element): number {
  const { top, bottom, height } = element.getBoundingClientRect();
  if (height === 0) return Infinity;
  return bottom < 0 ? bottom : Math.max(top - window.innerHeight, 0);
}

/** Returns the top of what must not move: the caret's block if it is in view, or else the viewport. */
function getAnchorTop(): number {
  const node = window.getSelection()?.focusNode;
  const element = node instanceof Element ? node : node?.parentElement;
  if (!element || !document.activeElement?.matches('[contenteditable]')) return 0;
  const { top } = element.getBoundingClientRect();
  return top > 0 && top < window.innerHeight ? top : 0;
}

function getPageBottom(): number {
  return document.body.getBoundingClientRect().bottom;
}

/** Spreads the typesetting of many formulas over frames, starting with those nearest the viewport. */
export class FormulaQueue {
  private readonly pendingTasks = new Map<Element, () => void>();
  /** The formulas typeset at once since the last frame. Null while no frame is requested. */
  private immediateCount: number | null = null;
  private scrollRoundingError = 0;

  constructor(private readonly onBatchTypeset: () => void) {}

  /** Calls `typeset` at once for the first few formulas, and before the next paint if `element` is in view. */
  addFormula(element: Element, typeset: () => void): void {
    if (this.immediateCount === null) requestAnimationFrame(() => this.handleFrame());
    this.immediateCount ??= 0;
    if (this.immediateCount < FORMULAS_PER_FRAME) {
      this.immediateCount += 1;
      typeset();
    } else {
      this.pendingTasks.set(element, typeset);
    }
  }

  private handleFrame(): void {
    for (const element of this.pendingTasks.keys()) {
      if (!element.isConnected) this.pendingTasks.delete(element);
    }
    if (this.pendingTasks.size === 0) {
      this.immediateCount = null;
      return;
    }
    requestAnimationFrame(() => this.handleFrame());
    this.typesetBatch();
    this.onBatchTypeset();
  }

  private typesetBatch(): void {
    const tasks = [...this.pendingTasks].map(([element, typeset]) => ({
      element,
      typeset,
      offset: getViewportOffset(element),
    }));
    const batch = sort(tasks, ({ offset }) => Math.abs(offset)).filter(
      ({ offset }, index) => offset === 0 || index < FORMULAS_PER_FRAME,
    );
    for (const { element } of batch) this.pendingTasks.delete(element);
    const anchorTop = getAnchorTop();
    const tasksAbove = batch.filter(
      ({ element, offset }) => offset <= 0 && element.getBoundingClientRect().bottom < anchorTop,
    );
    if (tasksAbove.length > 0)
      this.preserveScrollPosition(() => tasksAbove.forEach(({ typeset }) => typeset()));
    for (const task of batch) if (!tasksAbove.includes(task)) task.typeset();
  }

  /** Runs `resizeContentAbove` without moving what is below it. WebKit has no scroll anchoring. */
  private preserveScrollPosition(resizeContentAbove: () => void): void {
    const expectedBottom = getPageBottom() - this.scrollRoundingError;
    resizeContentAbove();
    const shift = Math.round(getPageBottom() - expectedBottom);
    if (shift !== 0) window.scrollBy(0, shift);
    this.scrollRoundingError = (getPageBottom() - expectedBottom) % 1;
  }
}
