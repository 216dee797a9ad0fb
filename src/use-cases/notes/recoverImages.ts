import { getDeviceState, setDeviceState } from '@/database/deviceState';
import { createAssetNode } from '@/domain/notes/asset';

import type { AppContext } from '../AppContext';
import { appendToNote } from './applyNoteEdit';
import { LATEST_IMAGE_DESTINATION, type ImageDestination } from '../assets/imageDestination';
import { importImages } from '../assets/pickImages';
import { appendImageToDrawing } from '../drawing/appendImageToDrawing';

export interface ImageRecovery extends ImageDestination {
  /** Zero if the process was killed while the camera was open, which drops the camera's result. */
  imageCount: number;
}

/** Adds the images of a picker that outlived the app to their note. Returns null if none was interrupted. */
export async function recoverImages(context: AppContext): Promise<ImageRecovery | null> {
  const destination = await getDeviceState(context.database, LATEST_IMAGE_DESTINATION);
  const files = await context.services.imagePicker.takeUndeliveredImages();
  if (!destination || (files.length === 0 && !destination.isCameraOpen)) return null;

  const { noteKey, side } = destination;
  await setDeviceState(context.database, LATEST_IMAGE_DESTINATION, { noteKey, side });
  await importImages(context, files, (asset) =>
    side === 'drawing'
      ? appendImageToDrawing(context, noteKey, asset)
      : appendToNote(context, noteKey, [createAssetNode(asset)]),
  );
  return { noteKey, side, imageCount: files.length };
}
