import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/ui/createThemedStyles';
import type { NoteSession } from '@/use-cases/note-sessions/NoteSession';

import { DrawingSidePane } from './DrawingSidePane';
import { PdfSidePane } from './PdfSidePane';
import type { Pane } from '../../hooks/PaneContext';
import { useSidePane } from '../../hooks/useSidePane';

interface SidePaneLayoutProps {
  pane: Pane | null;
  session: NoteSession | null;
  /** Identifies the opening of the note. */
  requestId: number | undefined;
  /** An open side pane needs the whole window. */
  onOpenChange: (isOpen: boolean) => void;
  /** The note. It stays mounted, so its editor stays loaded. */
  children: ReactNode;
}

/** Shows a PDF or the drawing beside the note where there is room, and otherwise over it. */
export function SidePaneLayout({
  pane,
  session,
  requestId,
  onOpenChange,
  children,
}: SidePaneLayoutProps): ReactElement {
  const styles = useStyles();
  const { content, canShowBoth } = useSidePane(pane);
  const [isNoteHidden, setIsNoteHidden] = useState(false);
  const isOpen = content !== null;
  const isNoteCovered = content?.kind === 'pdf' && (isNoteHidden || !canShowBoth);
  const closeSidePane = (): void => pane?.store.setState({ sidePane: null });
  useLayoutEffect(() => onOpenChange(isOpen), [isOpen, onOpenChange]);

  return (
    <View style={styles.container}>
      {content && (
        <View style={[styles.sidePane, isNoteCovered ? styles.cover : styles.column]}>
          {session && content.kind === 'drawing' && (
            <DrawingSidePane session={session} onClose={closeSidePane} />
          )}
          {session && content.kind === 'pdf' && (
            <PdfSidePane
              key={`${requestId}-${content.assetId}`}
              session={session}
              options={content}
              isNoteVisible={!isNoteCovered}
              onToggleNote={canShowBoth ? () => setIsNoteHidden(!isNoteHidden) : undefined}
              onClose={closeSidePane}
            />
          )}
        </View>
      )}
      <View collapsable={false} aria-hidden={isNoteCovered} style={styles.note}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { flex: 1, flexDirection: 'row' },
  note: { flex: 1 },
  sidePane: { backgroundColor: palette.background },
  column: { width: '60%', borderRightWidth: 1, borderColor: palette.border },
  cover: { position: 'absolute', inset: 0, zIndex: 1 },
}));
