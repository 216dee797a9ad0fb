import type { Asset } from '@/domain/notes/asset';
import type { ImagePickerResult, ImageSource } from '@/services/ImagePicker';

import type { AppContext } from '../AppContext';
import { importImage } from './importAsset';

/** Calls `onImport` for every picture that can be imported, then rejects with the first failure, if any. */
export async function pickPictures(
  context: AppContext,
  source: ImageSource,
  onImport: (asset: Asset, index: number) => Promise<void> | void,
): Promise<ImagePickerResult['status']> {
  const result = await context.services.imagePicker.pickImages(source);
  if (result.status !== 'picked') return result.status;

  const errors: unknown[] = [];
  // One at a time: each decoded photo takes tens of megabytes.
  for (const [index, file] of result.files.entries()) {
    try {
      await onImport(await importImage(context, file), index);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
  return result.status;
}
