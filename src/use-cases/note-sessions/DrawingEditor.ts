import { createStore, type StoreApi } from 'zustand/vanilla';

import { Drawing } from '@/domain/drawing/Drawing';
import {
  createStrokeContent,
  type DrawingChange,
  type DrawingElement,
  type ElementContent,
  getCombinedBounds,
  isImage,
  isStroke,
  type PlacedImage,
  type StrokePoint,
} from '@/domain/drawing/drawingElement';
import { DrawingHistory } from '@/domain/drawing/DrawingHistory';
import type { Point, Rect, Segment } from '@/domain/drawing/geometry';
import { findLassoedElements, findTouchedStrokes } from '@/domain/drawing/hitTests';
import type { Ink, InkColor } from '@/domain/drawing/ink';
import {
  createImageContent,
  getMoveTransform,
  type Transform,
  transformElement,
} from '@/domain/drawing/transforms';
import type { Asset } from '@/domain/notes/asset';
import type { IdGenerator } from '@/services/IdGenerator';
import { ListenerSet } from '@/services/ListenerSet';

const DUPLICATE_OFFSET = 32;

export interface Selection {
  /** Differs after every change to the selection or its elements. */
  id: number;
  elements: readonly DrawingElement[];
  bounds: Rect;
}

interface DrawingSummary {
  elementCount: number;
  contentHeight: number;
  images: PlacedImage[];
  canUndo: boolean;
  canRedo: boolean;
}

/** The editing commands of one drawing, with its selection and undo history. */
export class DrawingEditor {
  readonly store: StoreApi<DrawingSummary & { selection: Selection | null }>;
  private readonly drawing: Drawing;
  private readonly history = new DrawingHistory();
  private readonly invalidationListeners = new ListenerSet<readonly DrawingElement[]>();
  private selectedElements = new Set<DrawingElement>();
  /** The strokes that the current eraser gesture has touched. */
  private readonly erasedStrokes = new Set<DrawingElement>();
  /** The elements of each deleted selection, by deletion id. Empty once the deletion is undone. */
  private readonly deletedSelections = new Map<string, readonly DrawingElement[]>();
  private selectionCount = 0;

  constructor(
    elements: readonly DrawingElement[],
    private readonly idGenerator: IdGenerator,
    private readonly onChange: (change: DrawingChange) => void,
  ) {
    this.drawing = new Drawing(elements);
    this.store = createStore(() => ({ ...this.getSummary(), selection: null }));
  }

  /** Returns the elements in `rect` in paint order, without selected or just erased strokes. */
  findStaticElements(rect: Rect): DrawingElement[] {
    const isHidden = (stroke: DrawingElement): boolean =>
      this.selectedElements.has(stroke) || this.erasedStrokes.has(stroke);
    return this.drawing
      .findElements(rect)
      .filter((element) => isImage(element) || !isHidden(element));
  }

  /** Calls `listener` with the elements that may have entered or left `findStaticElements`. */
  subscribeToInvalidation(listener: (elements: readonly DrawingElement[]) => void): () => void {
    return this.invalidationListeners.subscribe(listener);
  }

  addStroke(ink: Ink, points: readonly StrokePoint[]): void {
    this.addElements([createStrokeContent(ink, points)]);
  }

  addImage(asset: Asset, visibleRect: Rect): void {
    this.setSelection(this.addElements([createImageContent(asset, visibleRect)]));
  }

  /** Hides the touched strokes until `commitErase` deletes them all as one undo step. */
  eraseAlongSegment(segment: Segment, radius: number): void {
    const strokes = findTouchedStrokes(this.drawing, segment, radius).filter(
      (stroke) => !this.erasedStrokes.has(stroke),
    );
    for (const stroke of strokes) this.erasedStrokes.add(stroke);
    this.invalidateElements(strokes);
  }

  commitErase(): void {
    this.commitChange({ removed: this.takeErasedStrokes(), added: [] });
  }

