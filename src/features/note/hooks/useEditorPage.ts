import { useCallback, useEffect, useState } from 'react';

import { loadPageResource } from '@/components/notes/loadPageResource';
import type { AppMessage } from '@/domain/bridge/appMessage';
import type { PageMessage } from '@/domain/bridge/pageMessage';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useNoteAppearance } from '@/hooks/useNoteAppearance';
import type { WebViewHandle, WebViewHostProps } from '@/services/WebViewHost';

export interface EditorPage {
  /** Changes after the page's process ends, so that the WebView is remounted. */
  mountKey: number;
  /** How often the mounted WebView has loaded the page. It accepts no note while this is 0. */
  loadCount: number;
  hostProps: Pick<WebViewHostProps, 'ref' | 'onMessage' | 'onProcessTerminated'>;
  postMessage: (message: AppMessage) => void;
  requestFocus: () => void;
}

/** Gives a WebView's handle an identity that survives a remount. */
function createPageHandle(): Pick<EditorPage, 'postMessage' | 'requestFocus'> & {
  setWebView: (handle: WebViewHandle | null) => void;
} {
  let webView: WebViewHandle | null = null;
  return {
    setWebView(handle) {
      webView = handle;
    },
    postMessage: (message) => webView?.postMessage(JSON.stringify(message)),
    requestFocus: () => webView?.requestFocus(),
  };
}

/** Connects the one editor page to the app, whichever note it shows. */
export function useEditorPage(): EditorPage {
  const context = useAppContext();
  const [{ setWebView, postMessage, requestFocus }] = useState(createPageHandle);
  const [{ mountKey, loadCount }, setStatus] = useState({ mountKey: 0, loadCount: 0 });

  const appearance = useNoteAppearance();
  useEffect(() => {
    if (loadCount > 0) postMessage({ type: 'preload', appearance, editorInstanceId: '' });
  }, [loadCount, postMessage, appearance]);

  const onMessage = useCallback(
    (json: string) => {
      const message: PageMessage = JSON.parse(json);
      if (message.type === 'ready') {
        context.noteSessions.closeEditorInstances();
        setStatus((status) => ({ ...status, loadCount: status.loadCount + 1 }));
      } else if (message.type === 'resourceRequested') {
        const { editorInstanceId } = message;
        loadPageResource(context, message.request)
          .then((resource) => postMessage({ type: 'resource', resource, editorInstanceId }))
          .catch((error: unknown) => context.services.diagnostics.reportError(error));
      } else {
        context.noteSessions.receivePageMessage(message);
      }
    },
    [context, postMessage],
  );

  function onProcessTerminated(): void {
    context.noteSessions.closeEditorInstances();
    setStatus({ mountKey: mountKey + 1, loadCount: 0 });
  }

  const hostProps = { ref: setWebView, onMessage, onProcessTerminated };
  return { mountKey, loadCount, hostProps, postMessage, requestFocus };
}
