import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import resourcesModuleId from '@/generated/pdfResources.zip';
import { useServices } from '@/services/ServicesContext';
import type { WebViewHandle } from '@/services/WebViewHost';
import type { DocumentReader } from '@/use-cases/document-reader/DocumentReader';

interface DocumentReaderHostProps {
  reader: DocumentReader;
  accessibilityLabel: string;
}

/** The import is dynamic, so that launch does not evaluate this large string. */
async function loadReaderHtml(): Promise<string> {
  return (await import('@/generated/documentReaderPage')).DOCUMENT_READER_PAGE_HTML;
}

/** Runs the hidden page of `reader` while it has requests. */
export function DocumentReaderHost({
  reader,
  accessibilityLabel,
}: DocumentReaderHostProps): ReactElement | null {
  const { WebViewHost, fileStorage } = useServices();
  const webViewRef = useRef<WebViewHandle>(null);
  const pageKey = useStore(reader.store, (state) => state.pageKey);
  const { data: html } = useQuery({
    queryKey: ['documentReaderHtml'],
    queryFn: loadReaderHtml,
    enabled: pageKey !== null,
    throwOnError: true,
  });
  useEffect(() => () => reader.cancelAllRequests(), [reader]);
  if (pageKey === null || html === undefined) return null;

  function handleMessage(message: string): void {
    // An ended page can still send a message before React unmounts it.
    if (reader.store.getState().pageKey !== pageKey) return;
    reader.receiveMessage(message, {
      postMessage: (reply) => webViewRef.current?.postMessage(reply),
      readResources: () => fileStorage.readBundledAssetBase64(resourcesModuleId),
    });
  }

  return (
    <View aria-hidden style={styles.hiddenPage}>
      <WebViewHost
        key={pageKey}
        ref={webViewRef}
        html={html}
        accessibilityLabel={accessibilityLabel}
        backgroundColor="transparent"
        onMessage={handleMessage}
        onProcessTerminated={() => reader.handleProcessTermination()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // One point in size, because a WebView with no area may be suspended.
  hiddenPage: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
