import { getDeviceState } from '@/database/deviceState';
import { createAssetNode } from '@/domain/notes/asset';

import type { AppContext } from '../AppContext';
import { importPictures } from './pickPictures';
import { LATEST_PICTURE_DESTINATION, type PictureDestination } from './pictureDestination';
import { appendPictureToDrawing } from '../drawing/appendPictureToDrawing';
import { appendToNote } from '../notes/applyNoteEdit';

export interface PictureRecovery extends PictureDestination {
  pictureCount: number;
}

/** Adds the pictures of a picker that outlived the app to their note. Returns null if there are none. */
export async function recoverPictures(context: AppContext): Promise<PictureRecovery | null> {
  const destination = await getDeviceState(context.database, LATEST_PICTURE_DESTINATION);
  const files = await context.services.imagePicker.takeUndeliveredImages();
  if (!destination || files.length === 0) return null;

  const { noteKey, side } = destination;
  await importPictures(context, files, (asset) =>
    side === 'drawing'
      ? appendPictureToDrawing(context, noteKey, asset)
      : appendToNote(context, noteKey, [createAssetNode(asset)]),
  );
  return { ...destination, pictureCount: files.length };
}
