import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { AppConfiguration } from '@/services/AppConfiguration';
import type { DeviceServices } from '@/services/Services';

import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeArchiveService } from './FakeArchiveService';
import { FakeCalendarService } from './FakeCalendarService';
import { FakeClipboardService } from './FakeClipboardService';
import { FakeClock } from './FakeClock';
import { FakeDeviceSettings } from './FakeDeviceSettings';
import { FakeDiagnosticsService } from './FakeDiagnosticsService';
import { FakeDownloadService } from './FakeDownloadService';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeFileStorage } from './FakeFileStorage';
import { FakeHapticsService } from './FakeHapticsService';
import { FakeIdGenerator } from './FakeIdGenerator';
import { FakeImagePicker } from './FakeImagePicker';
import { FakeImageProcessor } from './FakeImageProcessor';
import { FakeLanguageModel } from './FakeLanguageModel';
import { FakeLinkingService } from './FakeLinkingService';
import { FakeNotificationService } from './FakeNotificationService';
import { FakePdfViewer } from './FakePdfViewer';
import { FakePrinter } from './FakePrinter';
import { FakePurchaseService } from './FakePurchaseService';
import { FakeShareService } from './FakeShareService';
import { WasmSqlDriver } from './WasmSqlDriver';
import { version } from '../../package.json';

export interface FakeDeviceServices extends DeviceServices {
  appLifecycle: FakeAppLifecycle;
  archive: FakeArchiveService;
  calendar: FakeCalendarService;
  clipboard: FakeClipboardService;
  clock: FakeClock;
  deviceSettings: FakeDeviceSettings;
  diagnostics: FakeDiagnosticsService;
  downloads: FakeDownloadService;
  filePicker: FakeFilePicker;
  fileStorage: FakeFileStorage;
  haptics: FakeHapticsService;
  idGenerator: FakeIdGenerator;
  imagePicker: FakeImagePicker;
  imageProcessor: FakeImageProcessor;
  languageModel: FakeLanguageModel;
  linking: FakeLinkingService;
  notifications: FakeNotificationService;
  pdfViewer: FakePdfViewer;
  printer: FakePrinter;
  purchases: FakePurchaseService;
  share: FakeShareService;
  sqlDriver: WasmSqlDriver;
}

interface FakeDeviceOptions {
  sqlite: Sqlite3Static;
  now: Date;
  platform?: AppConfiguration['platform'];
}

function buildConfiguration(platform: AppConfiguration['platform']): AppConfiguration {
  return {
    version,
    platform,
    scheme: 'uninotes',
    sharePageBaseUrl: 'https://notes.example.com',
    paidTierLaunchDate: '2027-01-01',
    isDiagnosticsConfigured: true,
    termsUrl: 'https://notes.example.com/terms',
    privacyPolicyUrl: 'https://notes.example.com/privacy',
    productIds: { monthly: 'plus_monthly', yearly: 'plus_yearly', yearPass: 'plus_year_pass' },
  };
}

export function createFakeDeviceServices({
  sqlite,
  now,
  platform = 'ios',
}: FakeDeviceOptions): FakeDeviceServices {
  const clock = new FakeClock(now);
  const configuration = buildConfiguration(platform);
  const idGenerator = new FakeIdGenerator();
  const fileStorage = new FakeFileStorage(idGenerator, configuration);

  return {
    appLifecycle: new FakeAppLifecycle(),
    archive: new FakeArchiveService(fileStorage),
    calendar: new FakeCalendarService(),
    clipboard: new FakeClipboardService(),
    clock,
    configuration,
    deviceSettings: new FakeDeviceSettings(),
    diagnostics: new FakeDiagnosticsService(),
    downloads: new FakeDownloadService(),
    filePicker: new FakeFilePicker(fileStorage),
    fileStorage,
    haptics: new FakeHapticsService(),
    idGenerator,
    imagePicker: new FakeImagePicker(fileStorage),
    imageProcessor: new FakeImageProcessor(fileStorage),
    languageModel: new FakeLanguageModel(),
    linking: new FakeLinkingService(),
    notifications: new FakeNotificationService(clock),
    pdfViewer: new FakePdfViewer(fileStorage),
    printer: new FakePrinter(fileStorage),
    purchases: new FakePurchaseService(clock, configuration),
    share: new FakeShareService(fileStorage),
    sqlDriver: new WasmSqlDriver(sqlite, fileStorage),
  };
}
