import type { PendingNoteEdit } from '@/database/pendingNoteEdits';
import type { AppMessage, AppMessageBody } from '@/domain/bridge/appMessage';
import { applyDocumentChange } from '@/domain/bridge/documentChange';
import type { EditorCommand } from '@/domain/bridge/editorCommand';
import type { ChangeMessage, PageMessageBody } from '@/domain/bridge/pageMessage';
import type { NoteDocument } from '@/domain/document/noteDocument';
import type { WorkingCopy } from '@/domain/notes/noteEdit';
import { ListenerSet } from '@/services/ListenerSet';

/** A suspended or hung page never replies. */
const REPLY_TIMEOUT_MS = 1500;

interface EditorInstanceOptions {
  id: string;
  workingCopy: WorkingCopy;
  postMessage: (message: AppMessage) => void;
  onChange: (workingCopy: WorkingCopy) => void;
}

/** The app's end of the bridge for one opening of a note in the editor page. */
export class EditorInstance {
  readonly id: string;
  /** True once the page can send no more changes. */
  isClosed = false;
  private workingCopy: WorkingCopy;
  private revision = 0;
  private isAwaitingDocument = false;
  private readonly listeners = new ListenerSet<PageMessageBody>();

  constructor(private readonly options: EditorInstanceOptions) {
    this.id = options.id;
    this.workingCopy = options.workingCopy;
  }

  sendMessage(message: AppMessageBody): void {
    this.options.postMessage({ ...message, editorInstanceId: this.id });
  }

  sendCommand(command: EditorCommand): void {
    this.sendMessage({ type: 'command', command });
  }

  /** The page applies each edit once, however often it is sent. */
  sendEdits(pendingEdits: PendingNoteEdit[]): void {
    for (const { id, edit } of pendingEdits) {
      if (id > this.workingCopy.lastAppliedEditId)
        this.sendMessage({ type: 'applyEdit', editId: id, edit });
    }
  }

  /** Returns a function that unsubscribes. */
  subscribeToMessages(listener: (message: PageMessageBody) => void): () => void {
    return this.listeners.subscribe(listener);
  }

  receiveMessage(message: PageMessageBody): void {
    if (this.isClosed) return;
    if (message.type === 'change') this.applyChange(message);
    if (message.type === 'document') this.setBody(message.document, message);
    if (message.type === 'closed') this.isClosed = true;
    this.listeners.emit(message);
  }

  /** Resolves to true once the page has sent every change so far, or to false on close or timeout. */
  flush(): Promise<boolean> {
    return this.sendRequest('flush', 'flushed');
  }

  /** Resolves when the page has sent its last change, or after a timeout. */
  async close(): Promise<void> {
    await this.sendRequest('close', 'closed');
  }

  private sendRequest(type: 'flush' | 'close', replyType: 'flushed' | 'closed'): Promise<boolean> {
    if (this.isClosed) return Promise.resolve(false);
    return new Promise((resolve) => {
      const stopWaiting = (hasReplied: boolean): void => {
        clearTimeout(timeoutId);
        unsubscribe();
        resolve(hasReplied);
      };
      const timeoutId = setTimeout(() => stopWaiting(false), REPLY_TIMEOUT_MS);
      const unsubscribe = this.subscribeToMessages((message) => {
        if (message.type === replyType || this.isClosed) stopWaiting(message.type === replyType);
      });
      this.sendMessage({ type });
    });
  }

  private applyChange(change: ChangeMessage): void {
    if (this.isAwaitingDocument) return;
    if (change.revision !== this.revision + 1) return this.requestDocument();
    try {
      this.setBody(applyDocumentChange(this.workingCopy.body, change), change);
    } catch (error) {
      if (!(error instanceof RangeError)) throw error;
      this.requestDocument();
    }
  }

  private requestDocument(): void {
    this.isAwaitingDocument = true;
    this.sendMessage({ type: 'requestDocument' });
  }

  private setBody(
    body: NoteDocument,
    { revision, appliedEditIds }: Pick<ChangeMessage, 'revision' | 'appliedEditIds'>,
  ): void {
    const lastAppliedEditId = Math.max(this.workingCopy.lastAppliedEditId, ...appliedEditIds);
    this.revision = revision;
    this.isAwaitingDocument = false;
    this.workingCopy = { body, lastAppliedEditId };
    this.options.onChange(this.workingCopy);
  }
}
