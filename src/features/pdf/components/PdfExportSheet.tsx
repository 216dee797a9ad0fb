import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import FilePenLineIcon from 'lucide-react-native/icons/file-pen-line';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { formatByteCount } from '@/domain/text/fileText';
import { getUserMessage } from '@/domain/UserFacingError';
import { useAction } from '@/hooks/useAction';
import { useCancellableAction } from '@/hooks/useCancellableAction';
import { Banner } from '@/ui/Banner';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { TaskProgress } from '@/ui/TaskProgress';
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
  const [error, setError] = useState<Error | null>(null);
  const annotatedAction = useCancellableAction(sendAnnotatedPdf, {
    onSuccess: onClose,
    onError: setError,
  });
  const originalAction = useAction(sendAsset, { onSuccess: onClose, onError: setError });
  const isExporting = annotatedAction.isPending;

  function exportWithInk(): void {
    setError(null);
    annotatedAction.run(asset);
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
        {isExporting && (
          <TaskProgress
            label="Preparing PDF…"
            fraction={annotatedAction.progressFraction ?? 0}
            onCancel={annotatedAction.cancel}
          />
        )}
        {hasInk && !isExporting && (
          <ListRow
            icon={FilePenLineIcon}
            iconVariant="plain"
            hasChevron={false}
            title="With your writing"
            subtitle="Includes the margins you used"
            onPress={exportWithInk}
          />
        )}
        <ListRow
          icon={FileTextIcon}
          iconVariant="plain"
          hasChevron={false}
          title="Original"
          subtitle={formatByteCount(asset.byteCount)}
          disabled={isExporting || originalAction.isPending}
          onPress={() => originalAction.run(asset.id)}
        />
      </ListGroup>
    </Sheet>
  );
}
