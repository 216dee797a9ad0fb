import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';

import {
  encodePreviewMessage,
  type FlashcardPresentation,
  type PreviewPageMessage,
} from '@/domain/bridge/previewMessages';
import type { RenderedNoteHeader } from '@/domain/document/html/renderNoteHtml';
import type { NoteDocument } from '@/domain/document/noteDocument';
import type { NoteTypography } from '@/domain/notes/note';
import { PREVIEW_PAGE_HTML } from '@/generated/previewPage';
import { useAction } from '@/hooks/useAction';
import { useNoteAppearance } from '@/hooks/useNoteAppearance';
import { useServices } from '@/services/ServicesContext';
import type { WebViewHandle } from '@/services/WebViewHost';
import { openLink } from '@/use-cases/notes/openLink';

import { loadPageResource } from './loadPageResource';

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
  const { WebViewHost } = useServices();
  const appearance = useNoteAppearance(typography);
  const webViewRef = useRef<WebViewHandle>(null);
  const [mountCount, setMountCount] = useState(0);
  const [pageLoadCount, setPageLoadCount] = useState(0);

  // A string compares by value, so equal props from a new render do not redraw the page.
  const showMessage = useMemo(
    () => encodePreviewMessage({ type: 'show', content: { body, header, flashcard, appearance } }),
    [body, header, flashcard, appearance],
  );
  useEffect(() => {
    if (pageLoadCount > 0) webViewRef.current?.postMessage(showMessage);
  }, [pageLoadCount, showMessage]);

  const { run: handleMessage } = useAction(async (context, json: string) => {
    const message: PreviewPageMessage = JSON.parse(json);
    switch (message.type) {
      case 'ready':
        setPageLoadCount((count) => count + 1);
        break;
      case 'resourceRequested': {
        const resource = await loadPageResource(context, message.request);
        webViewRef.current?.postMessage(encodePreviewMessage({ type: 'resource', resource }));
        break;
      }
      case 'linkPressed':
        await openLink(context, message.href);
        break;
      case 'error':
        throw new Error(`preview page failed: ${message.message}`);
    }
  });

  return (
    <WebViewHost
      key={mountCount}
      ref={webViewRef}
      html={PREVIEW_PAGE_HTML}
      accessibilityLabel={flashcard ? 'Flashcard' : 'Note preview'}
      backgroundColor={appearance.palette.surface}
      onMessage={handleMessage}
      onProcessTerminated={() => setMountCount((count) => count + 1)}
    />
  );
}
