import type { AppContext } from '../AppContext';

/** Stores everything typed so far. Call it before reading bodies for an export or a backup. */
export function flushOpenNote({ openNote }: AppContext): Promise<void> {
  return openNote.flush();
}

/** Saves and closes the open note. If the save fails, rejects and leaves the note open. */
export function closeOpenNote({ openNote }: AppContext): Promise<void> {
  return openNote.runWithNotesUnloaded('all', () => openNote.close());
}
