import type { Database } from '@/database/Database';
import type { DeviceServices } from '@/services/Services';

/** The first parameter of every use case. There is one for the lifetime of the app. */
export interface AppContext {
  database: Database;
  services: DeviceServices;
}

export function createAppContext(database: Database, services: DeviceServices): AppContext {
  return { database, services };
}
