import { alias } from 'drizzle-orm/sqlite-core';

import { notes } from './schema/notes';

/** `notes` for a query that reads only `id` and `NOTE_LOCATION_COLUMNS`. Autosave does not outdate it. */
export const noteLocations = alias(notes, 'note_locations');

export const NOTE_LOCATION_COLUMNS = ['module_id', 'week_id', 'deleted_at'];
