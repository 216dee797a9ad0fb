import { getDeviceState, setDeviceState } from '@/database/deviceState';
import { PENDING_SHARES, SHARED_CALENDARS, UNCLEARED_SHARE_SIGNATURE } from '@/database/shareInbox';
import { describeErrorCause } from '@/domain/describeErrorCause';
import { assertTextSize } from '@/domain/document/inputLimits';
import { getSharedFileKind, type SharedItem } from '@/domain/share-intake/pendingShare';
import {
  isCalendarFile,
  isWebcalLink,
  type SharedCalendar,
} from '@/domain/share-intake/sharedCalendar';
import { UserFacingError } from '@/domain/UserFacingError';
import type { SharedPayload } from '@/services/ShareService';

import type { AppContext } from '../AppContext';
import { convertEachItem } from './convertEachItem';
import { addPendingNoteLinks, extractNoteLinks } from './pendingNoteLinks';
import { assertAssetSize } from '../assets/importAsset';

const MAX_SIGNATURE_LENGTH = 4000;

export function getShareDirectory(shareId: string): string {
  return `shares/${shareId}`;
}

type FilePayload = Extract<SharedPayload, { kind: 'file' }>;

function getPayloadText(payload: Exclude<SharedPayload, FilePayload>): string {
  return payload.kind === 'url' ? payload.url : payload.text;
}

/** Copies the file to `path` and returns its size in bytes. */
async function importSharedFile(
  { services }: AppContext,
  { uri, fileName, byteCount }: FilePayload,
  path: string,
): Promise<number> {
  assertAssetSize({ fileName, byteCount: byteCount ?? 0 });
  await services.fileStorage.importFile(uri, path).catch((cause: unknown) => {
    throw new UserFacingError('importFile failed', {
      userMessage: `“${fileName}” couldn’t be copied. ${describeErrorCause(cause)} Share it again.`,
      cause,
    });
  });
  return (await services.fileStorage.getFileSize(path)) ?? 0;
}

async function storePayload(
  context: AppContext,
  payload: SharedPayload,
  path: string,
): Promise<SharedItem> {
  if (payload.kind !== 'file') {
    const text = getPayloadText(payload);
    assertTextSize(text);
    return { kind: payload.kind, text };
  }

  const { fileName, mimeType } = payload;
  const kind = getSharedFileKind(fileName, mimeType);
  if (!kind) {
    throw new UserFacingError(`mimeType ${mimeType} is unsupported`, {
      userMessage: `“${fileName}” wasn’t added. Notes take text, links, photos, PDFs and Markdown.`,
    });
  }
  return { kind, path, fileName, byteCount: await importSharedFile(context, payload, path) };
}

function isCalendarPayload(payload: SharedPayload): boolean {
  if (payload.kind === 'file') return isCalendarFile(payload.fileName, payload.mimeType);
  return isWebcalLink(getPayloadText(payload));
}

async function storeCalendar(context: AppContext, payload: SharedPayload): Promise<SharedCalendar> {
  const id = context.services.idGenerator.createId();
  if (payload.kind !== 'file') return { id, url: getPayloadText(payload).trim() };
  const path = `${getShareDirectory(id)}/calendar.ics`;
  const byteCount = await importSharedFile(context, payload, path);
  return { id, path, fileName: payload.fileName, byteCount };
}

interface CollectionResult {
  hasNewShare: boolean;
  rejectionMessages: string[];
}

async function storeShare(
  context: AppContext,
  payloads: SharedPayload[],
  signature: string,
): Promise<CollectionResult> {
  const { database, services } = context;
  const id = services.idGenerator.createId();
  const { urls, otherPayloads } = extractNoteLinks(context, payloads);
  const notePayloads = otherPayloads.filter((payload) => !isCalendarPayload(payload));
  const items = await convertEachItem(notePayloads, (payload, index) =>
    storePayload(context, payload, `${getShareDirectory(id)}/${index}`),
  );
  const calendars = await convertEachItem(otherPayloads.filter(isCalendarPayload), (payload) =>
    storeCalendar(context, payload),
  );
  const receivedAt = services.clock.getCurrentTime().getTime();
  const shares = items.values.length > 0 ? [{ id, receivedAt, items: items.values }] : [];

  await database.runTransaction(async (transaction) => {
    await setDeviceState(transaction, PENDING_SHARES, [
      ...(await getDeviceState(transaction, PENDING_SHARES)),
      ...shares,
    ]);
    await setDeviceState(transaction, SHARED_CALENDARS, [
      ...(await getDeviceState(transaction, SHARED_CALENDARS)),
      ...calendars.values,
    ]);
    await addPendingNoteLinks(transaction, urls);
    await setDeviceState(transaction, UNCLEARED_SHARE_SIGNATURE, signature);
  });
  return {
    hasNewShare: shares.length > 0,
    rejectionMessages: [...items.rejectionMessages, ...calendars.rejectionMessages],
  };
}

/** Moves the system's share into the pending shares. After a crash at any step, it is stored once. */
export async function collectShare(context: AppContext): Promise<CollectionResult> {
  const { database, services } = context;
  const payloads = await services.share.getSharedPayloads();
  const storedSignature = await getDeviceState(database, UNCLEARED_SHARE_SIGNATURE);
  const emptyResult = { hasNewShare: false, rejectionMessages: [] };
  if (payloads.length === 0 && storedSignature === null) return emptyResult;

  const json = JSON.stringify(payloads);
  const signature = `${json.length}:${json.slice(0, MAX_SIGNATURE_LENGTH)}`;
  const isNew = payloads.length > 0 && signature !== storedSignature;
  const result = isNew ? await storeShare(context, payloads, signature) : emptyResult;

  await services.share.clearSharedPayloads();
  await setDeviceState(database, UNCLEARED_SHARE_SIGNATURE, null);
  return result;
}
