import { and, eq, isNull, type SQL } from 'drizzle-orm';
import * as z from 'zod/mini';

import {
  type CalendarLink,
  createSuccessStatus,
  type LinkCopy,
  type LinkPurpose,
  type LinkStatus,
  linkStatusSchema,
} from '@/domain/calendar-links/calendarLink';
import { getLinkHost } from '@/domain/calendar-links/linkUrl';

import type { QueryExecutor } from './Database';
import { defineQuery } from './defineQuery';
import { type DeviceStateEntry, getDeviceState, setDeviceState } from './deviceState';
import { calendarLinks } from './schema/calendarLinks';
import { deviceState } from './schema/settings';

type CalendarLinkRow = typeof calendarLinks.$inferSelect;

const LINK_STATUSES: DeviceStateEntry<Record<string, LinkStatus>> = {
  key: 'calendarLinkStatuses',
  schema: z.record(z.string(), linkStatusSchema),
  defaultValue: {},
};

const COPY_COLUMNS = {
  url: calendarLinks.url,
  icsText: calendarLinks.icsText,
  entityTag: calendarLinks.entityTag,
};

function isActiveLink(purpose: LinkPurpose): SQL | undefined {
  return and(eq(calendarLinks.purpose, purpose), isNull(calendarLinks.deletedAt));
}

export async function listCalendarLinks(
  executor: QueryExecutor,
  purpose: LinkPurpose,
): Promise<CalendarLink[]> {
  const rows = await executor
    .select({
      id: calendarLinks.id,
      url: calendarLinks.url,
      title: calendarLinks.title,
      downloadedAt: calendarLinks.downloadedAt,
    })
    .from(calendarLinks)
    .where(isActiveLink(purpose))
    .orderBy(calendarLinks.title, calendarLinks.id);
  const statuses = await getDeviceState(executor, LINK_STATUSES);
  return rows.map(({ id, url, title, downloadedAt }) => ({
    id,
    purpose,
    title,
    host: getLinkHost(url),
    status: statuses[id] ?? createSuccessStatus(downloadedAt),
  }));
}

export const calendarLinksQuery = defineQuery(
  [calendarLinks, deviceState],
  ({ database }, purpose: LinkPurpose) => listCalendarLinks(database, purpose),
);

export async function findLinkCopy(
  executor: QueryExecutor,
  linkId: string,
): Promise<LinkCopy | undefined> {
  const [copy] = await executor
    .select(COPY_COLUMNS)
    .from(calendarLinks)
    .where(eq(calendarLinks.id, linkId));
  return copy;
}

export function listLinkCopies(executor: QueryExecutor, purpose: LinkPurpose): Promise<LinkCopy[]> {
  return executor
    .select(COPY_COLUMNS)
    .from(calendarLinks)
    .where(isActiveLink(purpose))
    .orderBy(calendarLinks.title, calendarLinks.id);
}

export async function findCalendarLinkId(
  executor: QueryExecutor,
  { purpose, url }: Pick<CalendarLinkRow, 'purpose' | 'url'>,
): Promise<string | undefined> {
  const [row] = await executor
    .select({ id: calendarLinks.id })
    .from(calendarLinks)
    .where(and(eq(calendarLinks.purpose, purpose), eq(calendarLinks.url, url)));
  return row?.id;
}

export async function upsertCalendarLink(
  executor: QueryExecutor,
  row: CalendarLinkRow,
): Promise<void> {
  await executor
    .insert(calendarLinks)
    .values(row)
    .onConflictDoUpdate({ target: calendarLinks.id, set: row });
}

export async function updateCalendarLink(
  executor: QueryExecutor,
  linkId: string,
  changes: Partial<CalendarLinkRow>,
): Promise<void> {
  await executor.update(calendarLinks).set(changes).where(eq(calendarLinks.id, linkId));
}

export async function setLinkStatus(
  transaction: QueryExecutor,
  linkId: string,
  status: LinkStatus,
): Promise<void> {
  const statuses = await getDeviceState(transaction, LINK_STATUSES);
  await setDeviceState(transaction, LINK_STATUSES, { ...statuses, [linkId]: status });
}
