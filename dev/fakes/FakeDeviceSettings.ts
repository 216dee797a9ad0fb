import type { DeviceSettings } from '@/services/DeviceSettings';
import type { ColorSchemePreference } from '@/theme/appearance';

export class FakeDeviceSettings implements DeviceSettings {
  locale = 'en-GB';
  regionCode: string | null = 'GB';
  fontScale = 1;
  /** 0 by default, because a test presses buttons faster than a double tap. */
  doubleTapTimeoutMs = 0;
  colorSchemePreference: ColorSchemePreference = 'system';
  windowColor: string | null = null;
  appSettingsOpenCount = 0;
  onSetWindowColor?: (color: string) => void;

  getLocale(): string {
    return this.locale;
  }

  getRegionCode(): string | null {
    return this.regionCode;
  }

  is12HourClock(): boolean {
    const format = new Intl.DateTimeFormat(this.locale, { hour: 'numeric' });
    return format.resolvedOptions().hour12 === true;
  }

  /** Returns the runtime's zone, so that it always agrees with `Date`. */
  getTimeZone(): string {
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }

  getFontScale(): number {
    return this.fontScale;
  }

  getDoubleTapTimeoutMs(): number {
    return this.doubleTapTimeoutMs;
  }

  setColorScheme(preference: ColorSchemePreference): void {
    this.colorSchemePreference = preference;
  }

  setWindowColor(color: string): void {
    this.windowColor = color;
    this.onSetWindowColor?.(color);
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount += 1;
  }
}
