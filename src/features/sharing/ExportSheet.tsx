import FileTextIcon from 'lucide-react-native/icons/file-text';
import LinkIcon from 'lucide-react-native/icons/link';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';

import { useAction } from '@/features/app-data';
import { EmptyState } from '@/ui/EmptyState';
import { Sheet } from '@/ui/Sheet';
import { showErrorToast } from '@/ui/showToast';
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
    onSuccess: (result) => setNoteExport(result),
    onError: (error) => {
      showErrorToast(error);
      onClose();
    },
  });
  useEffect(() => loadNotes({ moduleId, weekId }), [loadNotes, moduleId, weekId]);

  if (!noteExport) return null;
  return (
    <Sheet title={title} onClose={onClose}>
      {noteExport.notes.length > 0 ? (
        <Options noteExport={noteExport} onSent={onClose} />
      ) : (
        <EmptyState
          icons={[LinkIcon, PencilLineIcon, FileTextIcon]}
          title="Nothing to send yet"
          message="Write a few lines first."
          action={{ label: 'Go back', onPress: onClose }}
        />
      )}
    </Sheet>
  );
}
