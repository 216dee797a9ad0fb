import type { NotNull } from 'drizzle-orm';
import {
  customType,
  integer,
  type SQLiteBooleanBuilderInitial,
  type SQLiteColumn,
  type SQLiteTextBuilderInitial,
  type SQLiteTimestampBuilderInitial,
  text,
} from 'drizzle-orm/sqlite-core';

/** An instant: a `Date` in code and epoch milliseconds in the database. */
export function createInstantColumn(): SQLiteTimestampBuilderInitial<''> {
  return integer({ mode: 'timestamp_ms' });
}

export function createBooleanColumn(): SQLiteBooleanBuilderInitial<''> {
  return integer({ mode: 'boolean' });
}

/** A required foreign key. Deleting the parent row deletes this one. */
export function createParentIdColumn(
  getParentId: () => SQLiteColumn,
): NotNull<SQLiteTextBuilderInitial<'', [string, ...string[]], undefined>> {
  return text().notNull().references(getParentId, { onDelete: 'cascade' });
}

/** Drizzle's `blob()` needs `Buffer`, which Hermes lacks. */
export const createBytesColumn = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });
