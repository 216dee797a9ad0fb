import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageRef,
  type ImageResult,
  SaveFormat,
} from 'expo-image-manipulator';

import { fitWithinDimension } from '@/domain/imageSize';
import { type ImageProcessor, MAX_STORED_IMAGE_DIMENSION } from '@/services/ImageProcessor';

import { resolveUri } from './filePaths';
import { moveToPath, nativeFileStorage } from './nativeFileStorage';

const JPEG_QUALITY = 0.85;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

/** A PNG stays a PNG, because JPEG would turn its transparent pixels black. */
async function selectFormat(path: string): Promise<SaveFormat> {
  const range = { offset: 0, byteCount: PNG_SIGNATURE.length };
  const header = await nativeFileStorage.readBytes(path, range);
  const isPng = PNG_SIGNATURE.every((byte, index) => header[index] === byte);
  return isPng ? SaveFormat.PNG : SaveFormat.JPEG;
}

/** Encodes from decoded pixels, which applies the orientation and drops all metadata. */
async function encodeImage(
  path: string,
  maxDimension: number,
  format: SaveFormat,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(resolveUri(path));
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    if (Math.max(image.width, image.height) > maxDimension) {
      const resizedImage = await context
        .resize(fitWithinDimension(image, maxDimension))
        .renderAsync();
      image.release();
      image = resizedImage;
    }
    return await image.saveAsync({ format, compress: JPEG_QUALITY });
  } finally {
    // A decoded image holds tens of megabytes until it is released.
    image?.release();
    context.release();
  }
}

export const nativeImageProcessor: ImageProcessor = {
  async normalizeImage(sourcePath) {
    const format = await selectFormat(sourcePath);
    const { uri, width, height } = await encodeImage(
      sourcePath,
      MAX_STORED_IMAGE_DIMENSION,
      format,
    );
    const byteCount = new File(uri).size;
    const extension = format === SaveFormat.PNG ? 'png' : 'jpg';
    const path = nativeFileStorage.createTemporaryPath(`image.${extension}`);
    await moveToPath(uri, path);
    return { path, extension, width, height, byteCount };
  },
  async createDataUrl(path, maxDimension) {
    const format = await selectFormat(path);
    const file = new File((await encodeImage(path, maxDimension, format)).uri);
    const base64 = await file.base64();
    file.delete();
    return `data:image/${format};base64,${base64}`;
  },
};
