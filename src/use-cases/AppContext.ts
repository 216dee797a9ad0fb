import type { Database } from '@/database/Database';
import type { DeviceServices } from '@/services/Services';

import { OpenNoteController } from './notes/OpenNoteController';

/** The first parameter of every use case. There is one for the lifetime of the app. */
export interface AppContext {
  database: Database;
  services: DeviceServices;
  openNote: OpenNoteController;
}

export function createAppContext(database: Database, services: DeviceServices): AppContext {
  return { database, services, openNote: new OpenNoteController({ database, services }) };
}
