import { useQueries } from '@tanstack/react-query';

import { noteAttachmentsQuery } from '@/database/pdfDocuments';
import type { AttachmentPreview } from '@/domain/bridge/appMessage';
import type { NoteKey } from '@/domain/notes/noteEdit';
import { formatCount, joinDetails } from '@/domain/text/formatText';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { loadPdfPreview } from '@/use-cases/pdf/loadPdf';

/** Returns a preview of each of the note's PDFs that has been read. An unreadable one has none. */
export function useAttachmentPreviews(noteKey: NoteKey): AttachmentPreview[] {
  const context = useAppContext();
  const attachments = useDatabaseQuery(noteAttachmentsQuery, noteKey) ?? [];
  return useQueries({
    queries: attachments.map(({ assetId }) => ({
      queryKey: ['pdfPreview', assetId],
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        loadPdfPreview(context, assetId, { signal }),
    })),
    combine: (results) =>
      attachments.flatMap(({ assetId, inkPageCount }, index) => {
        const preview = results[index]?.data;
        if (!preview) return [];
        const detail = joinDetails([
          formatCount(preview.pageCount, 'page'),
          inkPageCount > 0 && `written on ${inkPageCount}`,
        ]);
        return { assetId, detail, thumbnailUri: preview.thumbnailUri };
      }),
  });
}
