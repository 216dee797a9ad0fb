import { listRecentNotes, listWeekNotes } from '@/database/notes';
import type { Week } from '@/domain/calendar/week';
import { isSameNoteKey } from '@/domain/notes/note';
import type { NoteKey } from '@/domain/notes/noteEdit';
import { findCurrentOrNextClass, isClassInProgress } from '@/domain/schedule/classSchedule';

import type { AppContext } from '../AppContext';
import { loadWeekOverview } from '../timetable/loadWeekOverview';

/**
 * Returns the first that exists of: the note at `lastNoteKey`, the note for the class in progress,
 * the note edited last, and a blank note in `currentWeek`.
 */
export async function findDefaultNote(
  context: AppContext,
  currentWeek: Week,
  lastNoteKey: NoteKey | null,
): Promise<NoteKey | null> {
  const { database, services } = context;
  const lastWeekNotes = lastNoteKey ? await listWeekNotes(database, lastNoteKey.weekId) : [];
  if (lastWeekNotes.some((note) => isSameNoteKey(note, lastNoteKey))) return lastNoteKey;

  const now = services.clock.getCurrentTime();
  const { classes, moduleIds } = await loadWeekOverview(context, currentWeek);
  const moduleClass = findCurrentOrNextClass(classes, now);
  const isInClass = moduleClass !== undefined && isClassInProgress(moduleClass, now);
  const [latestNote] = await listRecentNotes(database, { moduleId: null, limit: 1 });
  if (latestNote && !isInClass) return latestNote;

  const moduleId = moduleClass?.moduleId ?? moduleIds[0];
  return moduleId === undefined ? null : { moduleId, weekId: currentWeek.id };
}
