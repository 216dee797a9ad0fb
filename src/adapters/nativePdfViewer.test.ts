import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { documentViewerModule } from '@test/support/nativeModules';

import { nativeFileStorage } from './nativeFileStorage';
import { nativePdfViewer } from './nativePdfViewer';

const PATH = 'tmp/Week 4.pdf';

const createNativeError = (code) => Object.assign(new Error(code), { code });

it('passes a URI that the platform’s viewer can read', async () => {
  jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue('content://slides');
  const expectedUri = Platform.select({
    android: 'content://slides',
    ios: nativeFileStorage.getUri(PATH),
  });

  await nativePdfViewer.showPdf(PATH);

  expect(documentViewerModule.viewDocument.mock.lastCall[0]).toBe(expectedUri);
});

it('returns false when no installed app opens a PDF', async () => {
  documentViewerModule.viewDocument.mockRejectedValueOnce(
    createNativeError('UNABLE_TO_OPEN_FILE_TYPE'),
  );

  expect(await nativePdfViewer.showPdf(PATH)).toBe(false);
});

it('rejects on any other failure', async () => {
  documentViewerModule.viewDocument.mockRejectedValueOnce(createNativeError('NULL_PRESENTER'));

  await expect(nativePdfViewer.showPdf(PATH)).rejects.toThrow('NULL_PRESENTER');
});
