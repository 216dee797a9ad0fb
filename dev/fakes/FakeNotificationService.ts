import type { Clock } from '@/services/Clock';
import { ListenerSet } from '@/services/ListenerSet';
import type {
  NotificationResponse,
  NotificationService,
  ScheduledNotification,
} from '@/services/NotificationService';

import { FailureInjector } from './FailureInjector';
import { FakePermission } from './FakePermission';

// iOS keeps the earliest 64 pending notifications of an app and drops the others.
const MAX_PENDING_COUNT = 64;

export class FakeNotificationService extends FakePermission implements NotificationService {
  readonly failures = new FailureInjector<'schedule' | 'cancel' | 'list' | 'dismiss'>();
  /** The number of notifications lost to the system limit. */
  droppedCount = 0;
  private pendingNotifications: ScheduledNotification[] = [];
  private readonly deliveredNotifications = new Map<string, ScheduledNotification>();
  private undeliveredResponse: NotificationResponse | null = null;
  private readonly responseListeners = new ListenerSet<NotificationResponse>();

  constructor(private readonly clock: Clock) {
    super();
  }

  async listPendingNotifications(): Promise<ScheduledNotification[]> {
    this.failures.throwIfInjected('list');
    return this.getPendingNotifications();
  }

  async scheduleNotification(notification: ScheduledNotification): Promise<void> {
    this.failures.throwIfInjected('schedule');
    if (notification.fireAt <= this.clock.getCurrentTime()) {
      throw new Error(
        `fireAt must be in the future, received ${notification.fireAt.toISOString()}`,
      );
    }
    const candidates = this.getPendingNotifications()
      .filter(({ id }) => id !== notification.id)
      .concat(notification)
      .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
    this.pendingNotifications = candidates.slice(0, MAX_PENDING_COUNT);
    this.droppedCount += candidates.length - this.pendingNotifications.length;
  }

  async cancelNotification(id: string): Promise<void> {
    this.failures.throwIfInjected('cancel');
    this.removePendingNotification(id);
  }

  async listDeliveredNotifications(): Promise<ScheduledNotification[]> {
    return this.getDeliveredNotifications();
  }

  async dismissNotification(id: string): Promise<void> {
    this.failures.throwIfInjected('dismiss');
    this.deliverDueNotifications();
    this.deliveredNotifications.delete(id);
  }

  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
    const response = this.undeliveredResponse;
    this.undeliveredResponse = null;
    if (response) listener(response);
    return this.responseListeners.subscribe(listener);
  }

  /** Returns the notifications that have not fired, earliest first. */
  getPendingNotifications(): ScheduledNotification[] {
    this.deliverDueNotifications();
    return this.pendingNotifications;
  }

  getDeliveredNotifications(): ScheduledNotification[] {
    this.deliverDueNotifications();
    return [...this.deliveredNotifications.values()];
  }

  /** Presses the notification, firing it first if it is pending. Without a listener, this is a cold start. */
  pressNotification(id: string, action: NotificationResponse['action'] = 'open'): void {
    const notification =
      this.deliveredNotifications.get(id) ??
      this.pendingNotifications.find((candidate) => candidate.id === id);
    if (!notification) throw new Error(`No notification has id ${id}`);
    this.removePendingNotification(id);
    this.deliveredNotifications.delete(id);
    this.emitResponse({ action, data: notification.data });
  }

  /** Reports a press without requiring that its notification still exists. */
  emitResponse(response: NotificationResponse): void {
    if (this.responseListeners.isEmpty) this.undeliveredResponse = response;
    this.responseListeners.emit(response);
  }

  private deliverDueNotifications(): void {
    const now = this.clock.getCurrentTime();
    for (const notification of this.pendingNotifications) {
      if (notification.fireAt <= now)
        this.deliveredNotifications.set(notification.id, notification);
    }
    this.pendingNotifications = this.pendingNotifications.filter(({ fireAt }) => fireAt > now);
  }

  private removePendingNotification(id: string): void {
    this.pendingNotifications = this.getPendingNotifications().filter(
      (notification) => notification.id !== id,
    );
  }
}
