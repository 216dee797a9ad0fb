import { openDatabase } from '@/database/openDatabase';
import { getSettings, updateSettings } from '@/database/settings';
import type { ProgressListener } from '@/domain/progress';
import type { DeviceServices } from '@/services/Services';

import { type AppContext, createAppContext } from '../AppContext';
import { restoreCloudBackup } from '../backup/restoreCloudBackup';

/**
 * Does the work that must finish before the first screen. It never recreates a database. Only a
 * cloud restore or a data migration calls `onProgress`.
 */
export async function launchApp(
  services: DeviceServices,
  onProgress?: ProgressListener,
): Promise<AppContext> {
  await restoreCloudBackup(services, onProgress);
  const database = await openDatabase(services.sqlDriver, { onProgress });

  const { firstLaunchAt } = await getSettings(database);
  if (firstLaunchAt === null) {
    await updateSettings(database, { firstLaunchAt: services.clock.getCurrentTime().getTime() });
  }
  return createAppContext(database, services);
}
