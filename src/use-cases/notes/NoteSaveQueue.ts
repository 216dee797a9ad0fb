import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { NoteKey, WorkingCopy } from '@/domain/notes/noteEdit';
import { isMostTextRemoved, VERSION_INTERVAL_MS } from '@/domain/notes/noteVersion';

import { AutosaveTimer } from './AutosaveTimer';
import type { StorageContext } from './noteStorage';
import { saveNoteSnapshot, type UndoEntryChange } from './saveNoteSnapshot';

export type SaveStatus = 'saved' | 'saving' | 'failed';

interface SaveState {
  workingCopy: WorkingCopy;
  saveStatus: SaveStatus;
}

/** Holds one note's working copy and writes it, one save at a time, until storage has all of it. */
export class NoteSaveQueue {
  readonly store;
  private savedCopy: WorkingCopy;
  private undoEntryChanges: UndoEntryChange[] = [];
  private hasSaved = false;
  /** Stays set through failed saves, so that the retry adds the version. */
  private isVersionRequested = false;
  /** When the oldest saved edit that is in no version was written. */
  private unversionedSince: Date | null = null;
  private readonly mutex = new Mutex();
  private readonly timer = new AutosaveTimer(() => void this.save());

  constructor(
    private readonly context: StorageContext,
    private readonly noteKey: NoteKey,
    storedCopy: WorkingCopy,
    private readonly onSaveEnd: () => void,
  ) {
    this.savedCopy = storedCopy;
    this.store = createStore<SaveState>(() => ({ workingCopy: storedCopy, saveStatus: 'saved' }));
  }

  updateWorkingCopy(workingCopy: WorkingCopy): void {
    this.store.setState({ workingCopy, saveStatus: this.hasFailed() ? 'failed' : 'saving' });
    this.timer.scheduleSave();
  }

  addUndoEntryChanges(changes: UndoEntryChange[]): void {
    this.undoEntryChanges = [...this.undoEntryChanges, ...changes];
    this.timer.scheduleSave();
  }

  /** Never rejects: a failure sets `saveStatus` and schedules a retry. */
  async save({ shouldAddVersion = false } = {}): Promise<void> {
    await this.mutex.runExclusive(async () => {
      this.timer.cancel();
      this.isVersionRequested ||= shouldAddVersion && !this.isIdle();
      if (!this.hasUnsavedChanges() && !this.isVersionRequested) return;
      try {
        await this.writeWorkingCopy();
        this.store.setState({ saveStatus: this.hasUnsavedChanges() ? 'saving' : 'saved' });
      } catch (error) {
        this.context.services.diagnostics.reportError(error);
        this.store.setState({ saveStatus: 'failed' });
        this.timer.scheduleRetry();
      }
    });
    this.onSaveEnd();
  }

  hasFailed(): boolean {
    return this.store.getState().saveStatus === 'failed';
  }

  /** Returns whether every edit is both stored and in a version. */
  isIdle(): boolean {
    return !this.hasUnsavedChanges() && this.unversionedSince === null;
  }

  private hasUnsavedChanges(): boolean {
    return this.store.getState().workingCopy !== this.savedCopy || this.undoEntryChanges.length > 0;
  }

  private async writeWorkingCopy(): Promise<void> {
    const { workingCopy } = this.store.getState();
    const { noteKey, undoEntryChanges } = this;
    const now = this.context.services.clock.getCurrentTime();
    const unversionedSince = this.unversionedSince ?? now;
    const shouldVersionNewBody =
      this.isVersionRequested || now.getTime() - unversionedSince.getTime() >= VERSION_INTERVAL_MS;

    await saveNoteSnapshot(this.context, {
      ...workingCopy,
      noteKey,
      undoEntryChanges,
      // The stored body has no version if a share changed it or the process ended with it open.
      shouldVersionStoredBody:
        !this.hasSaved || isMostTextRemoved(this.savedCopy.body, workingCopy.body),
      shouldVersionNewBody,
    });

    this.hasSaved = true;
    this.isVersionRequested = false;
    this.savedCopy = workingCopy;
    this.undoEntryChanges = this.undoEntryChanges.slice(undoEntryChanges.length);
    this.unversionedSince = shouldVersionNewBody ? null : unversionedSince;
  }
}
