import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';

import { listClassesBetween } from '@/database/classes';
import { getDeviceState } from '@/database/deviceState';
import { findModule } from '@/database/modules';
import { getSettings } from '@/database/settings';
import { PENDING_SHARES } from '@/database/shareInbox';
import type { Module } from '@/domain/modules/module';
import { findShareModuleId } from '@/domain/share-intake/findShareModule';

import type { AppContext } from '../AppContext';
import { appendShare, type ShareResult } from './appendShare';
import { collectShare } from './collectShare';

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

async function appendPendingShares(context: AppContext): Promise<ShareResult[]> {
  if (!(await getSettings(context.database)).isSetupComplete) return [];
  const results: ShareResult[] = [];
  for (const share of await getDeviceState(context.database, PENDING_SHARES)) {
    const module = await findShareModule(context, new Date(share.receivedAt));
    if (module) results.push(await appendShare(context, share, module));
  }
  return results;
}

/** Collects any new share, then appends each pending share whose module the timetable decides. */
export async function processShares(
  context: AppContext,
): Promise<ShareResult & { hasNewShare: boolean }> {
  const { collectMutex, queueMutex } = context.shareIntake;
  const collection = await collectMutex.runExclusive(() => collectShare(context));
  const results = await queueMutex.runExclusive(() => appendPendingShares(context));
  return {
    hasNewShare: collection.hasNewShare,
    appendedShares: results.flatMap((result) => result.appendedShares),
    rejectionMessages: [collection, ...results].flatMap((result) => result.rejectionMessages),
  };
}
