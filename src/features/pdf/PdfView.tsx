import type { ReactElement } from 'react';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { PaneTopBar } from '@/ui/PaneTopBar';
import { Screen } from '@/ui/Screen';
import { assetWithFileQuery } from '@/use-cases/assets/loadImageSource';
import type { NoteSession } from '@/use-cases/note-sessions/NoteSession';

import { OpenedPdfView, type OpenedPdfViewProps } from './components/OpenedPdfView';
import { PdfFailure } from './components/PdfFailure';
import { PdfSkeleton } from './components/PdfSkeleton';
import { useOpenedPdf } from './hooks/useOpenedPdf';

interface PdfViewProps extends Omit<OpenedPdfViewProps, 'pdf'> {
  session: NoteSession;
}

/** Shows an attachment of the session's note. It fills its parent. */
export function PdfView({ session, ...viewProps }: PdfViewProps): ReactElement {
  const { options, onClose } = viewProps;
  const asset = useDatabaseQuery(assetWithFileQuery, options.assetId);
  const { data: pdf, error, refetch } = useOpenedPdf(session, options.assetId);

  return (
    <Screen>
      {pdf ? (
        <OpenedPdfView pdf={pdf} {...viewProps} />
      ) : (
        <>
          <PaneTopBar
            closeLabel="Close PDF"
            title={asset?.fileName ?? 'PDF'}
            subtitle={error ? undefined : 'Opening…'}
            onClose={onClose}
          />
          {error ? (
            <PdfFailure asset={asset} error={error} onRetry={() => void refetch()} />
          ) : (
            <PdfSkeleton />
          )}
        </>
      )}
    </Screen>
  );
}
