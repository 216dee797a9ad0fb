import type { PickedFile } from './FilePicker';

export type ImageSource = 'camera' | 'library';

export type ImagePickerResult =
  | { status: 'picked'; files: PickedFile[] }
  | { status: 'canceled' }
  /** Only the camera needs a permission. */
  | { status: 'denied' };

export interface ImagePicker {
  /** The library allows several images. Pass each file to `ImageProcessor` before storing it. */
  pickImages(source: ImageSource): Promise<ImagePickerResult>;
  /** Returns, once, what was picked after Android destroyed the app's activity. Call it at launch. */
  takeUndeliveredImages(): Promise<PickedFile[]>;
}
