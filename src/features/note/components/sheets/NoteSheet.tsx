import type { ReactElement } from 'react';

import { ImagePickerSheet } from '@/components/images/ImagePickerSheet';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { createAssetNode } from '@/domain/notes/asset';
import { ShareNoteSheet } from '@/features/sharing';
import type { NoteSession } from '@/use-cases/note-sessions/NoteSession';

import { CheckboxTodoSheet } from './CheckboxTodoSheet';
import { FontSheet } from './FontSheet';
import { LinkSheet } from './LinkSheet';
import { MoveNoteSheet } from './MoveNoteSheet';
import { NoteMenuSheet, type NoteMenuSheetProps } from './NoteMenuSheet';
import { NoteOutlineSheet } from './NoteOutlineSheet';
import { usePane, usePaneState } from '../../hooks/PaneContext';
import { TemplatePickerSheet } from '../templates/TemplatePickerSheet';

/** Renders whichever sheet is open. */
export function NoteSheet({
  session,
  ...props
}: NoteMenuSheetProps & { session: NoteSession }): ReactElement | null {
  const { noteKey, sendCommand, focusEditor, closeSheet } = usePane();
  const sheet = usePaneState((state) => state.sheet);

  function insertNodes(nodes: DocumentNode[]): void {
    closeSheet();
    sendCommand({ type: 'insertNodes', nodes });
  }

  function insertTemplate(nodes: DocumentNode[]): void {
    focusEditor();
    insertNodes(nodes);
  }

  switch (sheet?.name) {
    case 'menu':
      return <NoteMenuSheet {...props} />;
    case 'outline':
      return <NoteOutlineSheet session={session} />;
    case 'link':
      return <LinkSheet />;
    case 'font':
      return <FontSheet typography={props.details.typography} initialScope={sheet.initialScope} />;
    case 'move':
      return <MoveNoteSheet details={props.details} />;
    case 'todo':
      return <CheckboxTodoSheet todoId={sheet.todoId} />;
    case 'template':
      return <TemplatePickerSheet onSelect={insertTemplate} onClose={closeSheet} />;
    case 'share':
      return <ShareNoteSheet noteKey={noteKey} onClose={closeSheet} />;
    case 'reuseImage':
      return (
        <ImagePickerSheet
          moduleId={noteKey.moduleId}
          onSelect={(asset) => insertNodes([createAssetNode(asset)])}
          onClose={closeSheet}
        />
      );
    default:
      return null;
  }
}
