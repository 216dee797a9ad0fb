import { openDatabase } from '@/database/openDatabase';
import { createAppContext } from '@/use-cases/AppContext';
import { createFakeDeviceServices } from '@dev/fakes/createFakeDeviceServices';

/** The default `now` is Wednesday 3 February 2027, 10:24 local time. */
export function createTestServices({ now = new Date(2027, 1, 3, 10, 24), platform = 'ios' } = {}) {
  return createFakeDeviceServices({ sqlite: globalThis.sqlite, now, platform });
}

export async function openTestContext(services) {
  return createAppContext(await openDatabase(services.sqlDriver), services);
}

/** Returns an `AppContext` with fake services and a real, empty database. */
export function createTestContext(options) {
  return openTestContext(createTestServices(options));
}

/** Relaunches the app: files and device state remain, and in-memory app state is lost. */
export async function restartTestContext({ database, services }) {
  await database.close();
  return openTestContext(services);
}
