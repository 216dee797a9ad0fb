import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PdfViewer } from '@/services/PdfViewer';

import { resolveUri } from './filePaths';

/** Quick Look on iOS, and a view intent on Android. */
export const nativePdfViewer: PdfViewer = {
  async showPdf(path) {
    const file = new File(resolveUri(path));
    // The library's own Android file provider has the same authority as react-native-webview's.
    const uri = Platform.OS === 'android' ? file.contentUri : file.uri;
    try {
      await viewDocument({ uri, mimeType: 'application/pdf', presentationStyle: 'fullScreen' });
      return true;
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        return false;
      }
      throw error;
    }
  },
};
