import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';

import { releaseConfigurationSchema } from '@/services/AppConfiguration';
import type { Services } from '@/services/Services';

import { nativeAppLifecycle } from './nativeAppLifecycle';
import { nativeArchive } from './nativeArchive';
import { nativeCalendar } from './nativeCalendar';
import { nativeClipboard } from './nativeClipboard';
import { nativeClock } from './nativeClock';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeDeviceSettings } from './nativeDeviceSettings';
import { createNativeDiagnostics } from './nativeDiagnostics';
import { createNativeDownloads } from './nativeDownloads';
import { nativeFilePicker } from './nativeFilePicker';
import { deleteStaleTemporaryFiles, nativeFileStorage } from './nativeFileStorage';
import { nativeHaptics } from './nativeHaptics';
import { nativeImagePicker } from './nativeImagePicker';
import { nativeImageProcessor } from './nativeImageProcessor';
import { nativeLanguageModel } from './nativeLanguageModel';
import { nativeLinking } from './nativeLinking';
import { createNativeNotifications } from './nativeNotifications';
import { nativePdfViewer } from './nativePdfViewer';
import { nativePrinter } from './nativePrinter';
import { createNativePurchases } from './nativePurchases';
import { createNativeShare } from './nativeShare';
import { nativeSqlDriver } from './nativeSqlDriver';
import { NativeStylusSurface } from './NativeStylusSurface';
import { NativeWebViewHost } from './NativeWebViewHost';

/** A large deletion would delay the native calls of the launch, which share its queue. */
const CLEANUP_DELAY_MS = 5000;

/** Call once, at module scope of the entry point, so that the splash screen is still visible. */
export function createNativeServices(): Services {
  void preventAutoHideAsync();

  const { applicationId, sentryDsn, ...release } = releaseConfigurationSchema.parse(
    Constants.expoConfig?.extra?.release,
  );

  const diagnostics = createNativeDiagnostics(sentryDsn, `${applicationId}@${release.version}`);
  // The system may purge the cache at the same time, and an uncaught error would end the app.
  setTimeout(() => deleteStaleTemporaryFiles().catch(diagnostics.reportError), CLEANUP_DELAY_MS);

  return {
    appLifecycle: nativeAppLifecycle,
    archive: nativeArchive,
    calendar: nativeCalendar,
    clipboard: nativeClipboard,
    clock: nativeClock,
    configuration: {
      ...release,
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      isDiagnosticsConfigured: sentryDsn !== undefined,
    },
    deviceSettings: nativeDeviceSettings,
    diagnostics,
    downloads: createNativeDownloads(fetch),
    filePicker: nativeFilePicker,
    fileStorage: nativeFileStorage,
    haptics: nativeHaptics,
    idGenerator: { createId: randomUUID },
    imagePicker: nativeImagePicker,
    imageProcessor: nativeImageProcessor,
    languageModel: nativeLanguageModel,
    linking: nativeLinking,
    notifications: createNativeNotifications(),
    pdfViewer: nativePdfViewer,
    printer: nativePrinter,
    purchases: createNativePurchases(release.productIds, applicationId),
    share: createNativeShare(),
    sqlDriver: nativeSqlDriver,
    DateTimePicker: NativeDateTimePicker,
    StylusSurface: NativeStylusSurface,
    WebViewHost: NativeWebViewHost,
  };
}
