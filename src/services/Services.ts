import type { AppConfiguration } from './AppConfiguration';
import type { AppLifecycle } from './AppLifecycle';
import type { ArchiveService } from './ArchiveService';
import type { CalendarService } from './CalendarService';
import type { ClipboardService } from './ClipboardService';
import type { Clock } from './Clock';
import type { DateTimePicker } from './DateTimePicker';
import type { DeviceSettings } from './DeviceSettings';
import type { DiagnosticsService } from './DiagnosticsService';
import type { DownloadService } from './DownloadService';
import type { FilePicker } from './FilePicker';
import type { FileStorage } from './FileStorage';
import type { HapticsService } from './HapticsService';
import type { IdGenerator } from './IdGenerator';
import type { ImagePicker } from './ImagePicker';
import type { ImageProcessor } from './ImageProcessor';
import type { LanguageModel } from './LanguageModel';
import type { LinkingService } from './LinkingService';
import type { NotificationService } from './NotificationService';
import type { PdfViewer } from './PdfViewer';
import type { Printer } from './Printer';
import type { PurchaseService } from './PurchaseService';
import type { ShareService } from './ShareService';
import type { SqlDriver } from './SqlDriver';
import type { StylusSurface } from './StylusSurface';
import type { WebViewHost } from './WebViewHost';

/** The services that need no React. Use cases receive these. */
export interface DeviceServices {
  appLifecycle: AppLifecycle;
  archive: ArchiveService;
  calendar: CalendarService;
  clipboard: ClipboardService;
  clock: Clock;
  configuration: AppConfiguration;
  deviceSettings: DeviceSettings;
  diagnostics: DiagnosticsService;
  downloads: DownloadService;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  haptics: HapticsService;
  idGenerator: IdGenerator;
  imagePicker: ImagePicker;
  imageProcessor: ImageProcessor;
  languageModel: LanguageModel;
  linking: LinkingService;
  notifications: NotificationService;
  pdfViewer: PdfViewer;
  printer: Printer;
  purchases: PurchaseService;
  share: ShareService;
  sqlDriver: SqlDriver;
}

export interface Services extends DeviceServices {
  DateTimePicker: DateTimePicker;
  StylusSurface: StylusSurface;
  WebViewHost: WebViewHost;
}
