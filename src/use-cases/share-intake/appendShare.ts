import type { QueryExecutor } from '@/database/Database';
import { getDeviceState, setDeviceState } from '@/database/deviceState';
import { findModule } from '@/database/modules';
import { PENDING_SHARES } from '@/database/shareInbox';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import type { Week } from '@/domain/calendar/week';
import { isDocumentEmpty } from '@/domain/document/documentContent';
import { isAllowedLink } from '@/domain/document/links';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { parsePastedText } from '@/domain/document/paste/parsePastedText';
import type { Module } from '@/domain/modules/module';
import { createAssetNode } from '@/domain/notes/asset';
import type { PendingShare, SharedItem } from '@/domain/share-intake/pendingShare';
import { UserFacingError } from '@/domain/UserFacingError';

import type { AppContext } from '../AppContext';
import { getShareDirectory } from './collectShare';
import { convertEachItem } from './convertEachItem';
import { importImage, importPdf } from '../assets/importAsset';
import { getOrCreateNoteId } from '../note-storage/noteStorage';
import { applyNoteEdit } from '../notes/applyNoteEdit';
import { readMarkdownFile } from '../notes/readMarkdownFile';
import { getOrCreateWeekForDate } from '../terms/ensureWeeks';

export interface AppendedShare {
  module: Module;
  week: Week;
  nodes: DocumentNode[];
}

export interface ShareResult {
  appendedShares: AppendedShare[];
  rejectionMessages: string[];
}

function convertText(text: string): DocumentNode[] {
  const body = parsePastedText(text);
  if (isDocumentEmpty(body))
    throw new UserFacingError('text has no content', { userMessage: 'There was no text to add.' });
  return body.content;
}

function createLinkParagraph(href: string): DocumentNode {
  return {
    type: 'paragraph',
    content: [{ type: 'text', text: href, marks: [{ type: 'link', attrs: { href } }] }],
  };
}

async function convertItem(context: AppContext, item: SharedItem): Promise<DocumentNode[]> {
  const { fileStorage } = context.services;
  switch (item.kind) {
    case 'text':
      return convertText(item.text);
    case 'url':
      return isAllowedLink(item.text) ? [createLinkParagraph(item.text)] : convertText(item.text);
    case 'markdown':
      return readMarkdownFile(context, item);
    case 'image':
      return [createAssetNode(await importImage(context, item))];
    case 'pdf': {
      // `importPdf` moves its file, and a retry needs the original.
      const path = fileStorage.createTemporaryPath('shared.pdf');
      await fileStorage.copyFile(item.path, path);
      return [createAssetNode(await importPdf(context, { ...item, path }))];
    }
  }
}

/** Returns false if the share is no longer pending. */
async function removePendingShare(transaction: QueryExecutor, shareId: string): Promise<boolean> {
  const shares = await getDeviceState(transaction, PENDING_SHARES);
  const remainingShares = shares.filter(({ id }) => id !== shareId);
  await setDeviceState(transaction, PENDING_SHARES, remainingShares);
  return remainingShares.length < shares.length;
}

function deleteShareFiles({ services }: AppContext, shareId: string): Promise<void> {
  return services.fileStorage
    .deleteDirectory(getShareDirectory(shareId))
    .catch(services.diagnostics.reportError);
}

async function convertAndAppendShare(
  context: AppContext,
  share: PendingShare,
  module: Module,
): Promise<ShareResult> {
  const { values, rejectionMessages } = await convertEachItem(share.items, (item) =>
    convertItem(context, item),
  );
  const nodes = values.flat();

  const appendedShares = await context.database.runTransaction(async (transaction) => {
    if (!(await removePendingShare(transaction, share.id)) || nodes.length === 0) return [];
    const week = await getOrCreateWeekForDate(
      transaction,
      context.services.idGenerator,
      toCalendarDate(new Date(share.receivedAt)),
    );
    const noteId = await getOrCreateNoteId(context, transaction, {
      moduleId: module.id,
      weekId: week.id,
    });
    await applyNoteEdit(context, transaction, noteId, { type: 'appendNodes', nodes });
    return [{ module, week, nodes }];
  });
  await deleteShareFiles(context, share.id);
  return { appendedShares, rejectionMessages };
}

/**
 * Appends `share` to the module's note for the week in which it was received, at most once. The
 * share stays pending if a deletion, merge or restore has removed `module`.
 */
export function appendShare(
  context: AppContext,
  share: PendingShare,
  module: Module,
): Promise<ShareResult> {
  return context.shareIntake.appendMutex.runExclusive(async () =>
    (await findModule(context.database, module.id))
      ? convertAndAppendShare(context, share, module)
      : { appendedShares: [], rejectionMessages: [] },
  );
}

export async function discardShare(context: AppContext, shareId: string): Promise<void> {
  await context.database.runTransaction((transaction) => removePendingShare(transaction, shareId));
  await deleteShareFiles(context, shareId);
}
