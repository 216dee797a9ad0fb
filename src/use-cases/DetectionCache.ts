import { CACHE_DIRECTORY } from '@/services/FileStorage';
import type { DeviceServices } from '@/services/Services';

import { getTimeZoneKey } from './getTimeZoneKey';

const DATE_FIELD_NAMES = new Set(['startsAt', 'endsAt']);

function reviveDate(fieldName: string, value: unknown): unknown {
  return typeof value === 'string' && DATE_FIELD_NAMES.has(fieldName) ? new Date(value) : value;
}

/**
 * Keeps the last result of parsing and detecting calendars, in memory and in the system cache, so
 * that neither a foreground nor a launch repeats the work. `Result` must be JSON apart from the
 * dates in `DATE_FIELD_NAMES`.
 */
export class DetectionCache<Result> {
  private readonly path: string;
  private entry: { key: string; result: Result } | null = null;

  constructor(
    private readonly services: DeviceServices,
    private readonly fileName: string,
  ) {
    this.path = `${CACHE_DIRECTORY}/calendars/${fileName}`;
  }

  /** Calls `computeResult` unless `inputs`, the app's version and the time zone are unchanged. */
  async getOrCompute(inputs: unknown, computeResult: () => Promise<Result>): Promise<Result> {
    const { version } = this.services.configuration;
    const key = JSON.stringify([version, getTimeZoneKey(this.services), inputs]);
    if (this.entry?.key === key) return this.entry.result;

    const storedResult = await this.readResult(key).catch(this.reportFileError);
    const result = storedResult ?? (await computeResult());
    if (!storedResult) await this.writeResult(key, result).catch(this.reportFileError);
    this.entry = { key, result };
    return result;
  }

  /** Removes the copy of calendars that are no longer connected. */
  async clearResult(): Promise<void> {
    this.entry = null;
    await this.services.fileStorage.deleteFile(this.path).catch(this.reportFileError);
  }

  /** The file only saves time, so a failure to use it must not fail a sync. */
  private readonly reportFileError = (error: unknown): undefined => {
    this.services.diagnostics.reportError(error);
  };

  private async readResult(key: string): Promise<Result | undefined> {
    const { fileStorage } = this.services;
    if ((await fileStorage.getFileSize(this.path)) === null) return undefined;
    const [storedKey, resultJson] = (await fileStorage.readText(this.path)).split('\n');
    return storedKey === key && resultJson ? JSON.parse(resultJson, reviveDate) : undefined;
  }

  private async writeResult(key: string, result: Result): Promise<void> {
    const { fileStorage } = this.services;
    const temporaryPath = fileStorage.createTemporaryPath(this.fileName);
    await fileStorage.writeFile(temporaryPath, `${key}\n${JSON.stringify(result)}`);
    await fileStorage.moveFile(temporaryPath, this.path);
  }
}
