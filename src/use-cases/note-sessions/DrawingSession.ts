import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { type DrawingChange, type DrawingElement, isImage } from '@/domain/drawing/drawingElement';

import { AutosaveTimer } from './AutosaveTimer';
import { DrawingEditor } from './DrawingEditor';
import type { DrawingStorage, SelectionDeletion } from '../note-storage/drawingStorage';
import type { StorageContext } from '../note-storage/noteStorage';

interface DrawingSessionState {
  /** Null until `load` succeeds, so that opening a note's text reads no stroke. */
  editor: DrawingEditor | null;
  hasLoadFailed: boolean;
  /** The error of the latest save, or null if it succeeded. */
  saveError: unknown;
}

/** Loads one surface's ink and writes each change at once, retrying until storage has all of it. */
export class DrawingSession {
  readonly store = createStore<DrawingSessionState>(() => ({
    editor: null,
    hasLoadFailed: false,
    saveError: null,
  }));
  /** The assets of the images changed in this session, which Undo or a retried save may need. */
  readonly changedAssetIds = new Set<string>();
  /** The latest state of each unsaved element, by id. Null is a deletion. */
  private readonly pendingWrites = new Map<string, DrawingElement | null>();
  private readonly pendingDeletions: SelectionDeletion[] = [];
  private readonly mutex = new Mutex();
  private readonly timer = new AutosaveTimer(() => void this.save());

  constructor(
    private readonly context: StorageContext,
    private readonly storage: DrawingStorage,
    private readonly onSaveEnd: () => void,
  ) {}

  /** Never rejects: a failure sets `hasLoadFailed`. */
  load(): Promise<void> {
    const { idGenerator, diagnostics } = this.context.services;
    return this.mutex.runExclusive(async () => {
      if (this.store.getState().editor) return;
      try {
        const elements = await this.storage.loadElements();
        const editor = new DrawingEditor(elements, idGenerator, (change) =>
          this.saveChange(change),
        );
        this.store.setState({ editor, hasLoadFailed: false });
      } catch (error) {
        diagnostics.reportError(error);
        this.store.setState({ hasLoadFailed: true });
      }
    });
  }

  /** Never rejects: a failure sets `saveError` and schedules a retry. */
  save(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.timer.cancel();
      if (!this.hasUnsavedChanges()) return;
      try {
        await this.flushPendingWrites();
        this.store.setState({ saveError: null });
      } catch (error) {
        this.context.services.diagnostics.reportError(error);
        this.store.setState({ saveError: error });
        this.timer.scheduleRetry();
      }
      this.onSaveEnd();
    });
  }

  hasUnsavedChanges(): boolean {
    return this.pendingWrites.size > 0 || this.pendingDeletions.length > 0;
  }

  private saveChange({ removed, added, deletionId }: DrawingChange): void {
    if (deletionId) this.pendingDeletions.push({ id: deletionId, elements: removed });
    for (const { id } of removed) this.pendingWrites.set(id, null);
    for (const element of added) this.pendingWrites.set(element.id, element);
    for (const { assetId } of [...removed, ...added].filter(isImage)) {
      this.changedAssetIds.add(assetId);
    }
    void this.save();
  }

  private async flushPendingWrites(): Promise<void> {
    const writes = [...this.pendingWrites];
    const elements = writes.flatMap(([, element]) => element ?? []);
    const deletedIds = writes.filter(([, element]) => element === null).map(([id]) => id);
    const deletions = [...this.pendingDeletions];
    await this.storage.saveElements(elements, deletedIds, deletions);
    this.pendingDeletions.splice(0, deletions.length);
    for (const [id, element] of writes) {
      // An element that changed again during the write stays pending.
      if (this.pendingWrites.get(id) === element) this.pendingWrites.delete(id);
    }
  }
}
