import type { TodoTag } from '@/domain/bridge/appMessage';
import { useNoteTodoTags } from '@/features/todos';

import { usePane } from './PaneContext';
import { useNoteSummary } from './useNoteDetails';

export function useTodoTags(): TodoTag[] {
  return useNoteTodoTags(useNoteSummary(usePane().noteKey)?.id);
}
