import FileTextIcon from 'lucide-react-native/icons/file-text';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BriefExtractionError, type ExtractionProgress } from '@/domain/brief-analysis/briefFile';
import {
  createExtractorRequests,
  extractorEventSchema,
} from '@/domain/brief-analysis/extractorMessages';
import { BRIEF_EXTRACTOR_PAGE_HTML } from '@/generated/briefExtractorPage';
import { useServices } from '@/services/ServicesContext';
import type { WebViewHandle } from '@/services/WebViewHost';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { ProgressBar } from '@/ui/ProgressBar';
import type { BriefFile } from '@/use-cases/planning/pickBriefFile';

interface BriefReaderProps {
  file: BriefFile;
  onExtract: (text: string) => void;
  onError: (error: Error) => void;
  onCancel: () => void;
}

/** The longest that one page may take. */
const PROGRESS_TIMEOUT_MS = 60_000;

/** Reads `file` in a hidden WebView while it is mounted. Unmounting stops the work. */
export function BriefReader({
  file,
  onExtract,
  onError,
  onCancel,
}: BriefReaderProps): ReactElement {
  const { WebViewHost } = useServices();
  const webViewRef = useRef<WebViewHandle>(null);
  const [progress, setProgress] = useState<ExtractionProgress | null>(null);

  const handleTimeout = useEffectEvent(() => onError(new BriefExtractionError('timedOut')));
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), PROGRESS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [progress]);

  function sendFile(): void {
    for (const request of createExtractorRequests(file.base64)) {
      webViewRef.current?.postMessage(JSON.stringify(request));
    }
  }

  function handleMessage(message: string): void {
    const event = extractorEventSchema.parse(JSON.parse(message));
    if (event.type === 'ready') sendFile();
    else if (event.type === 'progress') setProgress(event);
    else if (event.type === 'extracted') onExtract(event.text);
    else onError(new BriefExtractionError(event.failure));
  }

  return (
    <Card isPadded={false}>
      <ListRow
        icon={FileTextIcon}
        title={file.fileName}
        subtitle={
          progress ? `Reading page ${progress.pageNumber} of ${progress.pageCount}` : 'Reading…'
        }
        accessory={<Button variant="plain" label="Cancel" onPress={onCancel} />}
      />
      <ProgressBar
        accessibilityLabel="Reading the brief"
        fraction={progress ? progress.pageNumber / progress.pageCount : 0}
        style={styles.progress}
      />
      <View aria-hidden style={styles.hiddenPage}>
        <WebViewHost
          ref={webViewRef}
          html={BRIEF_EXTRACTOR_PAGE_HTML}
          accessibilityLabel="Brief reader"
          backgroundColor="transparent"
          onMessage={handleMessage}
          onProcessTerminated={() => onError(new BriefExtractionError('terminated'))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
  // One point in size, because a WebView with no area may be suspended.
  hiddenPage: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
