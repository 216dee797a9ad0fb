import type { PermissionStatus } from './PermissionStatus';

/** Android channels, which the student can silence separately. */
export const NOTIFICATION_CHANNELS = ['deadlines', 'classes', 'recall', 'subscription'] as const;

export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  fireAt: Date;
  channel: NotificationChannel;
  hasDoneAction: boolean;
  /** Returned in the `NotificationResponse`. */
  data: Record<string, string>;
}

export interface NotificationResponse {
  action: 'open' | 'done';
  data: Record<string, string>;
}

export interface NotificationService {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listPendingNotifications(): Promise<ScheduledNotification[]>;
  /**
   * Replaces a pending notification with the same `id`. Rejects on iOS if `fireAt` is in the past.
   * iOS keeps at most 64 pending notifications and drops the others without an error.
   */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  /** Has no effect on a delivered notification. */
  cancelNotification(id: string): Promise<void>;
  /** Returns the notifications that have fired and that the system still shows. */
  listDeliveredNotifications(): Promise<ScheduledNotification[]>;
  dismissNotification(id: string): Promise<void>;
  /**
   * Calls `listener` once for each response, including one that launched the app or arrived while
   * there was no listener. Returns a function that unsubscribes.
   */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
