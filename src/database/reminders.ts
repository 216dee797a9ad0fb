import { and, eq, gte, isNull } from 'drizzle-orm';
import * as z from 'zod/mini';

import type { RecallNote, ScheduledTimes } from '@/domain/reminders/reminder';
import { getEarliestRecallCreationTime } from '@/domain/reminders/reminderTimes';

import type { QueryExecutor } from './Database';
import type { DeviceStateEntry } from './deviceState';
import { isListedNote } from './notes';
import { weeks } from './schema/calendar';
import { modules } from './schema/modules';
import { notes } from './schema/notes';

const schedulingStatusSchema = z.enum([
  'upToDate',
  'permissionRequired',
  'permissionDenied',
  'failed',
]);
export type SchedulingStatus = z.infer<typeof schedulingStatusSchema>;

/** The result of the last reconciliation. */
export const SCHEDULING_STATUS: DeviceStateEntry<SchedulingStatus> = {
  key: 'reminderSchedulingStatus',
  schema: schedulingStatusSchema,
  defaultValue: 'upToDate',
};

export const SCHEDULED_TIMES: DeviceStateEntry<ScheduledTimes> = {
  key: 'scheduledReminderTimes',
  schema: z.record(z.string(), z.number()),
  defaultValue: {},
};

export const IS_PERMISSION_SHEET_DISMISSED: DeviceStateEntry<boolean> = {
  key: 'isReminderPermissionSheetDismissed',
  schema: z.boolean(),
  defaultValue: false,
};

/** Returns the notes that are recent enough to have a recall reminder at or after `now`. */
export function listRecallNotes(executor: QueryExecutor, now: Date): Promise<RecallNote[]> {
  return executor
    .select({
      id: notes.id,
      moduleTitle: modules.title,
      weekLabel: weeks.label,
      createdAt: notes.createdAt,
    })
    .from(notes)
    .innerJoin(modules, eq(modules.id, notes.moduleId))
    .innerJoin(weeks, eq(weeks.id, notes.weekId))
    .where(
      and(
        gte(notes.createdAt, getEarliestRecallCreationTime(now)),
        isListedNote,
        isNull(modules.deletedAt),
      ),
    )
    .orderBy(notes.createdAt);
}
