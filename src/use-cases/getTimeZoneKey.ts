import type { DeviceServices } from '@/services/Services';

/**
 * Returns a cache key for results that depend on the time zone. It includes the offset that `Date`
 * applies, so that a result computed before the JavaScript engine adopts a new zone is not reused.
 */
export function getTimeZoneKey({ clock, deviceSettings }: DeviceServices): string {
  return `${deviceSettings.getTimeZone()} ${clock.getCurrentTime().getTimezoneOffset()}`;
}
