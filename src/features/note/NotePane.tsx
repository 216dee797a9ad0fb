import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { NoteSide } from '@/domain/notes/note';
import { DrawingView } from '@/features/drawing';
import { useAppContext } from '@/hooks/AppContextProvider';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { EditorWebView } from './components/EditorWebView';
import { LoadedNote } from './components/LoadedNote';
import { NoteTopBar, type NoteTopBarProps } from './components/NoteTopBar';
import { SaveFailureBanner } from './components/SaveFailureBanner';
import { SidePaneLayout } from './components/side-pane/SidePaneLayout';
import { Toolbar } from './components/toolbar/Toolbar';
import { createPane, type Pane, PaneContext } from './hooks/PaneContext';
import { useEditorPage } from './hooks/useEditorPage';
import { useUnsavedNoteToast } from './hooks/useUnsavedNoteToast';

interface NotePaneProps extends NoteTopBarProps {
  onSidePaneOpenChange: (isOpen: boolean) => void;
  /** Called when the text gains the focus or the drawing opens. */
  onEditStart: () => void;
}

/** The contents of the note pane. Its WebView stays mounted whether or not a note is open. */
export function NotePane({
  onSidePaneOpenChange,
  onEditStart,
  ...topBarProps
}: NotePaneProps): ReactElement {
  const styles = useStyles();
  const { isSplitView } = useWindowLayout();
  const { noteSessions } = useAppContext();
  const request = useStore(noteSessions.store, (state) => state.request);
  const session = useStore(noteSessions.store, (state) => state.session);
  const hasLoadFailed = useStore(noteSessions.store, (state) => state.hasLoadFailed);
  const page = useEditorPage();
  useUnsavedNoteToast();

  // On a phone the closed note's bars stay in place while the pane slides away.
  const [lastRequest, setLastRequest] = useState(request);
  if (request && request !== lastRequest) setLastRequest(request);
  const shownRequest = request ?? (isSplitView ? null : lastRequest);
  const pane = useMemo(
    () => shownRequest && createPane(noteSessions, shownRequest, page.requestFocus),
    [noteSessions, shownRequest, page.requestFocus],
  );

  // Each opening has a new pane, so it starts on the text side.
  const [drawingPane, setDrawingPane] = useState<Pane | null>(null);
  const side = pane && pane === drawingPane ? 'drawing' : 'text';

  useEffect(
    () =>
      pane?.store.subscribe(({ selection }, previousState) => {
        if (selection.isFocused && !previousState.selection.isFocused) onEditStart();
      }),
    [pane, onEditStart],
  );

  function changeSide(nextSide: NoteSide): void {
    setDrawingPane(nextSide === 'drawing' ? pane : null);
    if (nextSide === 'drawing') onEditStart();
  }

  return (
    <SidePaneLayout
      pane={pane}
      session={session}
      requestId={request?.id}
      onOpenChange={onSidePaneOpenChange}
    >
      <Screen surface="surface">
        {pane && (
          <PaneContext value={pane}>
            <NoteTopBar {...topBarProps} session={session} side={side} onSideChange={changeSide} />
            {session && <SaveFailureBanner session={session} />}
          </PaneContext>
        )}
        <View style={styles.content}>
          <EditorWebView page={page} isHidden={!pane || hasLoadFailed || side === 'drawing'} />
          {side === 'drawing' && (
            <View style={styles.cover}>{session && <DrawingView session={session} />}</View>
          )}
          {!pane && <View style={styles.cover} />}
          {request && hasLoadFailed && (
            <View style={styles.cover}>
              <EmptyState
                errorIcon={TriangleAlertIcon}
                title="This note didn’t open"
                message="Nothing in it has changed."
                action={{
                  label: 'Try again',
                  onPress: () => void noteSessions.open(request.noteKey, request),
                }}
              />
            </View>
          )}
        </View>
        {pane && (
          <PaneContext value={pane}>
            {session && <LoadedNote key={request?.id} page={page} session={session} side={side} />}
            {!hasLoadFailed && side === 'text' && <Toolbar />}
          </PaneContext>
        )}
      </Screen>
    </SidePaneLayout>
  );
}

const useStyles = createThemedStyles((palette) => ({
  content: { flex: 1, minHeight: 64 },
  cover: { position: 'absolute', inset: 0, backgroundColor: palette.surface },
}));
