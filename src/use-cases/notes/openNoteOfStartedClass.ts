import { listWeeks } from '@/database/weeks';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { getCurrentWeek } from '@/domain/calendar/week';
import { isSameNoteKey } from '@/domain/notes/note';
import { isClassInProgress } from '@/domain/schedule/classSchedule';

import type { AppContext } from '../AppContext';
import type { OpenNoteRequest } from '../note-sessions/NoteSessionController';
import { loadWeekOverview } from '../timetable/loadWeekOverview';

/** A shorter period in the background is an app switch, which must keep the open note. */
const MIN_BACKGROUND_DURATION_MS = 10 * 60_000;

/** The note pane's state when the app entered the background. */
export interface BackgroundSnapshot {
  takenAt: Date;
  request: OpenNoteRequest | null;
}

/** Opens the note of the class in progress, if it started after `takenAt`. */
export async function openNoteOfStartedClass(
  context: AppContext,
  { takenAt, request }: BackgroundSnapshot,
): Promise<void> {
  const { database, noteSessions, services } = context;
  const now = services.clock.getCurrentTime();
  if (now.getTime() - takenAt.getTime() < MIN_BACKGROUND_DURATION_MS) return;

  const week = getCurrentWeek(await listWeeks(database), toCalendarDate(now));
  if (!week) return;
  const { classes } = await loadWeekOverview(context, week);
  const startedClass = classes.findLast(
    (moduleClass) => moduleClass.startsAt > takenAt && isClassInProgress(moduleClass, now),
  );
  // A reminder or a link may have opened another note since the snapshot.
  if (!startedClass || noteSessions.store.getState().request !== request) return;

  const noteKey = { moduleId: startedClass.moduleId, weekId: week.id };
  if (!isSameNoteKey(noteKey, request?.noteKey))
    await noteSessions.open(noteKey, { isAutomatic: true });
}
