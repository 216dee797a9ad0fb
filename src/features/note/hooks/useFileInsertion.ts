import { Mutex } from 'async-mutex';
import { useState } from 'react';

import type { ImagePastedMessage } from '@/domain/bridge/pageMessage';
import { useAction } from '@/hooks/useAction';
import { usePickerStatusHandler } from '@/hooks/usePickerStatusHandler';
import type { ImageSource } from '@/services/ImagePicker';
import {
  type InsertionTarget,
  insertMarkdownFile,
  insertPastedImage,
  insertPdf,
  insertImages,
} from '@/use-cases/notes/insertFiles';

import { usePane } from './PaneContext';

interface FileInsertion {
  insertImages: (source: ImageSource) => void;
  insertPastedImage: (image: ImagePastedMessage) => void;
  insertPdf: () => void;
  insertMarkdownFile: () => void;
}

export function useFileInsertion(): FileInsertion {
  const { noteKey, getEditor } = usePane();
  const getTarget = (): InsertionTarget => ({ noteKey, editor: getEditor() });

  const imageAction = useAction(insertImages, { onSuccess: usePickerStatusHandler() });
  // One paste can have many images, and each decoded image takes tens of megabytes.
  const [pasteMutex] = useState(() => new Mutex());
  const pasteAction = useAction((context, target: InsertionTarget, image: ImagePastedMessage) =>
    pasteMutex.runExclusive(() => insertPastedImage(context, target, image)),
  );
  const pdfAction = useAction(insertPdf);
  const markdownAction = useAction(insertMarkdownFile);

  return {
    insertImages: (source) => imageAction.run(getTarget(), source),
    insertPastedImage: (image) => pasteAction.run(getTarget(), image),
    insertPdf: () => pdfAction.run(getTarget()),
    insertMarkdownFile: () => markdownAction.run(getTarget()),
  };
}
