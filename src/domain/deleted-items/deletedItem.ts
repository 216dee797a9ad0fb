import type { DocumentNode } from '../document/noteDocument';

export type DeletedItemIconName =
  'attachment' | 'calendar' | 'drawing' | 'exam' | 'grade' | 'module' | 'note' | 'plan' | 'todo';

/** What Recently deleted shows about one item. */
export interface DeletedItemSummary {
  id: string;
  title: string;
  moduleId?: string | null;
  /** Set for a note or a part of one. */
  weekId?: string;
  /** Set for a table, image or attachment. */
  node?: DocumentNode;
}
