import { type ReactElement, useMemo } from 'react';

import { encodePreviewMessage, type FlashcardPresentation } from '@/domain/bridge/previewMessages';
import type { RenderedNoteHeader } from '@/domain/document/html/renderNoteHtml';
import type { NoteDocument } from '@/domain/document/noteDocument';
import type { NoteTypography } from '@/domain/notes/note';
import { useNoteAppearance } from '@/hooks/useNoteAppearance';

import { PreviewPage } from './PreviewPage';

interface NotePreviewProps {
  document: NoteDocument;
  header?: RenderedNoteHeader;
  typography?: NoteTypography;
  flashcard?: FlashcardPresentation;
}

/** A read-only note that fills its parent and scrolls by itself. */
export function NotePreview({
  document: body,
  header,
  typography,
  flashcard,
}: NotePreviewProps): ReactElement {
  const appearance = useNoteAppearance(typography);

  const showMessage = useMemo(
    () => encodePreviewMessage({ type: 'show', content: { body, header, flashcard, appearance } }),
    [body, header, flashcard, appearance],
  );
  return (
    <PreviewPage
      showMessage={showMessage}
      accessibilityLabel={flashcard ? 'Flashcard' : 'Note preview'}
    />
  );
}
