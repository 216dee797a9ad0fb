import { fitWithinDimension } from '@/domain/imageSize';
import {
  type ImageProcessor,
  MAX_STORED_IMAGE_DIMENSION,
  type ProcessedImage,
} from '@/services/ImageProcessor';

import { FailureInjector } from './FailureInjector';
import { encodeBase64, type FakeFileStorage } from './FakeFileStorage';

interface EncodedImage extends Pick<ProcessedImage, 'extension' | 'width' | 'height'> {
  bytes: Uint8Array;
}

export class FakeImageProcessor implements ImageProcessor {
  readonly failures = new FailureInjector<'decode'>();
  /** The size that the default `resizeImage` assumes for every image. */
  sourceSize = { width: 4032, height: 3024 };
  /** The default keeps the bytes, since decoding needs a canvas. */
  resizeImage = async (bytes: Uint8Array, maxDimension: number): Promise<EncodedImage> => ({
    bytes,
    extension: 'jpg',
    ...fitWithinDimension(this.sourceSize, maxDimension),
  });

  constructor(private readonly fileStorage: FakeFileStorage) {}

  async normalizeImage(sourcePath: string): Promise<ProcessedImage> {
    const { bytes, ...image } = await this.loadImage(sourcePath, MAX_STORED_IMAGE_DIMENSION);
    const path = this.fileStorage.createTemporaryPath(`image.${image.extension}`);
    await this.fileStorage.writeFile(path, bytes);
    return { ...image, path, byteCount: bytes.length };
  }

  async createDataUrl(path: string, maxDimension: number): Promise<string> {
    const { bytes, extension } = await this.loadImage(path, maxDimension);
    return `data:image/${extension === 'png' ? 'png' : 'jpeg'};base64,${encodeBase64(bytes)}`;
  }

  private async loadImage(path: string, maxDimension: number): Promise<EncodedImage> {
    this.failures.throwIfInjected('decode');
    const bytes = this.fileStorage.getBytes(path);
    if (bytes.length === 0) throw new Error(`The image at path ${path} is empty`);
    return this.resizeImage(bytes, maxDimension);
  }
}
