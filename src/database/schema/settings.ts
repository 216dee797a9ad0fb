import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});

/** State that belongs to this device. A backup omits it and a restore preserves it. */
export const deviceState = sqliteTable('device_state', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
