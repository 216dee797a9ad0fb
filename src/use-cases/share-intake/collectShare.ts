import { getDeviceState, setDeviceState } from '@/database/deviceState';
import { PENDING_SHARES, UNCLEARED_SHARE_SIGNATURE } from '@/database/shareInbox';
import { describeErrorCause } from '@/domain/describeErrorCause';
import { assertTextSize } from '@/domain/document/inputLimits';
import { getSharedFileKind, type SharedItem } from '@/domain/share-intake/pendingShare';
import { UserFacingError } from '@/domain/UserFacingError';
import type { SharedPayload } from '@/services/ShareService';

import type { AppContext } from '../AppContext';
import { convertEachItem } from './convertEachItem';
import { assertAssetSize } from '../assets/importAsset';

const MAX_SIGNATURE_LENGTH = 4000;

export function getShareDirectory(shareId: string): string {
  return `shares/${shareId}`;
}

async function storePayload(
  { services }: AppContext,
  payload: SharedPayload,
  path: string,
): Promise<SharedItem> {
  if (payload.kind !== 'file') {
    const text = payload.kind === 'url' ? payload.url : payload.text;
    assertTextSize(text);
    return { kind: payload.kind, text };
  }

  const { uri, fileName, mimeType } = payload;
  const kind = getSharedFileKind(fileName, mimeType);
  if (!kind) {
    throw new UserFacingError(`mimeType ${mimeType} is unsupported`, {
      userMessage: `“${fileName}” wasn’t added. Notes take text, links, photos, PDFs and Markdown.`,
    });
  }
  assertAssetSize({ fileName, byteCount: payload.byteCount ?? 0 });
  await services.fileStorage.importFile(uri, path).catch((cause: unknown) => {
    throw new UserFacingError('importFile failed', {
      userMessage: `“${fileName}” couldn’t be copied. ${describeErrorCause(cause)} Share it again.`,
      cause,
    });
  });
  return { kind, path, fileName, byteCount: (await services.fileStorage.getFileSize(path)) ?? 0 };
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
  const { values: items, rejectionMessages } = await convertEachItem(payloads, (payload, index) =>
    storePayload(context, payload, `${getShareDirectory(id)}/${index}`),
  );
  if (items.length === 0) return { hasNewShare: false, rejectionMessages };

  await database.runTransaction(async (transaction) => {
    const share = { id, receivedAt: services.clock.getCurrentTime().getTime(), items };
    await setDeviceState(transaction, PENDING_SHARES, [
      ...(await getDeviceState(transaction, PENDING_SHARES)),
      share,
    ]);
    await setDeviceState(transaction, UNCLEARED_SHARE_SIGNATURE, signature);
  });
  return { hasNewShare: true, rejectionMessages };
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
