import { useState } from 'react';

import { loadFontFiles } from '@/components/notes/loadFontFiles';
import { loadLibraryScript } from '@/components/notes/loadLibraryScript';
import type { RenderedEmbeds } from '@/domain/bridge/previewMessages';
import { createDocument } from '@/domain/document/documentContent';
import { getRequiredLibraries } from '@/domain/document/libraries';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { getUserMessage } from '@/domain/UserFacingError';
import { NOTE_CSS } from '@/generated/previewPage';
import { useCancellableAction } from '@/hooks/useCancellableAction';
import type { AppContext } from '@/use-cases/AppContext';
import { TaskAbortedError, type TaskOptions, throwIfAborted } from '@/use-cases/runInTimeSlices';
import type { ExportedFile } from '@/use-cases/sharing/exportedFile';
import { exportMarkdown } from '@/use-cases/sharing/exportMarkdown';
import { exportPdf, type PdfResources } from '@/use-cases/sharing/exportPdf';
import type { NoteExport } from '@/use-cases/sharing/loadNoteExport';

import type { EmbedJob } from './EmbedRenderer';

type ExportFormat = 'pdf' | 'markdown';

export interface FileExport {
  sendFile: (format: ExportFormat) => void;
  cancelExport: () => void;
  pendingFormat: ExportFormat | null;
  progressFraction: number;
  errorMessage: string | null;
  /** While this is set, the caller mounts an `EmbedRenderer` for it. */
  embedJob: EmbedJob | null;
}

/** Writes `noteExport` to a file and opens the system share sheet, unless it is cancelled first. */
export function useFileExport(noteExport: NoteExport, onSent: () => void): FileExport {
  const [pendingFormat, setPendingFormat] = useState<ExportFormat | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [embedJob, setEmbedJob] = useState<EmbedJob | null>(null);

  async function renderEmbeds(nodes: DocumentNode[]): Promise<RenderedEmbeds> {
    const libraryNames = getRequiredLibraries(createDocument(nodes));
    const libraryScripts = await Promise.all(libraryNames.map(loadLibraryScript));
    return new Promise<RenderedEmbeds>((resolve, reject) =>
      setEmbedJob({ nodes, libraryScripts, resolve, reject }),
    ).finally(() => setEmbedJob(null));
  }

  function writeFile(
    context: AppContext,
    format: ExportFormat,
    task: TaskOptions,
  ): Promise<ExportedFile> {
    if (format === 'markdown') return exportMarkdown(context, noteExport, task);
    const resources: PdfResources = {
      noteCss: NOTE_CSS,
      loadFontFiles: (fontId) => loadFontFiles(context.services.fileStorage, fontId),
      renderEmbeds,
    };
    return exportPdf(context, noteExport, resources, task);
  }

  const action = useCancellableAction(
    async (context, task, format: ExportFormat) => {
      setErrorMessage(null);
      setPendingFormat(format);
      // A cancelled export has neither a result nor an error.
      const file = await writeFile(context, format, task).finally(() => throwIfAborted(task));
      setPendingFormat(null);
      await context.services.share.sendFile(file.path, file.mimeType);
      onSent();
    },
    {
      onError: (error) => {
        setPendingFormat(null);
        setErrorMessage(getUserMessage(error));
      },
    },
  );

  function cancelExport(): void {
    action.cancel();
    embedJob?.reject(new TaskAbortedError());
    setPendingFormat(null);
  }

  const progressFraction = action.progressFraction ?? 0;
  return {
    sendFile: action.run,
    cancelExport,
    pendingFormat,
    progressFraction,
    errorMessage,
    embedJob,
  };
}
