import { PAGE_WIDTH } from '@/domain/drawing/geometry';
import { createImageContent, offsetAppendedElements } from '@/domain/drawing/transforms';
import type { Asset } from '@/domain/notes/asset';
import type { NoteKey } from '@/domain/notes/noteEdit';

import type { AppContext } from '../AppContext';
import { loadDrawingElements, saveDrawingElements } from '../note-storage/drawingStorage';

const TOP_OF_PAGE = { x: 0, y: 0, width: PAGE_WIDTH, height: PAGE_WIDTH };

/** Adds the image below everything else in the drawing, whether or not the note is open. */
export function appendImageToDrawing(
  context: AppContext,
  noteKey: NoteKey,
  asset: Asset,
): Promise<void> {
  const id = context.services.idGenerator.createId();
  const image = { ...createImageContent(asset, TOP_OF_PAGE), id, sortIndex: 0 };
  return context.noteSessions.runWithNotesUnloaded([noteKey], async () => {
    const elements = await loadDrawingElements(context, noteKey);
    await saveDrawingElements(context, noteKey, offsetAppendedElements([image], elements));
  });
}
