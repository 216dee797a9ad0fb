import { sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';

import { LINK_PURPOSES } from '@/domain/calendar-links/calendarLink';

import { createInstantColumn } from './columns';

/** Each link's status is in `device_state`, so that an idle refresh does not outdate the backup. */
export const calendarLinks = sqliteTable(
  'calendar_links',
  {
    id: text().primaryKey(),
    purpose: text({ enum: LINK_PURPOSES }).notNull(),
    url: text().notNull(),
    title: text().notNull(),
    downloadedAt: createInstantColumn().notNull(),
    deletedAt: createInstantColumn(),
    entityTag: text(),
    /** The last valid download. It is the last column, so that SQLite skips it in a list. */
    icsText: text().notNull(),
  },
  (table) => [unique().on(table.purpose, table.url)],
);
