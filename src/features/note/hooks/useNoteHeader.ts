import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { EditorHeader } from '@/domain/bridge/appMessage';
import { formatWeekTitle } from '@/domain/calendar/week';
import { isDocumentEmpty } from '@/domain/document/documentContent';
import type { AdjacentWeeks } from '@/domain/module-notes/moduleWeeks';
import type { SaveStatus } from '@/use-cases/note-sessions/NoteSaveQueue';
import type { NoteSession } from '@/use-cases/note-sessions/NoteSession';

import type { NoteDetails } from './useNoteDetails';

const STATUS_LABELS: Record<SaveStatus, string> = {
  saved: 'Saved',
  saving: 'Saving…',
  failed: 'Not saved',
};

export function useNoteHeader(
  { saveQueue }: NoteSession,
  { module, week }: NoteDetails,
  { previous, next }: AdjacentWeeks,
): EditorHeader {
  const saveStatus = useStore(saveQueue.store, (state) => state.saveStatus);
  const isEmpty = useStore(saveQueue.store, (state) => isDocumentEmpty(state.workingCopy.body));
  const [isEdited, setIsEdited] = useState(false);
  if (saveStatus !== 'saved' && !isEdited) setIsEdited(true);
  const hasStatus = isEdited && !isEmpty;

  return useMemo(
    () => ({
      moduleCode: module.code,
      moduleTitle: module.title,
      moduleColor: module.color,
      weekLabel: formatWeekTitle(week),
      hasPreviousWeek: previous !== undefined,
      hasNextWeek: next !== undefined,
      statusLabel: hasStatus ? STATUS_LABELS[saveStatus] : '',
      isStatusError: saveStatus === 'failed',
    }),
    [module, week, previous, next, hasStatus, saveStatus],
  );
}
