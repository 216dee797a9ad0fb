import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  encodePreviewMessage,
  type PreviewPageMessage,
  type RenderedEmbeds,
} from '@/domain/bridge/previewMessages';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { PREVIEW_PAGE_HTML } from '@/generated/previewPage';
import { useServices } from '@/services/ServicesContext';
import type { WebViewHandle } from '@/services/WebViewHost';

const RENDER_TIMEOUT_MS = 60_000;

export interface EmbedJob {
  nodes: DocumentNode[];
  libraryScripts: string[];
  resolve: (embeds: RenderedEmbeds) => void;
  reject: (error: Error) => void;
}

/** A hidden page that renders the charts and maths of one PDF. */
export function EmbedRenderer({ nodes, libraryScripts, resolve, reject }: EmbedJob): ReactElement {
  const { WebViewHost } = useServices();
  const webViewRef = useRef<WebViewHandle>(null);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => reject(new Error(`embeds were not rendered within ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [reject]);

  function handleMessage(json: string): void {
    const message: PreviewPageMessage = JSON.parse(json);
    if (message.type === 'ready') {
      webViewRef.current?.postMessage(
        encodePreviewMessage({ type: 'renderEmbeds', nodes, libraryScripts }),
      );
    } else if (message.type === 'embedsRendered') {
      resolve(message.embeds);
    } else if (message.type === 'error') {
      reject(new Error(`embed page failed: ${message.message}`));
    }
  }

  return (
    <View aria-hidden style={styles.hidden}>
      <WebViewHost
        ref={webViewRef}
        html={PREVIEW_PAGE_HTML}
        accessibilityLabel="Preparing charts and maths"
        backgroundColor="transparent"
        onMessage={handleMessage}
        onProcessTerminated={() => reject(new Error('embed page process terminated'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
});
