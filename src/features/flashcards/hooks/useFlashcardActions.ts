import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';

import type { Flashcard } from '@/domain/flashcards/flashcard';
import { useAction } from '@/hooks/useAction';
import type { MenuItem } from '@/ui/MenuSheet';
import { showToast } from '@/ui/showToast';
import { openFlashcardInNote } from '@/use-cases/flashcards/openFlashcardInNote';
import { setFlashcardSuspended } from '@/use-cases/flashcards/reviewFlashcard';

interface FlashcardActions {
  openInNote: (flashcard: Flashcard) => void;
  listMenuItems: (flashcard: Flashcard) => MenuItem[];
}

export function useFlashcardActions(): FlashcardActions {
  const { run: openInNote } = useAction(openFlashcardInNote);
  const resumeAction = useAction((context, id: string) =>
    setFlashcardSuspended(context, id, false),
  );
  const suspendAction = useAction(
    (context, id: string) => setFlashcardSuspended(context, id, true),
    {
      onSuccess: (_result, [id]) =>
        showToast({
          message: 'This card won’t be asked',
          icon: EyeOffIcon,
          actions: [{ label: 'Undo', onPress: () => resumeAction.run(id) }],
        }),
    },
  );

  function listMenuItems(flashcard: Flashcard): MenuItem[] {
    const { id, isSuspended } = flashcard;
    return [
      { title: 'Open in note', icon: FileTextIcon, onPress: () => openInNote(flashcard) },
      isSuspended
        ? { title: 'Ask this card again', icon: RotateCcwIcon, onPress: () => resumeAction.run(id) }
        : {
            title: 'Stop asking this card',
            icon: EyeOffIcon,
            onPress: () => suspendAction.run(id),
          },
    ];
  }

  return { openInNote, listMenuItems };
}
