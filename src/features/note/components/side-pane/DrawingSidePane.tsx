import type { ReactElement } from 'react';

import { DrawingHistoryButtons, DrawingView } from '@/features/drawing';
import { useEntitlement } from '@/hooks/useEntitlement';
import { PaneTopBar } from '@/ui/PaneTopBar';
import { Screen } from '@/ui/Screen';
import { useBackHandler } from '@/ui/useBackHandler';
import type { NoteSession } from '@/use-cases/note-sessions/NoteSession';

interface DrawingSidePaneProps {
  session: NoteSession;
  onClose: () => void;
}

export function DrawingSidePane({ session, onClose }: DrawingSidePaneProps): ReactElement {
  const { isPlus } = useEntitlement();
  useBackHandler(true, onClose);
  return (
    <Screen surface="surface">
      <PaneTopBar title="Pad" closeLabel="Close Pad" onClose={onClose}>
        {isPlus && <DrawingHistoryButtons session={session.drawing} />}
      </PaneTopBar>
      <DrawingView session={session} />
    </Screen>
  );
}
