import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { getStoredCopy } from '@/database/noteBodies';
import type { PageMessageBody } from '@/domain/bridge/pageMessage';
import type { ClassDivider } from '@/domain/module-notes/classDivider';
import { isSameNoteKey } from '@/domain/notes/note';
import type { NoteKey } from '@/domain/notes/noteEdit';

import { NoteSession } from './NoteSession';
import type { StorageContext } from '../note-storage/noteStorage';

export interface OpenPdfOptions {
  assetId: string;
  /** Defaults to the last reading position. */
  pageIndex?: number;
  /** Opens Find with this text. */
  findText?: string;
}

export interface OpenNoteOptions {
  /** Opens one of the note's attachments. */
  pdf?: OpenPdfOptions;
  /** Opens the keyboard with the caret at the end. */
  shouldFocus?: boolean;
  /** With `shouldFocus`, goes above the first input. */
  classDivider?: ClassDivider | null;
  /** Scrolls to its first match from `findOffset`, an index of the note's plain text. */
  findText?: string;
  findOffset?: number;
  /** Scrolls to the first heading with this text. */
  headingText?: string;
  isSelfTest?: boolean;
  /** The app chose this note to fill a tablet's pane. */
  isAutomatic?: boolean;
}

export interface OpenNoteRequest extends OpenNoteOptions {
  /** Differs for each opening. */
  id: number;
  noteKey: NoteKey;
}

interface OpenNoteState {
  /** The note that the pane shows. */
  request: OpenNoteRequest | null;
  /** The session of `request`, once it has loaded. */
  session: NoteSession | null;
  hasLoadFailed: boolean;
  /** A closed note whose save failed. Its session stays in memory and retries. */
  unsavedNoteKey: NoteKey | null;
}

/**
 * Owns the open note's session, and the sessions of closed notes until they are idle. A note has at
 * most one session, so reopening it continues from its unsaved text.
 */
export class NoteSessionController {
  readonly store = createStore<OpenNoteState>(() => ({
    request: null,
    session: null,
    hasLoadFailed: false,
    unsavedNoteKey: null,
  }));
  private sessions: NoteSession[] = [];
  private loadingNoteKey: NoteKey | null = null;
  private requestCount = 0;
  private readonly mutex = new Mutex();

  constructor(private readonly context: StorageContext) {}

  /** Never rejects: a failure sets `hasLoadFailed`. */
  async open({ moduleId, weekId }: NoteKey, options?: OpenNoteOptions): Promise<void> {
    const noteKey = { moduleId, weekId };
    if (!options && isSameNoteKey(noteKey, this.store.getState().session?.noteKey)) return;
    await Promise.all([this.setRequest(noteKey, options), this.loadRequestedSession()]);
  }

  /** Never rejects: a failure sets `unsavedNoteKey`. */
  close(): Promise<void> {
    return this.setRequest(null);
  }

  /** Shows `nextKey`, or no note, if the pane shows `previousKey`. Call it inside `runWithNotesUnloaded`. */
  redirectRequest(previousKey: NoteKey, nextKey: NoteKey | null): void {
    if (this.isRequested(previousKey)) void this.setRequest(nextKey);
  }

  /** Saves every note in memory. Rejects if a save fails. */
  async flush(): Promise<void> {
    for (const session of this.sessions) {
      await session.flush();
      session.assertSaveSucceeded();
    }
  }

  /**
   * Saves and unloads the notes, runs `operation`, then reloads the open note. No working copy can
   * overwrite what `operation` stores. If a save fails, rejects without running `operation`.
   */
  async runWithNotesUnloaded<Result>(
    noteKeys: NoteKey[] | 'all',
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const isAffected = ({ noteKey }: NoteSession): boolean =>
      noteKeys === 'all' || noteKeys.some((key) => isSameNoteKey(key, noteKey));
    try {
      return await this.mutex.runExclusive(async () => {
        for (const session of this.sessions.filter(isAffected)) {
          if (session === this.store.getState().session) this.store.setState({ session: null });
          await session.close();
          this.removeSession(session);
        }
        return operation();
      });
    } finally {
      await this.loadRequestedSession();
    }
  }

  hasSession(noteKey: NoteKey): boolean {
    return isSameNoteKey(noteKey, this.loadingNoteKey) || this.findSession(noteKey) !== undefined;
  }

  /** Returns the assets that the notes in memory need, whether or not storage refers to them. */
  listAssetIds(): string[] {
    return this.sessions.flatMap((session) => session.listAssetIds());
  }

  /** Delivers `message` to the editor instance that sent it, which may belong to a closed note. */
  receivePageMessage(message: PageMessageBody & { editorInstanceId: string }): void {
    for (const { editor } of this.sessions) {
      if (editor?.id === message.editorInstanceId) editor.receiveMessage(message);
    }
  }

  /** Call it when the page's process ends or the page reloads. */
  closeEditorInstances(): void {
    for (const { editor } of this.sessions) editor?.receiveMessage({ type: 'closed' });
  }

  private async setRequest(noteKey: NoteKey | null, options?: OpenNoteOptions): Promise<void> {
    const { session } = this.store.getState();
    this.requestCount += 1;
    const request = noteKey && { ...options, id: this.requestCount, noteKey };
    this.store.setState({ request, session: null, hasLoadFailed: false });
    await session?.flush({ shouldAddVersion: true });
    this.releaseIdleSessions();
  }

  private loadRequestedSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { request, session: openSession } = this.store.getState();
      if (!request || openSession) return;
      try {
        const session =
          this.findSession(request.noteKey) ?? (await this.loadSession(request.noteKey));
        // The previous opening's last changes must arrive before a new one copies the body.
        await session.editor?.close();
        if (this.store.getState().request === request)
          this.store.setState({ session, hasLoadFailed: false });
      } catch (error) {
        this.context.services.diagnostics.reportError(error);
        this.store.setState({ hasLoadFailed: true });
      }
      this.releaseIdleSessions();
    });
  }

  private async loadSession(noteKey: NoteKey): Promise<NoteSession> {
    this.loadingNoteKey = noteKey;
    try {
      const storedCopy = await getStoredCopy(this.context.database, noteKey);
      const session = new NoteSession(this.context, noteKey, storedCopy, () =>
        this.releaseIdleSessions(),
      );
      this.sessions = [...this.sessions, session];
      return session;
    } finally {
      this.loadingNoteKey = null;
    }
  }

  private releaseIdleSessions(): void {
    const closedSessions = this.sessions.filter(({ noteKey }) => !this.isRequested(noteKey));
    for (const session of closedSessions) {
      if (session.isIdle()) this.removeSession(session);
    }
    const failedSession = closedSessions.find((session) => session.hasSaveFailed());
    this.store.setState({ unsavedNoteKey: failedSession?.noteKey ?? null });
  }

  private removeSession(session: NoteSession): void {
    session.dispose();
    this.sessions = this.sessions.filter((otherSession) => otherSession !== session);
  }

  private findSession(noteKey: NoteKey): NoteSession | undefined {
    return this.sessions.find((session) => isSameNoteKey(noteKey, session.noteKey));
  }

  private isRequested(noteKey: NoteKey): boolean {
    return isSameNoteKey(noteKey, this.store.getState().request?.noteKey);
  }
}
