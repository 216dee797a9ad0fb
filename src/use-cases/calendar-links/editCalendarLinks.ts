import {
  findCalendarLinkId,
  setLinkStatus,
  updateCalendarLink,
  upsertCalendarLink,
} from '@/database/calendarLinks';
import type { QueryExecutor } from '@/database/Database';
import {
  createSuccessStatus,
  type DownloadedLink,
  type LinkPurpose,
} from '@/domain/calendar-links/calendarLink';
import { getLinkHost } from '@/domain/calendar-links/linkUrl';
import type { DeviceServices } from '@/services/Services';

import type { AppContext } from '../AppContext';

/** Some servers name a calendar after its URL. */
function getLinkTitle({ url, calendar: { name } }: DownloadedLink): string {
  const host = getLinkHost(url);
  return name && !name.includes('://') && !name.includes(host) ? name : host;
}

/** Returns the link's id. A link that is already stored for `purpose`, even if deleted, keeps its id. */
export async function storeCalendarLink(
  transaction: QueryExecutor,
  { clock, idGenerator }: DeviceServices,
  link: DownloadedLink & { purpose: LinkPurpose },
): Promise<string> {
  const { purpose, url, icsText, entityTag } = link;
  const id = (await findCalendarLinkId(transaction, link)) ?? idGenerator.createId();
  const downloadedAt = clock.getCurrentTime();
  await upsertCalendarLink(transaction, {
    id,
    purpose,
    url,
    title: getLinkTitle(link),
    downloadedAt,
    deletedAt: null,
    entityTag,
    icsText,
  });
  await setLinkStatus(transaction, id, createSuccessStatus(downloadedAt));
  return id;
}

/** Returns the link's id. The link with `replacedId` moves to Recently deleted. */
export function addCalendarLink(
  { database, services }: AppContext,
  link: DownloadedLink,
  { purpose, replacedId }: { purpose: LinkPurpose; replacedId?: string },
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const deletedAt = services.clock.getCurrentTime();
    if (replacedId) await updateCalendarLink(transaction, replacedId, { deletedAt });
    return storeCalendarLink(transaction, services, { ...link, purpose });
  });
}

export function deleteCalendarLink(
  { database, services }: AppContext,
  linkId: string,
): Promise<void> {
  return updateCalendarLink(database, linkId, { deletedAt: services.clock.getCurrentTime() });
}

export function restoreCalendarLink({ database }: AppContext, linkId: string): Promise<void> {
  return updateCalendarLink(database, linkId, { deletedAt: null });
}
