import { useState } from 'react';

import type { NodeDeletion } from '@/domain/bridge/pageMessage';
import { describeDeletedNodes } from '@/domain/notes/describeDeletedNodes';
import { useAction } from '@/hooks/useAction';
import { showUndoToast } from '@/ui/showToast';
import type { EditorInstance } from '@/use-cases/note-sessions/EditorInstance';
import { undoNodeDeletions } from '@/use-cases/notes/restoreUndoEntry';

interface DeletionToast {
  showDeletionToast: (editor: EditorInstance, deletions: NodeDeletion[]) => void;
  dismissDeletionToast: (deletionId: string) => void;
}

/** Offers Undo for deleted tables, images and attachments. */
export function useDeletionToast(): DeletionToast {
  const undo = useAction(undoNodeDeletions);
  const [dismissByDeletionId] = useState(() => new Map<string, () => void>());

  return {
    showDeletionToast(editor, deletions) {
      const description = describeDeletedNodes(deletions.map(({ node }) => node));
      const dismiss = showUndoToast(`${description} deleted`, () => undo.run(editor, deletions));
      for (const { deletionId } of deletions) dismissByDeletionId.set(deletionId, dismiss);
    },
    dismissDeletionToast: (deletionId) => dismissByDeletionId.get(deletionId)?.(),
  };
}
