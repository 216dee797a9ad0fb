import { setDeviceState } from '@/database/deviceState';
import type { Asset } from '@/domain/notes/asset';
import type { PickedFile } from '@/services/FilePicker';
import type { ImagePickerResult, ImageSource } from '@/services/ImagePicker';

import type { AppContext } from '../AppContext';
import { LATEST_IMAGE_DESTINATION, type ImageDestination } from './imageDestination';
import { importImage } from './importAsset';

type ImportHandler = (asset: Asset, index: number) => Promise<void> | void;

/** Calls `onImport` for every image that can be imported, then rejects with the first failure, if any. */
export async function importImages(
  context: AppContext,
  files: readonly PickedFile[],
  onImport: ImportHandler,
): Promise<void> {
  const errors: unknown[] = [];
  // One at a time: each decoded image takes tens of megabytes.
  for (const [index, file] of files.entries()) {
    try {
      await onImport(await importImage(context, file), index);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

/** Picks and imports images. If the app ends meanwhile, `recoverImages` adds them to `destination`. */
export async function pickAndImportImages(
  context: AppContext,
  source: ImageSource,
  destination: ImageDestination,
  onImport: ImportHandler,
): Promise<ImagePickerResult['status']> {
  const { database, services } = context;
  const isCameraOpen = source === 'camera';
  await setDeviceState(database, LATEST_IMAGE_DESTINATION, { ...destination, isCameraOpen });
  try {
    const result = await services.imagePicker.pickImages(source);
    if (result.status === 'picked') await importImages(context, result.files, onImport);
    return result.status;
  } finally {
    if (isCameraOpen) await setDeviceState(database, LATEST_IMAGE_DESTINATION, destination);
  }
}
