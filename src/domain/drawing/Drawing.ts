import { range } from 'd3-array';

import {
  type DrawingChange,
  type DrawingElement,
  isImage,
  type PlacedImage,
  sortByPaintOrder,
} from './drawingElement';
import { areRectsOverlapping, type Rect } from './geometry';

const ROW_HEIGHT = 256;

function getRowIndexes({ y, height }: Rect): number[] {
  return range(Math.floor(y / ROW_HEIGHT), Math.floor((y + height) / ROW_HEIGHT) + 1);
}

/** A drawing's elements, indexed by page row so that no edit or lookup scans all of them. */
export class Drawing {
  elementCount = 0;
  nextSortIndex = 0;
  /** The bottom of the lowest row ever used. It never decreases, so erasing cannot scroll the page. */
  contentHeight = 0;
  /** In paint order. The array is replaced only when an image changes. */
  images: PlacedImage[] = [];
  private readonly rows = new Map<number, Set<DrawingElement>>();

  constructor(elements: readonly DrawingElement[]) {
    this.applyChange({ removed: [], added: elements });
  }

  applyChange({ removed, added }: DrawingChange): void {
    for (const element of removed) this.removeElement(element);
    for (const element of added) this.addElement(element);
  }

  /** Returns the elements whose bounds overlap `rect`, in paint order. */
  findElements(rect: Rect): DrawingElement[] {
    const matches = new Set<DrawingElement>();
    for (const rowIndex of getRowIndexes(rect)) {
      for (const element of this.rows.get(rowIndex) ?? []) {
        if (areRectsOverlapping(element.bounds, rect)) matches.add(element);
      }
    }
    return sortByPaintOrder(matches);
  }

  private addElement(element: DrawingElement): void {
    for (const rowIndex of getRowIndexes(element.bounds)) {
      const row = this.rows.get(rowIndex) ?? new Set();
      this.rows.set(rowIndex, row.add(element));
      this.contentHeight = Math.max(this.contentHeight, (rowIndex + 1) * ROW_HEIGHT);
    }
    this.elementCount += 1;
    this.nextSortIndex = Math.max(this.nextSortIndex, element.sortIndex + 1);
    if (isImage(element)) this.images = sortByPaintOrder([...this.images, element]);
  }

  private removeElement(element: DrawingElement): void {
    for (const rowIndex of getRowIndexes(element.bounds)) this.rows.get(rowIndex)?.delete(element);
    this.elementCount -= 1;
    if (isImage(element)) this.images = this.images.filter((image) => image !== element);
  }
}
