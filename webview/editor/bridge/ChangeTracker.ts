import type { Node } from '@tiptap/pm/model';

import type { DocumentChange } from '@/domain/bridge/documentChange';
import type { ChangeMessage, PageMessageBody } from '@/domain/bridge/pageMessage';
import type { DocumentNode, NoteDocument } from '@/domain/document/noteDocument';

import { diffDocuments } from './diffDocuments';
import { serializeDocument } from '../document/serializeNode';

/** Returns false if ProseMirror merged adjacent text nodes of `source`, which shifts indexes. */
function hasSameIndexes(source: DocumentNode, node: Node): boolean {
  const children = source.content ?? [];
  return (
    children.length === node.childCount &&
    children.every((child, index) => hasSameIndexes(child, node.child(index)))
  );
}

/** Produces the messages that keep the app's copy of one opened note equal to the editor's. */
export class ChangeTracker {
  private revision = 0;
  private sentDoc: Node;
  private deferredDoc: Node | null = null;
  private isCopyAligned: boolean;
  private readonly appliedEditIds = new Set<number>();
  private unacknowledgedEditIds: number[] = [];

  /** `doc` is the editor's form of `appCopy`. */
  constructor(appCopy: NoteDocument, doc: Node) {
    this.sentDoc = doc;
    this.isCopyAligned = hasSameIndexes(appCopy, doc);
  }

  hasAppliedEdit(editId: number): boolean {
    return this.appliedEditIds.has(editId);
  }

  /** The next change acknowledges `editId`. */
  recordEdit(editId: number): void {
    this.appliedEditIds.add(editId);
    this.unacknowledgedEditIds.push(editId);
  }

  /** The change that produced `doc` is sent only together with a later one. */
  deferChange(doc: Node): void {
    this.deferredDoc = doc;
  }

  /** Returns the change since the previous call, or null if there is nothing to send. */
  takeChange(doc: Node): ChangeMessage | null {
    const appliedEditIds = this.unacknowledgedEditIds;
    const isUnchanged = doc === this.sentDoc || doc === this.deferredDoc;
    if (isUnchanged && appliedEditIds.length === 0) return null;

    const change = this.computeChange(doc);
    this.revision += 1;
    this.sentDoc = doc;
    this.isCopyAligned = true;
    this.unacknowledgedEditIds = [];
    return { type: 'change', revision: this.revision, appliedEditIds, ...change };
  }

  createDocumentMessage(): PageMessageBody {
    return {
      type: 'document',
      revision: this.revision,
      document: serializeDocument(this.sentDoc),
      appliedEditIds: [...this.appliedEditIds],
    };
  }

  private computeChange(doc: Node): DocumentChange {
    if (this.isCopyAligned) return diffDocuments(this.sentDoc, doc);
    const nodes = serializeDocument(doc).content;
    return { path: [], startIndex: 0, deleteCount: this.sentDoc.childCount, nodes };
  }
}
