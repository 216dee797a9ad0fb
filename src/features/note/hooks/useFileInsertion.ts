import { Mutex } from 'async-mutex';
import { useState } from 'react';

import type { ImagePastedMessage } from '@/domain/bridge/pageMessage';
import { useAction } from '@/hooks/useAction';
import { usePickerStatusHandler } from '@/hooks/usePickerStatusHandler';
import type { ImageSource } from '@/services/ImagePicker';
import {
  type InsertionTarget,
  insertMarkdownFile,
  insertPastedPicture,
  insertPdf,
  insertPictures,
} from '@/use-cases/notes/insertFiles';

import { usePane } from './PaneContext';

interface FileInsertion {
  insertPictures: (source: ImageSource) => void;
  insertPastedPicture: (picture: ImagePastedMessage) => void;
  insertPdf: () => void;
  insertMarkdownFile: () => void;
}

export function useFileInsertion(): FileInsertion {
  const { noteKey, getEditor } = usePane();
  const getTarget = (): InsertionTarget => ({ noteKey, editor: getEditor() });

  const pictureAction = useAction(insertPictures, { onSuccess: usePickerStatusHandler() });
  // One paste can have many pictures, and each decoded photo takes tens of megabytes.
  const [pasteMutex] = useState(() => new Mutex());
  const pasteAction = useAction((context, target: InsertionTarget, picture: ImagePastedMessage) =>
    pasteMutex.runExclusive(() => insertPastedPicture(context, target, picture)),
  );
  const pdfAction = useAction(insertPdf);
  const markdownAction = useAction(insertMarkdownFile);

  return {
    insertPictures: (source) => pictureAction.run(getTarget(), source),
    insertPastedPicture: (picture) => pasteAction.run(getTarget(), picture),
    insertPdf: () => pdfAction.run(getTarget()),
    insertMarkdownFile: () => markdownAction.run(getTarget()),
  };
}
