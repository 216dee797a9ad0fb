import * as z from 'zod/mini';

import { type PendingShare, pendingShareSchema } from '@/domain/share-intake/pendingShare';
import { type SharedCalendar, sharedCalendarSchema } from '@/domain/share-intake/sharedCalendar';

import type { DeviceStateEntry } from './deviceState';

/** Device state, so that a share received before set-up survives the restore of a backup. */
export const PENDING_SHARES: DeviceStateEntry<PendingShare[]> = {
  key: 'pendingShares',
  schema: z.array(pendingShareSchema),
  defaultValue: [],
};

/** Identifies a share that is stored but may still be in the system's slot, which has no ids. */
export const UNCLEARED_SHARE_SIGNATURE: DeviceStateEntry<string | null> = {
  key: 'unclearedShareSignature',
  schema: z.nullable(z.string()),
  defaultValue: null,
};

export const SHARED_CALENDARS: DeviceStateEntry<SharedCalendar[]> = {
  key: 'sharedCalendars',
  schema: z.array(sharedCalendarSchema),
  defaultValue: [],
};

/** The note links that came before set-up or through the share sheet, and are still to be offered. */
export const PENDING_NOTE_LINKS: DeviceStateEntry<string[]> = {
  key: 'pendingNoteLinks',
  schema: z.array(z.string()),
  defaultValue: [],
};
