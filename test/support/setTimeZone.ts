/** Changes the device's time zone until the end of the current test. The default is Europe/London. */
export function setTimeZone(timeZone: string): void {
  globalThis.setProcessTimeZone(timeZone);
}
