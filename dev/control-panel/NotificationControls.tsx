import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { PermissionField } from './PermissionField';
import type { PreviewControls } from '../browser/previewControls';

export function NotificationControls({ controls }: { controls: PreviewControls }): ReactElement {
  const { notifications } = controls.services;
  const pendingNotifications = notifications.getPendingNotifications();

  return (
    <fieldset>
      <legend>Notifications ({pendingNotifications.length} pending)</legend>
      <PermissionField label="Permission" service={notifications} onChange={controls.resumeApp} />
      <ul>
        {pendingNotifications.map(({ id, fireAt, title, body, hasDoneAction }) => (
          <li key={id}>
            {format(fireAt.getTime(), 'd MMM HH:mm')} <b>{title}</b> {body}{' '}
            <button onClick={() => notifications.pressNotification(id)}>Open</button>
            {hasDoneAction && (
              <button onClick={() => notifications.pressNotification(id, 'done')}>Done</button>
            )}
          </li>
        ))}
      </ul>
    </fieldset>
  );
}
