import { getDeviceState } from '@/database/deviceState';
import { createAssetNode } from '@/domain/notes/asset';

import type { AppContext } from '../AppContext';
import { appendToNote } from './applyNoteEdit';
import { LATEST_IMAGE_DESTINATION, type ImageDestination } from '../assets/imageDestination';
import { importImages } from '../assets/pickImages';
import { appendImageToDrawing } from '../drawing/appendImageToDrawing';

export interface ImageRecovery extends ImageDestination {
  imageCount: number;
}

/** Adds the images of a picker that outlived the app to their note. Returns null if there are none. */
export async function recoverImages(context: AppContext): Promise<ImageRecovery | null> {
  const destination = await getDeviceState(context.database, LATEST_IMAGE_DESTINATION);
  const files = await context.services.imagePicker.takeUndeliveredImages();
  if (!destination || files.length === 0) return null;

  const { noteKey, side } = destination;
  await importImages(context, files, (asset) =>
    side === 'drawing'
      ? appendImageToDrawing(context, noteKey, asset)
      : appendToNote(context, noteKey, [createAssetNode(asset)]),
  );
  return { ...destination, imageCount: files.length };
}
