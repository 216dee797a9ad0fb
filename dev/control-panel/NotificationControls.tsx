import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import type { ScheduledNotification } from '@/services/NotificationService';

import { PermissionField } from './PermissionField';
import type { PreviewControls } from '../browser/previewControls';

export function NotificationControls({ controls }: { controls: PreviewControls }): ReactElement {
  const { notifications } = controls.services;
  const pendingNotifications = notifications.getPendingNotifications();
  const deliveredNotifications = notifications.getDeliveredNotifications();

  function renderNotification(notification: ScheduledNotification): ReactElement {
    const { id, fireAt, title, body, hasDoneAction } = notification;
    return (
      <li key={id}>
        {format(fireAt.getTime(), 'd MMM HH:mm')} <b>{title}</b> {body}{' '}
        <button onClick={() => notifications.pressNotification(id)}>Open</button>
        {hasDoneAction && (
          <button onClick={() => notifications.pressNotification(id, 'done')}>Done</button>
        )}
      </li>
    );
  }

  return (
    <fieldset>
      <legend>Notifications ({pendingNotifications.length} pending)</legend>
      <PermissionField label="Permission" service={notifications} onChange={controls.resumeApp} />
      <ul aria-label="Pending">{pendingNotifications.map(renderNotification)}</ul>
      {deliveredNotifications.length > 0 && <b>Delivered</b>}
      <ul aria-label="Delivered">{deliveredNotifications.map(renderNotification)}</ul>
    </fieldset>
  );
}
