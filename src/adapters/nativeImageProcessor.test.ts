import { imageManipulatorModule } from '@test/support/nativeModules';

import { nativeFileStorage } from './nativeFileStorage';
import { nativeImageProcessor } from './nativeImageProcessor';

const JPEG_HEADER = [0xff, 0xd8, 0xff, 0xe1];
const PNG_HEADER = [0x89, 0x50, 0x4e, 0x47];

async function normalizeImage(header, sourceSize) {
  await nativeFileStorage.writeFile('tmp/source', new Uint8Array(header));
  await nativeFileStorage.writeFile('tmp/encoded', 'encoded');
  const uri = nativeFileStorage.getUri('tmp/encoded');
  const createContext = (size) => ({
    resize: createContext,
    renderAsync: async () => ({
      ...size,
      saveAsync: async () => ({ uri, ...size }),
      release: jest.fn(),
    }),
    release: jest.fn(),
  });
  imageManipulatorModule.manipulate.mockReturnValue(createContext(sourceSize));
  return nativeImageProcessor.normalizeImage('tmp/source');
}

it('reduces the long side to 2,560 pixels', async () => {
  const image = await normalizeImage(JPEG_HEADER, { width: 3024, height: 4032 });

  expect(image).toMatchObject({ width: 1920, height: 2560, extension: 'jpg' });
});

it('re-encodes a small image too, which drops its metadata', async () => {
  const { path } = await normalizeImage(JPEG_HEADER, { width: 800, height: 600 });

  expect(await nativeFileStorage.readText(path)).toBe('encoded');
});

it('keeps the PNG format', async () => {
  expect(await normalizeImage(PNG_HEADER, { width: 800, height: 600 })).toMatchObject({
    extension: 'png',
  });
});
