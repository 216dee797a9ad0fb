import ImageIcon from 'lucide-react-native/icons/image';
import PanelRightIcon from 'lucide-react-native/icons/panel-right';
import type { ReactElement } from 'react';

import { PdfView } from '@/features/pdf';
import { useAction } from '@/hooks/useAction';
import { showToast } from '@/ui/showToast';
import { useBackHandler } from '@/ui/useBackHandler';
import type { NoteSession } from '@/use-cases/note-sessions/NoteSession';
import type { OpenPdfOptions } from '@/use-cases/note-sessions/NoteSessionController';
import { insertPdfPage } from '@/use-cases/notes/insertFiles';

import { SaveFailureBanner } from '../SaveFailureBanner';

interface PdfSidePaneProps {
  session: NoteSession;
  options: OpenPdfOptions;
  isNoteVisible: boolean;
  /** Absent if the window has no room for the note. */
  onToggleNote?: () => void;
  onClose: () => void;
}

export function PdfSidePane({
  session,
  options,
  isNoteVisible,
  onToggleNote,
  onClose,
}: PdfSidePaneProps): ReactElement {
  useBackHandler(true, onClose);
  const insertAction = useAction(insertPdfPage, {
    onSuccess: (_result, [, { page }]) =>
      showToast({ icon: ImageIcon, message: `Page ${page.pageIndex + 1} added to the note` }),
  });
  const title = isNoteVisible ? 'Hide the note' : 'Show the note';

  return (
    <PdfView
      session={session}
      options={options}
      banner={!isNoteVisible && <SaveFailureBanner session={session} />}
      extraMenuItems={onToggleNote ? [{ title, icon: PanelRightIcon, onPress: onToggleNote }] : []}
      onAddPage={(page) => insertAction.run(session, page)}
      onClose={onClose}
    />
  );
}
