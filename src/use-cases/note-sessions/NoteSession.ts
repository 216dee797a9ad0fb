import { createStore } from 'zustand/vanilla';

import { listPendingNoteEdits } from '@/database/pendingNoteEdits';
import { pendingNoteEdits } from '@/database/schema/notes';
import type { AppMessage, OpenDocumentMessage } from '@/domain/bridge/appMessage';
import type { PageMessageBody } from '@/domain/bridge/pageMessage';
import { describeErrorCause } from '@/domain/describeErrorCause';
import { getAssetIds } from '@/domain/document/documentContent';
import type { NoteKey, WorkingCopy } from '@/domain/notes/noteEdit';
import type { PdfLayout } from '@/domain/pdf/pdfLayout';
import { UserFacingError } from '@/domain/UserFacingError';

import { DrawingSession } from './DrawingSession';
import { EditorInstance } from './EditorInstance';
import { NoteSaveQueue } from './NoteSaveQueue';
import { createNoteDrawingStorage, type DrawingStorage } from '../note-storage/drawingStorage';
import type { StorageContext } from '../note-storage/noteStorage';
import { createPdfInkStorage } from '../note-storage/pdfInkStorage';

/** A note held in memory. It outlives its editor instances, so a terminated page loses nothing. */
export class NoteSession {
  readonly saveQueue: NoteSaveQueue;
  readonly drawing: DrawingSession;
  /** `saveError` is that of the drawing or of the ink on any PDF. */
  readonly inkStore = createStore<{ saveError: unknown }>(() => ({ saveError: null }));
  editor: EditorInstance | null = null;
  /** By asset id. */
  private readonly pdfInkSessions = new Map<string, DrawingSession>();
  private readonly unsubscribeFunctions: (() => void)[];

  constructor(
    private readonly context: StorageContext,
    readonly noteKey: NoteKey,
    storedCopy: WorkingCopy,
    private readonly onSaveEnd: () => void,
  ) {
    this.saveQueue = new NoteSaveQueue(context, noteKey, storedCopy, onSaveEnd);
    this.drawing = this.createInkSession(createNoteDrawingStorage(context, noteKey));
    this.unsubscribeFunctions = [
      context.database.subscribeToTables([pendingNoteEdits], () => this.sendPendingEdits()),
      context.services.appLifecycle.subscribeToStateChange((state) => {
        if (state === 'background') void this.flush();
        // A suspended page may have dropped them.
        else this.sendPendingEdits();
      }),
    ];
  }

  /** Shows the working copy in the editor page, as a new editor instance. */
  attachEditor(
    postMessage: (message: AppMessage) => void,
    presentation: Omit<OpenDocumentMessage, 'type' | 'document'>,
  ): EditorInstance {
    const { workingCopy } = this.saveQueue.store.getState();
    const editor = new EditorInstance({
      id: this.context.services.idGenerator.createId(),
      workingCopy,
      postMessage,
      onChange: (changedCopy) => this.saveQueue.updateWorkingCopy(changedCopy),
    });
    this.editor = editor;
    editor.subscribeToMessages((message) => this.handleMessage(message));
    editor.sendMessage({ ...presentation, type: 'open', document: workingCopy.body });
    this.sendPendingEdits();
    return editor;
  }

  /** The ink of a PDF is saved, flushed and unloaded with the note in which it was opened. */
  getPdfInkSession(assetId: string, layout: PdfLayout): DrawingSession {
    const session =
      this.pdfInkSessions.get(assetId) ??
      this.createInkSession(createPdfInkStorage(this.context, assetId, layout));
    this.pdfInkSessions.set(assetId, session);
    return session;
  }

  listInkSessions(): DrawingSession[] {
    return [this.drawing, ...this.pdfInkSessions.values()];
  }

  /** Saves without waiting for the page, then again with the changes that were still in transit. */
  async flush({ shouldAddVersion = false } = {}): Promise<void> {
    await Promise.all([this.saveQueue.save(), this.saveInk(), this.editor?.flush()]);
    await this.saveQueue.save({ shouldAddVersion });
  }

  /** Closes the editor instance and saves. Rejects if the save fails. */
  async close(): Promise<void> {
    await this.editor?.close();
    // If the reply timed out, a later change must not schedule a save behind the caller's write.
    this.editor?.receiveMessage({ type: 'closed' });
    await this.saveQueue.save({ shouldAddVersion: true });
    await this.saveInk();
    this.assertSaveSucceeded();
  }

  hasSaveFailed(): boolean {
    return this.getSaveError() !== null;
  }

  assertSaveSucceeded(): void {
    const cause = this.getSaveError();
    if (cause === null) return;
    throw new UserFacingError('The text or the drawing of the note could not be written', {
      userMessage: `Your latest changes aren’t saved yet. ${describeErrorCause(cause)}`,
      cause,
    });
  }

  /** Returns whether storage has everything and the page can send nothing more. */
  isIdle(): boolean {
    const isEditorOpen = this.editor !== null && !this.editor.isClosed;
    const hasUnsavedInk = this.listInkSessions().some((session) => session.hasUnsavedChanges());
    return !isEditorOpen && this.saveQueue.isIdle() && !hasUnsavedInk;
  }

  listAssetIds(): string[] {
    const { workingCopy } = this.saveQueue.store.getState();
    return [
      ...getAssetIds(workingCopy.body),
      ...this.drawing.changedAssetIds,
      ...this.pdfInkSessions.keys(),
    ];
  }

  dispose(): void {
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
  }

  private createInkSession(storage: DrawingStorage): DrawingSession {
    return new DrawingSession(this.context, storage, () => {
      const errors = this.listInkSessions().map(({ store }) => store.getState().saveError);
      this.inkStore.setState({ saveError: errors.find((error) => error !== null) ?? null });
      this.onSaveEnd();
    });
  }

  private async saveInk(): Promise<void> {
    await Promise.all(this.listInkSessions().map((session) => session.save()));
  }

  private getSaveError(): unknown {
    return this.saveQueue.store.getState().saveError ?? this.inkStore.getState().saveError;
  }

  private sendPendingEdits(): void {
    listPendingNoteEdits(this.context.database, this.noteKey)
      .then((pendingEdits) => this.editor?.sendEdits(pendingEdits))
      .catch(this.context.services.diagnostics.reportError);
  }

  private handleMessage(message: PageMessageBody): void {
    if (message.type === 'nodesDeleted') {
      this.saveQueue.addUndoEntryChanges(
        message.deletions.map(({ deletionId, node }) => ({ entryId: deletionId, node })),
      );
    } else if (message.type === 'nodesRestored') {
      this.saveQueue.addUndoEntryChanges(
        message.deletionIds.map((entryId) => ({ entryId, node: null })),
      );
    } else if (message.type === 'closed') {
      void this.saveQueue.save({ shouldAddVersion: true });
    }
  }
}
