import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { subDays } from 'date-fns/subDays';

import type { DocumentNode } from '../document/noteDocument';

export const RETENTION_DAY_COUNT = 30;

export interface DeletedItem {
  /** `node` is a table, picture or attachment. */
  kind: 'module' | 'note' | 'node' | 'todo' | 'exam' | 'plan';
  id: string;
  title: string;
  /** Set only for the kind `node`. */
  node?: DocumentNode;
  moduleId: string | null;
  weekId: string | null;
  deletedAt: Date;
}

/** Items deleted before the returned time are removed permanently. */
export function getRetentionCutoff(now: Date): Date {
  return subDays(now, RETENTION_DAY_COUNT);
}

export function countRemainingDays(deletedAt: Date, now: Date): number {
  return Math.max(1, differenceInCalendarDays(addDays(deletedAt, RETENTION_DAY_COUNT), now));
}
