import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { isDocumentEmpty } from '@/domain/document/documentContent';
import type { NoteSide } from '@/domain/notes/note';
import { useEntitlement } from '@/hooks/useEntitlement';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { ThemeContext, useTheme } from '@/ui/ThemeContext';
import type { NoteSession } from '@/use-cases/note-sessions/NoteSession';

import { usePane } from '../hooks/PaneContext';
import { useNoteSummary } from '../hooks/useNoteDetails';

const OPTIONS = [
  { value: 'text', label: 'Note' },
  { value: 'drawing', label: 'Pad' },
] as const;

/** Larger labels would not fit between the top bar's buttons. */
const MAX_FONT_SCALE = 1.2;

export interface NoteSideProps {
  session: NoteSession | null;
  side: NoteSide;
  onSideChange: (side: NoteSide) => void;
}

export function NoteSideSwitch({ session, side, onSideChange }: NoteSideProps): ReactElement {
  const theme = useTheme();
  const { noteKey, store, hideKeyboard } = usePane();
  const { requirePlus } = useEntitlement();
  const hasDrawing = useNoteSummary(noteKey)?.hasDrawing ?? false;

  function selectSide(nextSide: NoteSide): void {
    if (nextSide === side) return;
    hideKeyboard();
    store.setState({ mode: 'edit', panel: null });
    if (nextSide === 'text' || hasDrawing) onSideChange(nextSide);
    else requirePlus(() => onSideChange(nextSide));
  }

  const showDrawingIfTextIsEmpty = useEffectEvent(({ saveQueue }: NoteSession) => {
    const isTextEmpty = isDocumentEmpty(saveQueue.store.getState().workingCopy.body);
    if (isTextEmpty && !store.getInitialState().shouldFocus) onSideChange('drawing');
  });
  useEffect(() => {
    if (session && hasDrawing) showDrawingIfTextIsEmpty(session);
  }, [session, hasDrawing]);

  return (
    <ThemeContext value={{ ...theme, fontScale: Math.min(theme.fontScale, MAX_FONT_SCALE) }}>
      <SegmentedControl
        isCompact
        accessibilityLabel="Note or Pad"
        options={OPTIONS}
        selectedValue={side}
        onSelect={selectSide}
      />
    </ThemeContext>
  );
}
