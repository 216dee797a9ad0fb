import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { DateTimePicker } from './DateTimePicker';
import type { DeviceSettings } from './DeviceSettings';
import type { HapticsService } from './HapticsService';
import type { IdGenerator } from './IdGenerator';
import type { SqlDriver } from './SqlDriver';
import type { WebViewHost } from './WebViewHost';

/** The services that need no React. Use cases receive these. */
export interface DeviceServices {
  appLifecycle: AppLifecycle;
  clock: Clock;
  deviceSettings: DeviceSettings;
  haptics: HapticsService;
  idGenerator: IdGenerator;
  sqlDriver: SqlDriver;
}

export interface Services extends DeviceServices {
  DateTimePicker: DateTimePicker;
  WebViewHost: WebViewHost;
}