  cancelErase(): void {
    this.invalidateElements(this.takeErasedStrokes());
  }

  selectWithLasso(lasso: readonly Point[], tapRadius: number): void {
    this.setSelection(findLassoedElements(this.drawing, lasso, tapRadius));
  }

  selectInRect(rect: Rect): void {
    this.setSelection(this.drawing.findElements(rect));
  }

  clearSelection(): void {
    if (this.selectedElements.size > 0) this.setSelection([]);
  }

  transformSelection(transform: Transform): void {
    this.replaceSelection((element) => transformElement(element, transform));
  }

  recolorSelection(color: InkColor): void {
    this.replaceSelection((element) =>
      isStroke(element) ? { ...element, ink: { ...element.ink, color } } : element,
    );
  }

  duplicateSelection(): void {
    const { selection } = this.store.getState();
    if (!selection) return;
    const transform = getMoveTransform(selection.bounds, DUPLICATE_OFFSET, DUPLICATE_OFFSET);
    const copies = selection.elements.map((element) => transformElement(element, transform));
    this.setSelection(this.addElements(copies));
  }

  /** Returns the id of the deletion. */
  deleteSelection(): string {
    const deletionId = this.idGenerator.createId();
    this.commitChange({ removed: [...this.selectedElements], added: [], deletionId });
    return deletionId;
  }

  /** Reverts one deletion and keeps every later change. */
  restoreSelection(deletionId: string): void {
    const added = this.deletedSelections.get(deletionId) ?? [];
    this.commitChange({ removed: [], added, deletionId });
  }

  undoChange(): void {
    this.cancelErase();
    const change = this.history.takeUndoChange();
    if (change) this.applyChange(change);
  }

  redoChange(): void {
    this.cancelErase();
    const change = this.history.takeRedoChange();
    if (change) this.applyChange(change);
  }

  private addElements(contents: readonly ElementContent[]): DrawingElement[] {
    const added = contents.map((content, index) => ({
      ...content,
      id: this.idGenerator.createId(),
      sortIndex: this.drawing.nextSortIndex + index,
    }));
    this.commitChange({ removed: [], added });
    return added;
  }

  private replaceSelection(getReplacement: (element: DrawingElement) => DrawingElement): void {
    const removed = [...this.selectedElements];
    const added = removed.map(getReplacement);
    this.commitChange({ removed, added }, added);
  }

  private commitChange(change: DrawingChange, nextSelection?: readonly DrawingElement[]): void {
    if (change.removed.length === 0 && change.added.length === 0) return;
    this.history.recordChange(change);
    this.applyChange(change, nextSelection);
  }

  private applyChange(change: DrawingChange, nextSelection: readonly DrawingElement[] = []): void {
    this.drawing.applyChange(change);
    if (change.deletionId) this.deletedSelections.set(change.deletionId, change.removed);
    this.onChange(change);
    this.store.setState(this.getSummary());
    this.setSelection(nextSelection);
    this.invalidateElements([...change.removed, ...change.added]);
  }

  private setSelection(elements: readonly DrawingElement[]): void {
    const previousElements = this.selectedElements;
    this.selectedElements = new Set(elements);
    this.selectionCount += 1;
    const selection =
      elements.length > 0
        ? { id: this.selectionCount, elements, bounds: getCombinedBounds(elements) }
        : null;
    this.store.setState({ selection });
    this.invalidateElements([...previousElements, ...elements]);
  }

  private takeErasedStrokes(): DrawingElement[] {
    const strokes = [...this.erasedStrokes];
    this.erasedStrokes.clear();
    return strokes;
  }

  private invalidateElements(elements: readonly DrawingElement[]): void {
    if (elements.length > 0) this.invalidationListeners.emit(elements);
  }

  private getSummary(): DrawingSummary {
    const { elementCount, contentHeight, images } = this.drawing;
    return {
      elementCount,
      contentHeight,
      images,
      canUndo: this.history.canUndo(),
      canRedo: this.history.canRedo(),
    };
  }
}
