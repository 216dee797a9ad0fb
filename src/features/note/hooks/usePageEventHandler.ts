import type { PageMessageBody } from '@/domain/bridge/pageMessage';
import type { AdjacentWeeks } from '@/domain/module-notes/moduleWeeks';
import { UserFacingError } from '@/domain/UserFacingError';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { useServices } from '@/services/ServicesContext';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { showErrorToast } from '@/ui/showToast';
import type { EditorInstance } from '@/use-cases/note-sessions/EditorInstance';

import { usePane } from './PaneContext';
import { useContentOpener } from './useContentOpener';
import { useDeletionToast } from './useDeletionToast';
import { useFileInsertion } from './useFileInsertion';

/** Returns the handler for the page messages that have an effect outside the pane's state. */
export function usePageEventHandler(
  adjacentWeeks: AdjacentWeeks,
): (message: PageMessageBody, editor: EditorInstance) => void {
  const { diagnostics, haptics } = useServices();
  const { navigateTo } = useAppNavigation();
  const { openNote } = useNoteNavigation();
  const { moduleId } = usePane().noteKey;
  const { openAsset, openLink } = useContentOpener();
  const { insertPastedImage } = useFileInsertion();
  const { showDeletionToast, dismissDeletionToast } = useDeletionToast();

  return (message, editor) => {
    switch (message.type) {
      case 'nodesDeleted':
        return showDeletionToast(editor, message.deletions);
      case 'nodesRestored':
        return message.deletionIds.forEach(dismissDeletionToast);
      case 'assetPressed':
        return openAsset(message.node);
      case 'linkPressed':
        return openLink(message.href);
      case 'moduleTitlePressed':
        return navigateTo('Module', { moduleId });
      case 'weekArrowPressed': {
        const week = adjacentWeeks[message.direction];
        return week && openNote({ moduleId, weekId: week.id });
      }
      case 'imagePasted':
        return insertPastedImage(message);
      case 'taskToggled':
        return haptics.playFeedback(message.isChecked ? 'success' : 'selection');
      case 'error': {
        const { userMessage } = message;
        if (userMessage) showErrorToast(new UserFacingError(message.message, { userMessage }));
        else diagnostics.reportError(new Error(message.message));
      }
    }
  };
}
