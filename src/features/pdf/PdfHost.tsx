import { type ReactElement, useEffect } from 'react';

import { DocumentReaderHost } from '@/components/document-reader/DocumentReaderHost';
import { useAppContext } from '@/hooks/AppContextProvider';
import { startPdfIndexing } from '@/use-cases/pdf/startPdfIndexing';

export function PdfHost(): ReactElement {
  const context = useAppContext();
  useEffect(() => startPdfIndexing(context), [context]);
  return <DocumentReaderHost reader={context.pdfReader} accessibilityLabel="PDF reader" />;
}
