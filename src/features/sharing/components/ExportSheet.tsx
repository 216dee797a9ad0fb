import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { Sheet } from '@/ui/Sheet';
import { showErrorToast, showToast } from '@/ui/showToast';
import {
  type ExportScope,
  loadNoteExport,
  type NoteExport,
} from '@/use-cases/sharing/loadNoteExport';

export interface ExportOptionsProps {
  /** Has at least one note. */
  noteExport: NoteExport;
  onSent: () => void;
}

interface ExportSheetProps extends ExportScope {
  title: string;
  Options: ComponentType<ExportOptionsProps>;
  onClose: () => void;
}

/** Reads the notes once, as they are when the sheet opens, and shows `Options` for them. */
export function ExportSheet({
  moduleId,
  weekId,
  title,
  Options,
  onClose,
}: ExportSheetProps): ReactElement | null {
  const [noteExport, setNoteExport] = useState<NoteExport>();
  const { run: loadNotes } = useAction(loadNoteExport, {
    onSuccess: (result) => {
      if (result.notes.length > 0) {
        setNoteExport(result);
        return;
      }
      showToast({ message: 'There’s nothing to send yet', icon: PencilLineIcon });
      onClose();
    },
    onError: (error) => {
      showErrorToast(error);
      onClose();
    },
  });
  useEffect(() => loadNotes({ moduleId, weekId }), [loadNotes, moduleId, weekId]);

  if (!noteExport) return null;
  return (
    <Sheet title={title} onClose={onClose}>
      <Options noteExport={noteExport} onSent={onClose} />
    </Sheet>
  );
}
