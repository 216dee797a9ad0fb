import FileTextIcon from 'lucide-react-native/icons/file-text';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DocumentReaderHost } from '@/components/document-reader/DocumentReaderHost';
import { BriefExtractionError, type ExtractionProgress } from '@/domain/brief-analysis/briefFile';
import { useServices } from '@/services/ServicesContext';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { ProgressBar } from '@/ui/ProgressBar';
import { DocumentReader } from '@/use-cases/document-reader/DocumentReader';
import type { BriefFile } from '@/use-cases/planning/pickBriefFile';

interface BriefReaderProps {
  file: BriefFile;
  onExtract: (text: string) => void;
  onError: (error: Error) => void;
  onCancel: () => void;
}

/** Reads `file` in a hidden WebView of its own, then deletes it. Unmounting stops the work. */
export function BriefReader({
  file,
  onExtract,
  onError,
  onCancel,
}: BriefReaderProps): ReactElement {
  const { fileStorage } = useServices();
  const [reader] = useState(
    () => new DocumentReader(fileStorage, (failure) => new BriefExtractionError(failure)),
  );
  const [progress, setProgress] = useState<ExtractionProgress | null>(null);
  const handleExtract = useEffectEvent(onExtract);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    reader
      .runRequest({ type: 'extractBrief', file }, 'extracted', { onProgress: setProgress })
      .finally(() => fileStorage.deleteFile(file.path))
      .then(
        ({ text }) => isMounted && handleExtract(text),
        (error: Error) => isMounted && handleError(error),
      );
    return () => {
      isMounted = false;
    };
  }, [reader, file, fileStorage]);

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
      <DocumentReaderHost reader={reader} accessibilityLabel="Brief reader" />
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});
