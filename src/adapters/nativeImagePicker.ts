import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PickedFile } from '@/services/FilePicker';
import type { ImagePicker } from '@/services/ImagePicker';

import { storePickedFile } from './nativeFileStorage';

const MAX_SELECTION_COUNT = 20;

function storeAssets(assets: readonly ImagePickerAsset[]): Promise<PickedFile[]> {
  return Promise.all(
    assets.map(({ uri, fileName, mimeType }) =>
      storePickedFile(uri, fileName ?? 'Photo.jpg', mimeType),
    ),
  );
}

export const nativeImagePicker: ImagePicker = {
  async pickImages(source) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }

    // The system's image picker runs outside the app and needs no permission.
    const result = await (source === 'camera'
      ? launchCameraAsync({ mediaTypes: ['images'] })
      : launchImageLibraryAsync({
          mediaTypes: ['images'],
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit: MAX_SELECTION_COUNT,
        }));
    if (result.canceled) return { status: 'canceled' };
    return { status: 'picked', files: await storeAssets(result.assets) };
  },

  async takeUndeliveredImages() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? storeAssets(result.assets ?? []) : [];
  },
};
