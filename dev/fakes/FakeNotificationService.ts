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
  readonly failures = new FailureInjector<'schedule' | 'cancel' | 'list'>();
  /** The number of notifications lost to the system limit. */
  droppedCount = 0;
  private notifications: ScheduledNotification[] = [];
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
    this.notifications = candidates.slice(0, MAX_PENDING_COUNT);
    this.droppedCount += candidates.length - this.notifications.length;
  }

  async cancelNotification(id: string): Promise<void> {
    this.failures.throwIfInjected('cancel');
    this.removeNotification(id);
  }

  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
    const response = this.undeliveredResponse;
    this.undeliveredResponse = null;
    if (response) listener(response);
    return this.responseListeners.subscribe(listener);
  }

  /** Returns the notifications whose `fireAt` is after the clock's time, earliest first. */
  getPendingNotifications(): ScheduledNotification[] {
    const now = this.clock.getCurrentTime();
    return this.notifications.filter(({ fireAt }) => fireAt > now);
  }

  /** Fires the notification and presses it. Without a listener, this is a cold start. */
  pressNotification(id: string, action: NotificationResponse['action'] = 'open'): void {
    const notification = this.notifications.find((candidate) => candidate.id === id);
    if (!notification) throw new Error(`No notification has id ${id}`);
    this.removeNotification(id);
    const response = { action, data: notification.data };
    if (this.responseListeners.isEmpty) this.undeliveredResponse = response;
    this.responseListeners.emit(response);
  }

  private removeNotification(id: string): void {
    this.notifications = this.notifications.filter((notification) => notification.id !== id);
  }
}
