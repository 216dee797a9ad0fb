import type { PickedFile } from '@/services/FilePicker';
import type { ImagePicker, ImagePickerResult, ImageSource } from '@/services/ImagePicker';

import type { ExternalFile, FakeFileStorage } from './FakeFileStorage';
import { FakePermission } from './FakePermission';

/** The inherited permission is the camera's. */
export class FakeImagePicker extends FakePermission implements ImagePicker {
  /** Called when no file is queued. An empty list is a cancellation. */
  chooseFiles: (source: ImageSource) => Promise<ExternalFile[]> = async () => [];
  /** What was picked after the system ended the app. */
  undeliveredFiles: ExternalFile[] = [];
  private readonly queuedSelections: ExternalFile[][] = [];

  constructor(private readonly fileStorage: FakeFileStorage) {
    super();
  }

  async pickImages(source: ImageSource): Promise<ImagePickerResult> {
    if (source === 'camera' && (await this.requestPermission()) !== 'granted') {
      return { status: 'denied' };
    }
    const files = this.queuedSelections.shift() ?? (await this.chooseFiles(source));
    if (files.length === 0) return { status: 'canceled' };
    return { status: 'picked', files: files.map((file) => this.fileStorage.addPickedFile(file)) };
  }

  async takeUndeliveredImages(): Promise<PickedFile[]> {
    return this.undeliveredFiles.splice(0).map((file) => this.fileStorage.addPickedFile(file));
  }

  /** Makes `files` the result of the next `pickImages`. */
  queueFiles(files: ExternalFile[]): void {
    this.queuedSelections.push(files);
  }
}
