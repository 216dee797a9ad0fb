import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import FilePenLineIcon from 'lucide-react-native/icons/file-pen-line';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { formatByteCount } from '@/domain/text/fileText';
import { getUserMessage } from '@/domain/UserFacingError';
import { useAction } from '@/hooks/useAction';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ProgressBar } from '@/ui/ProgressBar';
import { Sheet } from '@/ui/Sheet';
import { sendAsset } from '@/use-cases/assets/exportAsset';
import { sendAnnotatedPdf } from '@/use-cases/pdf/writeAnnotatedPdf';

import type { OpenedPdf } from '../hooks/useOpenedPdf';

interface PdfExportSheetProps {
  pdf: OpenedPdf;
  onClose: () => void;
}

/** Closing the sheet cancels an export. */
export function PdfExportSheet({
  pdf: { asset, editor },
  onClose,
}: PdfExportSheetProps): ReactElement {
  const hasInk = useStore(editor.store, ({ elementCount }) => elementCount > 0);
  const [controller] = useState(() => new AbortController());
  const [fraction, setFraction] = useState(0);
  const [error, setError] = useState<Error | null>(null);
  const annotatedAction = useAction(sendAnnotatedPdf, { onSuccess: onClose, onError: setError });
  const originalAction = useAction(sendAsset, { onSuccess: onClose, onError: setError });
  const isExporting = annotatedAction.isPending;
  useEffect(() => () => controller.abort(), [controller]);

  function exportWithInk(): void {
    setError(null);
    setFraction(0);
    annotatedAction.run(asset, {
      signal: controller.signal,
      // Saving the file is one more step after the last page.
      onProgress: ({ pageNumber, pageCount }) => setFraction(pageNumber / (pageCount + 1)),
    });
  }

  return (
    <Sheet title="Export PDF" onClose={onClose}>
      {error && (
        <Banner
          icon={CircleAlertIcon}
          tone="danger"
          title="The file wasn’t sent"
          message={getUserMessage(error)}
        />
      )}
      <ListGroup>
        {hasInk && (
          <ListRow
            icon={FilePenLineIcon}
            title="With your writing"
            subtitle={isExporting ? 'Preparing…' : 'Includes the margins you used'}
            onPress={isExporting ? undefined : exportWithInk}
          />
        )}
        <ListRow
          icon={FileTextIcon}
          tone="slate"
          title="Original"
          subtitle={formatByteCount(asset.byteCount)}
          disabled={isExporting || originalAction.isPending}
          onPress={() => originalAction.run(asset.id)}
        />
      </ListGroup>
      {isExporting && (
        <>
          <ProgressBar accessibilityLabel="Exporting" fraction={fraction} />
          <Button variant="tinted" label="Cancel" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
