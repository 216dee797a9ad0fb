import { Platform } from 'react-native';

import { imagePickerModule } from '@test/support/nativeModules';

import { nativeFileStorage } from './nativeFileStorage';
import { nativeImagePicker } from './nativeImagePicker';

it.each([
  ['camera', 'denied'],
  ['library', 'canceled'],
])('reports the %s as %s without the camera permission', async (source, status) => {
  imagePickerModule.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  imagePickerModule.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeImagePicker.pickImages(source)).toEqual({ status });
});

describe('takeUndeliveredImages', () => {
  async function takeContents(pendingResult) {
    imagePickerModule.getPendingResultAsync?.mockResolvedValue(pendingResult);
    const files = await nativeImagePicker.takeUndeliveredImages();
    return Promise.all(files.map(({ path }) => nativeFileStorage.readText(path)));
  }

  it('returns the image of a destroyed Android activity', async () => {
    await nativeFileStorage.writeFile('tmp/capture.jpeg', 'photo');
    const uri = nativeFileStorage.getUri('tmp/capture.jpeg');

    const contents = await takeContents({ canceled: false, assets: [{ uri }] });

    expect(contents).toEqual(Platform.select({ ios: [], android: ['photo'] }));
  });

  it.each([null, { canceled: true, assets: null }, { code: 'ERR_FAILED', message: 'Failed' }])(
    'returns nothing for the pending result %j',
    async (pendingResult) => {
      expect(await takeContents(pendingResult)).toEqual([]);
    },
  );
});
