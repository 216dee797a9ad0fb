import type { Database } from '@/database/Database';
import type { DeviceServices } from '@/services/Services';

import { NoteSessionController } from './note-sessions/NoteSessionController';

/** The first parameter of every use case. There is one for the lifetime of the app. */
export interface AppContext {
  database: Database;
  services: DeviceServices;
  noteSessions: NoteSessionController;
}

export function createAppContext(database: Database, services: DeviceServices): AppContext {
  return { database, services, noteSessions: new NoteSessionController({ database, services }) };
}
