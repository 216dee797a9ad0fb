import BrainIcon from 'lucide-react-native/icons/brain';
import FolderInputIcon from 'lucide-react-native/icons/folder-input';
import ShareIcon from 'lucide-react-native/icons/share';
import TableOfContentsIcon from 'lucide-react-native/icons/table-of-contents';
import TextSearchIcon from 'lucide-react-native/icons/text-search';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import TypeIcon from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';

import type { NoteSide } from '@/domain/notes/note';
import { useAction } from '@/hooks/useAction';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';
import { showUndoToast } from '@/ui/showToast';
import { deleteNote, restoreNote } from '@/use-cases/notes/deleteNote';

import { usePane } from '../../hooks/PaneContext';
import type { NoteDetails } from '../../hooks/useNoteDetails';

export interface NoteMenuSheetProps {
  details: NoteDetails;
  side: NoteSide;
  hasText: boolean;
  hasDrawing: boolean;
}

export function NoteMenuSheet({
  details,
  side,
  hasText,
  hasDrawing,
}: NoteMenuSheetProps): ReactElement {
  const { noteKey, store, openSheet, closeSheet } = usePane();
  const restoreAction = useAction(restoreNote);
  const deleteAction = useAction(deleteNote, {
    onSuccess: (noteId) => noteId && showUndoToast('Note deleted', () => restoreAction.run(noteId)),
  });

  const textItems: MenuItem[] = [
    { title: 'Outline', icon: TableOfContentsIcon, onPress: () => openSheet({ name: 'outline' }) },
    {
      title: 'Find in note',
      icon: TextSearchIcon,
      onPress: () => store.setState({ mode: 'find' }),
    },
    {
      title: 'Test yourself',
      subtitle: 'Hide the text under each heading',
      icon: BrainIcon,
      onPress: () => store.setState({ mode: 'selfTest' }),
    },
  ];
  const fontItem: MenuItem = {
    title: 'Font, size and spacing',
    icon: TypeIcon,
    onPress: () => openSheet({ name: 'font', initialScope: 'note' }),
  };
  const contentItems: MenuItem[] = [
    { title: 'Share', icon: ShareIcon, onPress: () => openSheet({ name: 'share' }) },
    {
      title: 'Move',
      subtitle: 'To another week or module',
      icon: FolderInputIcon,
      onPress: () => openSheet({ name: 'move' }),
    },
    {
      title: 'Delete note',
      icon: TrashIcon,
      tone: 'danger',
      onPress: () => deleteAction.run(noteKey),
    },
  ];
  const hasContent = hasText || hasDrawing;
  const textSideItems = [
    ...(hasText ? textItems : []),
    fontItem,
    ...(hasContent ? contentItems : []),
  ];
  const items = side === 'drawing' && hasContent ? contentItems : textSideItems;

  return <MenuSheet title={details.module.title} items={items} onClose={closeSheet} />;
}
