import { viewDocument } from '@react-native-documents/viewer';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { nativeFileStorage } from './nativeFileStorage';
import { nativePdfViewer } from './nativePdfViewer';

jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: (error) => 'code' in error,
  viewDocument: jest.fn(),
}));

const PATH = 'tmp/Week 4.pdf';

const createNativeError = (code) => Object.assign(new Error(code), { code });

it('passes a URI that the platform’s viewer can read', async () => {
  jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue('content://slides');
  const expectedUri = Platform.select({
    android: 'content://slides',
    ios: nativeFileStorage.getUri(PATH),
  });

  await nativePdfViewer.showPdf(PATH);

  expect(viewDocument.mock.lastCall[0].uri).toBe(expectedUri);
});

it('returns false when no installed app opens a PDF', async () => {
  viewDocument.mockRejectedValueOnce(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));

  expect(await nativePdfViewer.showPdf(PATH)).toBe(false);
});

it('rejects on any other failure', async () => {
  viewDocument.mockRejectedValueOnce(createNativeError('NULL_PRESENTER'));

  await expect(nativePdfViewer.showPdf(PATH)).rejects.toThrow('NULL_PRESENTER');
});
