import { File, Paths } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { nativeFileStorage } from './nativeFileStorage';
import { nativeImagePicker } from './nativeImagePicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(async () => null),
  launchImageLibraryAsync: async () => ({ canceled: true, assets: null }),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

it.each([
  ['camera', 'denied'],
  ['library', 'canceled'],
])('reports the %s as %s without the camera permission', async (source, status) => {
  expect(await nativeImagePicker.pickImages(source)).toEqual({ status });
});

describe('takeUndeliveredImages on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  function writePickerFile(fileName, content) {
    const file = new File(Paths.cache, 'ImagePicker', fileName);
    file.parentDirectory.create({ idempotent: true });
    file.write(content);
    return file.uri;
  }

  async function takeContents() {
    const files = await nativeImagePicker.takeUndeliveredImages();
    return Promise.all(files.map(({ path }) => nativeFileStorage.readText(path)));
  }

  it('returns a photo once after the activity was destroyed', async () => {
    writePickerFile('capture.jpeg', 'photo');
    getPendingResultAsync.mockResolvedValueOnce({
      canceled: false,
      assets: [{ uri: writePickerFile('copy.jpeg', 'photo') }],
    });

    expect([await takeContents(), await takeContents()]).toEqual([['photo'], []]);
  });
});
