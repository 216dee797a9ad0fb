import { useEffect, useRef, useState } from 'react';

import { loadFontFiles } from '@/components/notes/loadFontFiles';
import { loadLibraryScript } from '@/components/notes/loadLibraryScript';
import type { RenderedEmbeds } from '@/domain/bridge/previewMessages';
import { createDocument } from '@/domain/document/documentContent';
import { getRequiredLibraries } from '@/domain/document/libraries';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { getUserMessage } from '@/domain/UserFacingError';
import { NOTE_CSS } from '@/generated/previewPage';
import { useAction } from '@/hooks/useAction';
import type { AppContext } from '@/use-cases/AppContext';
import { type ExportedFile, exportMarkdown } from '@/use-cases/sharing/exportMarkdown';
import { exportPdf } from '@/use-cases/sharing/exportPdf';
import type { NoteExport } from '@/use-cases/sharing/loadNoteExport';

import type { EmbedJob } from './EmbedRenderer';

type ExportFormat = 'pdf' | 'markdown';

export interface FileExport {
  sendFile: (format: ExportFormat) => void;
  pendingFormat: ExportFormat | null;
  errorMessage: string | null;
  /** While this is set, the caller mounts an `EmbedRenderer` for it. */
  embedJob: EmbedJob | null;
}

/** Writes `noteExport` to a file and opens the system share sheet, unless the caller has unmounted. */
export function useFileExport(noteExport: NoteExport, onSent: () => void): FileExport {
  const [pendingFormat, setPendingFormat] = useState<ExportFormat | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [embedJob, setEmbedJob] = useState<EmbedJob | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function renderEmbeds(nodes: DocumentNode[]): Promise<RenderedEmbeds> {
    const libraryNames = getRequiredLibraries(createDocument(nodes));
    const libraryScripts = await Promise.all(libraryNames.map(loadLibraryScript));
    return new Promise<RenderedEmbeds>((resolve, reject) =>
      setEmbedJob({ nodes, libraryScripts, resolve, reject }),
    ).finally(() => setEmbedJob(null));
  }

  function writeFile(context: AppContext, format: ExportFormat): Promise<ExportedFile> {
    if (format === 'markdown') return exportMarkdown(context, noteExport);
    return exportPdf(context, noteExport, {
      noteCss: NOTE_CSS,
      loadFontFiles: (fontId) => loadFontFiles(context.services.fileStorage, fontId),
      renderEmbeds,
    });
  }

  const { run: sendFile } = useAction(
    async (context, format: ExportFormat) => {
      setErrorMessage(null);
      setPendingFormat(format);
      const file = await writeFile(context, format).finally(() => setPendingFormat(null));
      if (!isMountedRef.current) return;
      await context.services.share.sendFile(file.path, file.mimeType);
      onSent();
    },
    { onError: (error) => setErrorMessage(getUserMessage(error)) },
  );

  return { sendFile, pendingFormat, errorMessage, embedJob };
}
