import type { DrawingChange } from './drawingElement';

const MAX_UNDO_COUNT = 200;

export class DrawingHistory {
  private readonly undoStack: DrawingChange[] = [];
  private redoStack: DrawingChange[] = [];

  canUndo(): boolean {
    return this.undoStack.length > 0;
  }

  canRedo(): boolean {
    return this.redoStack.length > 0;
  }

  recordChange(change: DrawingChange): void {
    this.undoStack.push(change);
    if (this.undoStack.length > MAX_UNDO_COUNT) this.undoStack.shift();
    this.redoStack = [];
  }

  /** Returns the change that reverts the latest one, or null if there is none. */
  takeUndoChange(): DrawingChange | null {
    const change = this.undoStack.pop();
    if (!change) return null;
    this.redoStack.push(change);
    return { ...change, removed: change.added, added: change.removed };
  }

  takeRedoChange(): DrawingChange | null {
    const change = this.redoStack.pop();
    if (!change) return null;
    this.undoStack.push(change);
    return change;
  }
}
