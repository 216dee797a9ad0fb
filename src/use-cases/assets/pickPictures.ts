import { setDeviceState } from '@/database/deviceState';
import type { Asset } from '@/domain/notes/asset';
import type { PickedFile } from '@/services/FilePicker';
import type { ImagePickerResult, ImageSource } from '@/services/ImagePicker';

import type { AppContext } from '../AppContext';
import { importImage } from './importAsset';
import { LATEST_PICTURE_DESTINATION, type PictureDestination } from './pictureDestination';

type ImportHandler = (asset: Asset, index: number) => Promise<void> | void;

/** Calls `onImport` for every picture that can be imported, then rejects with the first failure, if any. */
export async function importPictures(
  context: AppContext,
  files: readonly PickedFile[],
  onImport: ImportHandler,
): Promise<void> {
  const errors: unknown[] = [];
  // One at a time: each decoded photo takes tens of megabytes.
  for (const [index, file] of files.entries()) {
    try {
      await onImport(await importImage(context, file), index);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

/** Picks and imports pictures. If the app ends meanwhile, `recoverPictures` adds them to `destination`. */
export async function pickPictures(
  context: AppContext,
  source: ImageSource,
  destination: PictureDestination,
  onImport: ImportHandler,
): Promise<ImagePickerResult['status']> {
  await setDeviceState(context.database, LATEST_PICTURE_DESTINATION, destination);
  const result = await context.services.imagePicker.pickImages(source);
  if (result.status === 'picked') await importPictures(context, result.files, onImport);
  return result.status;
}
