import { type ReactElement, useEffect, useRef, useState } from 'react';

import { getNoteBodyById } from '@/database/noteBodies';
import {
  encodePreviewMessage,
  type NoteListTarget,
  type PreviewPageMessage,
} from '@/domain/bridge/previewMessages';
import { PREVIEW_PAGE_HTML } from '@/generated/previewPage';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/services/ServicesContext';
import type { WebViewHandle } from '@/services/WebViewHost';
import { useHeaderScrollHandler } from '@/ui/CompactHeader';
import { useTheme } from '@/ui/ThemeContext';
import { openLink } from '@/use-cases/notes/openLink';

import { loadPageResource } from './loadPageResource';

interface PreviewPageProps {
  /** Encoded, so that equal content from a new render does not redraw the page. */
  showMessage: string;
  accessibilityLabel: string;
  /** The page scrolls to each new object. */
  target?: NoteListTarget;
  onNoteOpen?: (noteId: string) => void;
  onVisibleNoteChange?: (noteId: string) => void;
}

/** The read-only page. It fills its parent and scrolls by itself. */
export function PreviewPage({
  showMessage,
  accessibilityLabel,
  target,
  onNoteOpen,
  onVisibleNoteChange,
}: PreviewPageProps): ReactElement {
  const { WebViewHost } = useServices();
  const { palette } = useTheme();
  const handleScroll = useHeaderScrollHandler();
  const webViewRef = useRef<WebViewHandle>(null);
  const [mountCount, setMountCount] = useState(0);
  const [pageLoadCount, setPageLoadCount] = useState(0);

  useEffect(() => {
    if (pageLoadCount > 0) webViewRef.current?.postMessage(showMessage);
  }, [pageLoadCount, showMessage]);
  useEffect(() => {
    if (pageLoadCount > 0 && target)
      webViewRef.current?.postMessage(encodePreviewMessage({ type: 'reveal', target }));
  }, [pageLoadCount, target]);

  const { run: handleMessage } = useAction(async (context, json: string) => {
    const message: PreviewPageMessage = JSON.parse(json);
    switch (message.type) {
      case 'ready':
        return setPageLoadCount((count) => count + 1);
      case 'resourceRequested': {
        const resource = await loadPageResource(context, message.request);
        return webViewRef.current?.postMessage(
          encodePreviewMessage({ type: 'resource', resource }),
        );
      }
      case 'noteBodyRequested': {
        const { noteId } = message;
        const body = await getNoteBodyById(context.database, noteId);
        return webViewRef.current?.postMessage(
          encodePreviewMessage({ type: 'noteBody', noteId, body }),
        );
      }
      case 'openNotePressed':
        return onNoteOpen?.(message.noteId);
      case 'visibleNoteChanged':
        return onVisibleNoteChange?.(message.noteId);
      case 'linkPressed':
        return openLink(context, message.href);
      case 'error':
        throw new Error(`preview page failed: ${message.message}`);
    }
  });

  return (
    <WebViewHost
      key={mountCount}
      ref={webViewRef}
      html={PREVIEW_PAGE_HTML}
      accessibilityLabel={accessibilityLabel}
      backgroundColor={palette.surface}
      onMessage={handleMessage}
      onScroll={handleScroll}
      onProcessTerminated={() => setMountCount((count) => count + 1)}
    />
  );
}
