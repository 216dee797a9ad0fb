import { Mutex } from 'async-mutex';
import { addDays, subDays } from 'date-fns';

import { listClassesBetween } from '@/database/classes';
import { getDeviceState } from '@/database/deviceState';
import { findModule } from '@/database/modules';
import { getSettings } from '@/database/settings';
import { PENDING_SHARES } from '@/database/shareInbox';
import type { Module } from '@/domain/modules/module';
import { findShareModuleId } from '@/domain/share-intake/findShareModule';

import type { AppContext } from '../AppContext';
import { createContextState } from '../createContextState';
import { appendShare, type ShareResult } from './appendShare';
import { collectShare } from './collectShare';

const getMutex = createContextState(() => new Mutex());

async function findShareModule(
  { database }: AppContext,
  receivedAt: Date,
): Promise<Module | undefined> {
  const classes = await listClassesBetween(
    database,
    subDays(receivedAt, 1),
    addDays(receivedAt, 1),
  );
  const moduleId = findShareModuleId(classes, receivedAt);
  return moduleId === null ? undefined : findModule(database, moduleId);
}

/** Collects any new share, then appends each pending share whose module the timetable decides. */
export function processShares(
  context: AppContext,
): Promise<ShareResult & { hasNewShare: boolean }> {
  return getMutex(context).runExclusive(async () => {
    const { hasNewShare, rejectionMessages } = await collectShare(context);
    const { isSetupComplete } = await getSettings(context.database);
    const shares = isSetupComplete ? await getDeviceState(context.database, PENDING_SHARES) : [];

    const results: ShareResult[] = [];
    for (const share of shares) {
      const module = await findShareModule(context, new Date(share.receivedAt));
      if (module) results.push(await appendShare(context, share, module));
    }
    return {
      hasNewShare,
      appendedShares: results.flatMap((result) => result.appendedShares),
      rejectionMessages: [
        ...rejectionMessages,
        ...results.flatMap((result) => result.rejectionMessages),
      ],
    };
  });
}
