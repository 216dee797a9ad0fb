// Mocks of the libraries' Swift and Kotlin modules, below their real JavaScript. A library looks its
// module up when it is loaded, so import this file before the adapter.
import { randomUUID } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';
import { NativeModules, Platform } from 'react-native';

// The preset mocks Expo Go, in which some libraries replace their module with a stub.
const expoModules = new Map([['ExpoGo', null]]);
const expoModulesCore = jest.requireMock('expo-modules-core');
for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requirePresetModule = expoModulesCore[functionName];
  expoModulesCore[functionName] = (name) =>
    expoModules.has(name) ? expoModules.get(name) : requirePresetModule(name);
}

/** Returns the module. Its `emit` method sends a native event. */
function mockExpoModule(name, members) {
  const nativeModule = new expoModulesCore.NativeModule();
  expoModules.set(name, nativeModule);
  return Object.assign(nativeModule, { __expo_module_name__: name }, members);
}

function mockTurboModule(name, members) {
  NativeModules[name] = members;
  return members;
}

mockExpoModule('ExpoCrypto', { randomUUID });

export const calendarModule = mockExpoModule('CalendarNext', {
  ExpoCalendar: class {},
  ExpoCalendarAttendee: class {},
  ExpoCalendarEvent: class {},
  ExpoCalendarReminder: class {},
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
  requestCalendarPermissions: jest.fn(),
});

export const documentPickerModule = mockExpoModule('ExpoDocumentPicker', {
  getDocumentAsync: jest.fn(),
});

// These functions use the in-memory files of the module that expo-file-system ships for Jest.
jest.unmock('expo-file-system/legacy');
export const legacyFileSystemModule = mockExpoModule('ExponentFileSystem', {
  copyAsync: jest.fn(),
  async deleteAsync(uri) {
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
  async getInfoAsync(uri) {
    const { exists, isDirectory } = Paths.info(uri);
    return {
      exists,
      isDirectory: isDirectory ?? false,
      size: isDirectory ? 0 : new File(uri).size,
    };
  },
  readDirectoryAsync: async (uri) => new Directory(uri).list().map(({ name }) => name),
});

export const hapticsModule = mockExpoModule('ExpoHaptics', {
  notificationAsync: jest.fn(),
  performHapticsAsync: jest.fn(),
});

export const imageManipulatorModule = mockExpoModule('ExpoImageManipulator', {
  manipulate: jest.fn(),
});

export const imagePickerModule = mockExpoModule('ExponentImagePicker', {
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  ...Platform.select({ android: { getPendingResultAsync: jest.fn() } }),
});

export const linkingModule = mockExpoModule('ExpoLinking', {
  clearInitialURL: () => linkingModule.getLinkingURL.mockReturnValue(null),
  getLinkingURL: jest.fn(),
});

export const notificationModules = {
  categories: mockExpoModule('ExpoNotificationCategoriesModule', {
    setNotificationCategoryAsync: jest.fn(),
  }),
  channels: mockExpoModule('ExpoNotificationChannelManager', {
    setNotificationChannelAsync: jest.fn(),
  }),
  emitter: mockExpoModule('ExpoNotificationsEmitter', {
    clearLastNotificationResponse: jest.fn(),
    getLastNotificationResponse: jest.fn(),
  }),
  permissions: mockExpoModule('ExpoNotificationPermissionsModule', {
    getPermissionsAsync: jest.fn(),
  }),
  presenter: mockExpoModule('ExpoNotificationPresenter', {
    dismissNotificationAsync: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(),
  }),
  scheduler: mockExpoModule('ExpoNotificationScheduler', {
    getAllScheduledNotificationsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
  }),
};
mockExpoModule('NotificationsServerRegistrationModule', {
  getRegistrationInfoAsync: async () => null,
});
for (const name of [
  'ExpoBackgroundNotificationTasksModule',
  'ExpoBadgeModule',
  'ExpoNotificationChannelGroupManager',
  'ExpoNotificationsHandlerModule',
  'ExpoPushTokenManager',
]) {
  mockExpoModule(name, {});
}

export const printModule = mockExpoModule('ExpoPrint', { printToFileAsync: jest.fn() });

export const sharingModule = mockExpoModule('ExpoSharing', {
  clearSharedPayloads: jest.fn(),
  getSharedPayloads: jest.fn(),
  shareAsync: jest.fn(),
});

export const sqliteModule = mockExpoModule('ExpoSQLite', {
  NativeDatabase: jest.fn(),
  NativeStatement: jest.fn(),
  ensureDatabasePathExistsAsync: jest.fn(),
});

export const storeModule = mockExpoModule('ExpoIap', {
  acknowledgePurchaseAndroid: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getActiveSubscriptions: jest.fn(),
  getAppTransactionIOS: jest.fn(),
  getAvailableItems: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(async () => true),
  requestPurchase: jest.fn(),
});

export const archiveModule = mockTurboModule('RNZipArchive', {
  addListener: jest.fn(),
  cancel: jest.fn(),
  removeListeners: jest.fn(),
  unzip: jest.fn(),
  zipFolder: jest.fn(),
});

export const datePickerModule = mockTurboModule('RNCDatePicker', { open: jest.fn() });
for (const name of ['RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  mockTurboModule(name, {});
}

export const documentViewerModule = mockTurboModule('RNDocumentViewer', {
  viewDocument: jest.fn(),
});

export const languageModelModule = { generateText: jest.fn(), isAvailable: () => true };
if (Platform.OS === 'ios') {
  mockTurboModule('NativeAppleLLM', languageModelModule);
  for (const name of ['Embeddings', 'Speech', 'Transcription', 'Utils']) {
    mockTurboModule(`NativeApple${name}`, {});
  }
}

export const webViewModule = mockTurboModule('RNCWebViewModule', {
  shouldStartLoadWithLockIdentifier: jest.fn(),
});
