import { Directory, File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PickedFile } from '@/services/FilePicker';
import type { ImagePicker } from '@/services/ImagePicker';

import { deleteIfPresent, storePickedFile } from './nativeFileStorage';

const MAX_SELECTION_COUNT = 20;

/** The cache directory in which expo-image-picker has Android's camera app write its photo. */
const CAMERA_DIRECTORY_NAME = 'ImagePicker';

type PickedAsset = Pick<ImagePickerAsset, 'uri' | 'fileName' | 'mimeType'>;

function storeAssets(assets: readonly PickedAsset[]): Promise<PickedFile[]> {
  return Promise.all(
    assets.map(({ uri, fileName, mimeType }) =>
      storePickedFile(uri, fileName ?? 'Photo.jpg', mimeType),
    ),
  );
}

/** The file is created before the camera opens, and stays empty if the student cancels. */
function listCameraFiles(directory: Directory): PickedAsset[] {
  if (!directory.exists) return [];
  return directory.list().filter((entry) => entry instanceof File && entry.size > 0);
}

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
    return { status: 'picked', files: await storeAssets(result.assets) };
  },

  async takeUndeliveredImages() {
    // On iOS the pickers end with the app.
    if (Platform.OS !== 'android') return [];

    // The library saves its state in onDestroy, so it has a result only if the activity was
    // destroyed. A killed process gets no such call, but the camera still writes its file.
    const result = await getPendingResultAsync();
    const pendingAssets = result && 'assets' in result ? result.assets : null;
    const cameraDirectory = new Directory(Paths.cache, CAMERA_DIRECTORY_NAME);
    const files = await storeAssets(pendingAssets ?? listCameraFiles(cameraDirectory));
    deleteIfPresent(cameraDirectory);
    return files;
  },
};
