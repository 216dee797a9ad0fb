import { IS_CLOUD_BACKUP_STALE } from '@/database/backup/backupState';
import { subscribeToBackupTables } from '@/database/backup/backupTables';
import { getDeviceState, setDeviceState } from '@/database/deviceState';
import { deviceState } from '@/database/schema/settings';
import { getSettings } from '@/database/settings';

import type { AppContext } from '../AppContext';
import { refreshCloudBackup } from './refreshCloudBackup';
import { getDiagnosticsPreference } from '../diagnostics/diagnosticsPreference';

const FOREGROUND_INTERVAL_MINUTES = 10;

/**
 * Refreshes Android's cloud backup file after changes: when the app moves to the background, and
 * after an idle minute in the foreground, in case the app is ended before that refresh finishes.
 */
export class CloudBackupScheduler {
  private queue = Promise.resolve();
  private unsubscribeFunctions: (() => void)[] = [];
  private isStale = false;
  private isDiagnosticsEnabled = true;
  private hasChangedThisMinute = false;
  private minutesSinceRefresh = FOREGROUND_INTERVAL_MINUTES;

  constructor(private readonly context: AppContext) {}

  start(): void {
    if (this.context.services.configuration.platform === 'android')
      this.enqueue(() => this.subscribe());
  }

  stop(): void {
    this.enqueue(async () => this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()));
  }

  waitUntilIdle(): Promise<void> {
    return this.queue;
  }

  private enqueue(task: () => Promise<void>): void {
    const { diagnostics } = this.context.services;
    this.queue = this.queue.then(task).catch((error: unknown) => diagnostics.reportError(error));
  }

  private async subscribe(): Promise<void> {
    const { database, services } = this.context;
    this.isStale = await getDeviceState(database, IS_CLOUD_BACKUP_STALE);
    this.isDiagnosticsEnabled = await getDiagnosticsPreference(this.context);
    this.unsubscribeFunctions = [
      await subscribeToBackupTables(database, () => this.handleChange()),
      database.subscribeToTables([deviceState], () =>
        this.enqueue(() => this.detectDiagnosticsChange()),
      ),
      services.clock.subscribeToMinuteChange(() => this.handleMinuteChange()),
      services.appLifecycle.subscribeToStateChange((state) => {
        if (state === 'background') this.enqueue(() => this.refreshIfStale());
      }),
    ];
  }

  private handleChange(): void {
    this.hasChangedThisMinute = true;
    if (this.isStale) return;
    this.isStale = true;
    this.enqueue(() => this.storeStaleness());
  }

  /** The diagnostics preference is the only device state in the file. */
  private async detectDiagnosticsChange(): Promise<void> {
    const isEnabled = await getDiagnosticsPreference(this.context);
    if (isEnabled !== this.isDiagnosticsEnabled) this.handleChange();
    this.isDiagnosticsEnabled = isEnabled;
  }

  private handleMinuteChange(): void {
    this.minutesSinceRefresh += 1;
    if (!this.hasChangedThisMinute && this.minutesSinceRefresh >= FOREGROUND_INTERVAL_MINUTES) {
      this.enqueue(() => this.refreshIfStale());
    }
    this.hasChangedThisMinute = false;
  }

  private async refreshIfStale(): Promise<void> {
    await this.context.noteSessions.flush();
    if (!this.isStale || !(await getSettings(this.context.database)).isSetupComplete) return;

    // Cleared first, so that a change during the refresh sets it again.
    this.isStale = false;
    this.minutesSinceRefresh = 0;
    try {
      await refreshCloudBackup(this.context);
    } catch (error) {
      this.isStale = true;
      throw error;
    }
    await this.storeStaleness();
  }

  private storeStaleness(): Promise<void> {
    return setDeviceState(this.context.database, IS_CLOUD_BACKUP_STALE, this.isStale);
  }
}
