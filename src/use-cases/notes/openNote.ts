import type { AppContext } from '../AppContext';

/** Stores everything typed so far. Call it before reading bodies for an export or a backup. */
export function flushOpenNote({ noteSessions }: AppContext): Promise<void> {
  return noteSessions.flush();
}

/** Saves and closes the open note. If the save fails, rejects and leaves the note open. */
export function closeOpenNote({ noteSessions }: AppContext): Promise<void> {
  return noteSessions.runWithNotesUnloaded('all', () => noteSessions.close());
}
