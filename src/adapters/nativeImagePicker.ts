import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { ImagePicker } from '@/services/ImagePicker';

import { storePickedFile } from './nativeFileStorage';

const MAX_SELECTION_COUNT = 20;

export const nativeImagePicker: ImagePicker = {
  async pickImages(source) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }

    // The system's photo picker runs outside the app and needs no permission.
    const result = await (source === 'camera'
      ? launchCameraAsync({ mediaTypes: ['images'] })
      : launchImageLibraryAsync({
          mediaTypes: ['images'],
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit: MAX_SELECTION_COUNT,
        }));
    if (result.canceled) return { status: 'canceled' };

    const files = await Promise.all(
      result.assets.map(({ uri, fileName, mimeType }) =>
        storePickedFile(uri, fileName ?? 'Photo.jpg', mimeType),
      ),
    );
    return { status: 'picked', files };
  },
};
