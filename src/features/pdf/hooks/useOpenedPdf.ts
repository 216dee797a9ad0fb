import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useAppContext } from '@/hooks/AppContextProvider';
import type { DrawingEditor } from '@/use-cases/note-sessions/DrawingEditor';
import type { DrawingSession } from '@/use-cases/note-sessions/DrawingSession';
import type { NoteSession } from '@/use-cases/note-sessions/NoteSession';
import { type LoadedPdf, loadPdf } from '@/use-cases/pdf/loadPdf';

export interface OpenedPdf extends LoadedPdf {
  inkSession: DrawingSession;
  editor: DrawingEditor;
}

/** Loads the PDF and its ink once for each mount. */
export function useOpenedPdf(session: NoteSession, assetId: string): UseQueryResult<OpenedPdf> {
  const context = useAppContext();
  return useQuery({
    queryKey: ['openedPdf', assetId, useId()],
    gcTime: 0,
    async queryFn({ signal }) {
      const pdf = await loadPdf(context, assetId, { priority: 'high', signal });
      const inkSession = session.getPdfInkSession(assetId, pdf.layout);
      await inkSession.load();
      const { editor } = inkSession.store.getState();
      if (!editor) throw new Error(`The ink of assetId ${assetId} did not load`);
      return { ...pdf, inkSession, editor };
    },
  });
}
