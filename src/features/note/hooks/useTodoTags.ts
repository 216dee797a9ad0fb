import type { TodoTag } from '@/domain/bridge/appMessage';

import { usePane } from './PaneContext';
import { useNoteSummary } from './useNoteDetails';
import { useNoteTodoTags } from './useNoteTodoTags';

export function useTodoTags(): TodoTag[] {
  return useNoteTodoTags(useNoteSummary(usePane().noteKey)?.id);
}
