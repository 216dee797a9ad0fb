export const MAX_STORED_IMAGE_DIMENSION = 2560;

export interface ProcessedImage {
  /** A temporary file in `FileStorage`. */
  path: string;
  extension: 'jpg' | 'png';
  width: number;
  height: number;
  byteCount: number;
}

/** Each method rejects if the file at `path` cannot be decoded as an image. */
export interface ImageProcessor {
  /**
   * Re-encodes the image upright, without location or other metadata, and with neither side
   * above `MAX_STORED_IMAGE_DIMENSION` pixels.
   */
  normalizeImage(path: string): Promise<ProcessedImage>;
  /** Returns a base64 `data:` URL with neither side above `maxDimension` pixels. */
  createDataUrl(path: string, maxDimension: number): Promise<string>;
}
