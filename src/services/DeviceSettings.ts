import type { ColorSchemePreference } from '@/theme/appearance';

export interface DeviceSettings {
  /** The BCP 47 tag that decides date formats, such as `en-GB`. */
  getLocale(): string;
  /** An ISO 3166-1 alpha-2 code, such as `GB`. */
  getRegionCode(): string | null;
  is12HourClock(): boolean;
  /** An IANA name, such as `Europe/London`. */
  getTimeZone(): string;
  /** The system text size as a multiplier, 1 by default. */
  getFontScale(): number;
  /** The longest interval between the two taps of a double tap. */
  getDoubleTapTimeoutMs(): number;
  /** Applies to what the system draws in this app: keyboards, pickers, menus and share sheets. */
  setColorScheme(preference: ColorSchemePreference): void;
  /** Sets the color behind the app's views, which shows during rotation and around the keyboard. */
  setWindowColor(color: string): void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
