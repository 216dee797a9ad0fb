import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { NoteDocument } from '@/domain/document/noteDocument';
import type { NoteKey, WorkingCopy } from '@/domain/notes/noteEdit';
import {
  isDeletionOnly,
  isUnversionedParagraphRemoved,
  VERSION_INTERVAL_MS,
} from '@/domain/notes/noteVersion';

import { AutosaveTimer } from './AutosaveTimer';
import type { StorageContext } from '../note-storage/noteStorage';
import { saveWorkingCopy, type UndoEntryChange } from '../note-storage/saveWorkingCopy';

export type SaveStatus = 'saved' | 'saving' | 'failed';

interface SaveState {
  workingCopy: WorkingCopy;
  saveStatus: SaveStatus;
  /** The error of the latest save, or null if it succeeded. */
  saveError: unknown;
}

/** Holds one note's working copy and writes it, one save at a time, until storage has all of it. */
export class NoteSaveQueue {
  readonly store;
  private savedCopy: WorkingCopy;
  /** The saved body before the current run of deletions, since a held Backspace spans several saves. */
  private bodyBeforeDeletions: NoteDocument;
  /** The body of the latest version. The first save makes that true of the initial value. */
  private versionedBody: NoteDocument;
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
    this.bodyBeforeDeletions = storedCopy.body;
    this.versionedBody = storedCopy.body;
    this.store = createStore<SaveState>(() => ({
      workingCopy: storedCopy,
      saveStatus: 'saved',
      saveError: null,
    }));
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
        this.store.setState({
          saveStatus: this.hasUnsavedChanges() ? 'saving' : 'saved',
          saveError: null,
        });
      } catch (error) {
        this.context.services.diagnostics.reportError(error);
        this.store.setState({ saveStatus: 'failed', saveError: error });
        this.timer.scheduleRetry();
      }
    });
    this.onSaveEnd();
  }

  /** Returns whether every edit is both stored and in a version. */
  isIdle(): boolean {
    return !this.hasUnsavedChanges() && this.unversionedSince === null;
  }

  private hasFailed(): boolean {
    return this.store.getState().saveStatus === 'failed';
  }

  private hasUnsavedChanges(): boolean {
    return this.store.getState().workingCopy !== this.savedCopy || this.undoEntryChanges.length > 0;
  }

  private async writeWorkingCopy(): Promise<void> {
    const { workingCopy } = this.store.getState();
    const { noteKey, undoEntryChanges } = this;
    const now = this.context.services.clock.getCurrentTime();
    const isParagraphRemoved = isUnversionedParagraphRemoved({
      previousBody: this.bodyBeforeDeletions,
      nextBody: workingCopy.body,
      versionedBody: this.versionedBody,
    });
    const unversionedSince = isParagraphRemoved ? now : (this.unversionedSince ?? now);
    // The absolute value, so that setting the clock back does not suspend versions.
    const unversionedDurationMs = Math.abs(now.getTime() - unversionedSince.getTime());
    const shouldVersionNewBody =
      this.isVersionRequested || unversionedDurationMs >= VERSION_INTERVAL_MS;

    await saveWorkingCopy(this.context, {
      ...workingCopy,
      noteKey,
      undoEntryChanges,
      // The stored body has no version if a share changed it or the process ended with it open.
      shouldVersionStoredBody: !this.hasSaved,
      earlierVersionBody: isParagraphRemoved ? this.bodyBeforeDeletions : null,
      shouldVersionNewBody,
    });

    if (isParagraphRemoved) this.versionedBody = this.bodyBeforeDeletions;
    if (shouldVersionNewBody) this.versionedBody = workingCopy.body;
    if (shouldVersionNewBody || !isDeletionOnly(this.savedCopy.body, workingCopy.body)) {
      this.bodyBeforeDeletions = workingCopy.body;
    }
    this.hasSaved = true;
    this.isVersionRequested = false;
    this.savedCopy = workingCopy;
    this.undoEntryChanges = this.undoEntryChanges.slice(undoEntryChanges.length);
    this.unversionedSince = shouldVersionNewBody ? null : unversionedSince;
  }
}
