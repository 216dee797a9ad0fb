import { format } from 'date-fns';
import { type ReactElement, useState } from 'react';

import type { PreviewControls } from '../browser/previewControls';
import { PermissionField } from './PermissionField';

export function CalendarControls({ controls }: { controls: PreviewControls }): ReactElement {
  const { clock, calendar } = controls.services;
  const [status, setStatus] = useState('');

  function loadFile(file: File | undefined): void {
    if (file) controls.addCalendarFile(file).then(setStatus, (error) => setStatus(String(error)));
  }

  return (
    <fieldset>
      <legend>Clock and calendar</legend>
      <label>
        Clock
        <input
          type="datetime-local"
          required
          min="2000-01-01T00:00"
          max="2099-12-31T23:59"
          defaultValue={format(clock.getCurrentTime().getTime(), "yyyy-MM-dd'T'HH:mm")}
          onChange={({ target }) => target.validity.valid && controls.setTime(target.value)}
        />
      </label>
      <label>
        Add calendar
        <input type="file" accept=".ics" onChange={({ target }) => loadFile(target.files?.[0])} />
      </label>
      {status && <p role="status">{status}</p>}
      <PermissionField label="Access" service={calendar} onChange={controls.resumeApp} />
    </fieldset>
  );
}
