import {
  customType,
  integer,
  type SQLiteTimestampBuilderInitial,
  type SQLiteBooleanBuilderInitial,
} from 'drizzle-orm/sqlite-core';

/** An instant: a `Date` in code and epoch milliseconds in the database. */
export function createInstantColumn(): SQLiteTimestampBuilderInitial<''> {
  return integer({ mode: 'timestamp_ms' });
}

export function createBooleanColumn(): SQLiteBooleanBuilderInitial<''> {
  return integer({ mode: 'boolean' });
}

/** Drizzle's `blob()` needs `Buffer`, which Hermes lacks. */
export const createBytesColumn = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });
