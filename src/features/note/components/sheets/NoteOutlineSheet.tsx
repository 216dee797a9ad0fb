import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { OutlineRow } from '@/components/notes/OutlineRow';
import { buildNoteOutline } from '@/domain/notes/noteOutline';
import { ListGroup } from '@/ui/ListGroup';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import type { NoteSession } from '@/use-cases/note-sessions/NoteSession';

import { usePane } from '../../hooks/PaneContext';

export function NoteOutlineSheet({ session }: { session: NoteSession }): ReactElement {
  const { sendMessage, closeSheet } = usePane();
  const outline = buildNoteOutline(
    useStore(session.saveQueue.store, ({ workingCopy }) => workingCopy.body),
  );

  function revealBlock(blockIndex: number): void {
    closeSheet();
    sendMessage({ type: 'revealBlock', blockIndex });
  }

  return (
    <Sheet title="Outline" onClose={closeSheet}>
      {outline.length === 0 ? (
        <Text color="secondaryText">
          This note has no headings yet. Start a line with # and a space to add one.
        </Text>
      ) : (
        <ListGroup>
          {outline.map(({ blockIndex, ...entry }) => (
            <OutlineRow key={blockIndex} {...entry} onPress={() => revealBlock(blockIndex)} />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
