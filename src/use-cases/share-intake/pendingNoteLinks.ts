import type { QueryExecutor } from '@/database/Database';
import { getDeviceState, setDeviceState } from '@/database/deviceState';
import { PENDING_NOTE_LINKS } from '@/database/shareInbox';
import { isNoteLink } from '@/domain/share-link/isNoteLink';
import type { SharedPayload } from '@/services/ShareService';

import type { AppContext } from '../AppContext';

/** Separates the note links in `payloads` from the rest, which includes any text around a link. */
export function extractNoteLinks(
  { services }: AppContext,
  payloads: readonly SharedPayload[],
): { urls: string[]; otherPayloads: SharedPayload[] } {
  const urls: string[] = [];
  const otherPayloads = payloads.flatMap((payload): SharedPayload[] => {
    if (payload.kind === 'file') return [payload];
    const text = payload.kind === 'url' ? payload.url : payload.text;
    const links = text
      .split(/\s+/)
      .filter((word) => word.includes('#') && isNoteLink(word, services.configuration));
    if (links.length === 0) return [payload];
    urls.push(...links);
    const otherText = links.reduce((result, link) => result.replace(link, ''), text).trim();
    return otherText ? [{ kind: 'text', text: otherText }] : [];
  });
  return { urls, otherPayloads };
}

export async function addPendingNoteLinks(
  transaction: QueryExecutor,
  urls: readonly string[],
): Promise<void> {
  const storedUrls = await getDeviceState(transaction, PENDING_NOTE_LINKS);
  await setDeviceState(transaction, PENDING_NOTE_LINKS, [...new Set([...storedUrls, ...urls])]);
}

export function deferNoteLink({ database }: AppContext, url: string): Promise<void> {
  return database.runTransaction((transaction) => addPendingNoteLinks(transaction, [url]));
}

export function removePendingNoteLink({ database }: AppContext, url: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const storedUrls = await getDeviceState(transaction, PENDING_NOTE_LINKS);
    const remainingUrls = storedUrls.filter((storedUrl) => storedUrl !== url);
    await setDeviceState(transaction, PENDING_NOTE_LINKS, remainingUrls);
  });
}
