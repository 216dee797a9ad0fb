import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { isDocumentEmpty } from '@/domain/document/documentContent';
import type { NoteSide } from '@/domain/notes/note';
import { useEntitlement } from '@/hooks/useEntitlement';
import { FontScaleLimit } from '@/ui/FontScaleLimit';
import { SegmentedControl } from '@/ui/SegmentedControl';
import type { NoteSession } from '@/use-cases/note-sessions/NoteSession';

import { usePane } from '../hooks/PaneContext';
import { useNoteSummary } from '../hooks/useNoteDetails';
import { useSidePane } from '../hooks/useSidePane';

const OPTIONS = [
  { value: 'text', label: 'Note' },
  { value: 'drawing', label: 'Pad' },
] as const;
const WIDE_OPTIONS = [...OPTIONS, { value: 'both', label: 'Both' }] as const;

/** Larger labels would not fit between the top bar's buttons. */
const MAX_FONT_SCALE = 1.2;

export interface NoteSideProps {
  session: NoteSession | null;
  side: NoteSide;
  onSideChange: (side: NoteSide) => void;
}

export function NoteSideSwitch({ session, side, onSideChange }: NoteSideProps): ReactElement {
  const pane = usePane();
  const { noteKey, store, hideKeyboard } = pane;
  const { content, canShowBoth } = useSidePane(pane);
  const selectedValue = content?.kind === 'drawing' ? 'both' : side;
  const { requirePlus } = useEntitlement();
  const hasDrawing = useNoteSummary(noteKey)?.hasDrawing ?? false;

  function showSide(nextSide: NoteSide | 'both'): void {
    if (nextSide === 'both') store.setState({ sidePane: { kind: 'drawing' } });
    else if (store.getState().sidePane?.kind === 'drawing') store.setState({ sidePane: null });
    onSideChange(nextSide === 'both' ? 'text' : nextSide);
  }

  function selectSide(nextSide: NoteSide | 'both'): void {
    if (nextSide === selectedValue) return;
    hideKeyboard();
    store.setState({ mode: 'edit', panel: null });
    if (nextSide === 'text' || hasDrawing) showSide(nextSide);
    else requirePlus(() => showSide(nextSide));
  }

  const showDrawingIfTextIsEmpty = useEffectEvent(({ saveQueue }: NoteSession) => {
    const isTextEmpty = isDocumentEmpty(saveQueue.store.getState().workingCopy.body);
    if (isTextEmpty && !content && !store.getInitialState().shouldFocus) onSideChange('drawing');
  });
  useEffect(() => {
    if (session && hasDrawing) showDrawingIfTextIsEmpty(session);
  }, [session, hasDrawing]);

  return (
    <FontScaleLimit maxScale={MAX_FONT_SCALE}>
      <SegmentedControl
        isCompact
        accessibilityLabel="Note or Pad"
        options={canShowBoth ? WIDE_OPTIONS : OPTIONS}
        selectedValue={selectedValue}
        onSelect={selectSide}
      />
    </FontScaleLimit>
  );
}
