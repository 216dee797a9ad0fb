import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { type ReactElement, useState } from 'react';

import { formatCount } from '@/domain/text/formatText';
import type { CalendarEvent, DeviceCalendar } from '@/domain/timetable/calendarEvent';

import { ClockField, formatLocalTime } from './ClockField';
import { FileButton } from './FileButton';
import { PermissionField } from './PermissionField';
import type { PreviewControls } from '../browser/previewControls';

const DATE_FORMAT = 'd MMM yyyy';

interface CalendarItemProps {
  controls: PreviewControls;
  calendar: DeviceCalendar;
  events: readonly CalendarEvent[];
}

function CalendarItem({ controls, calendar, events }: CalendarItemProps): ReactElement {
  const startTimes = events.map(({ startsAt }) => startsAt.getTime());

  function removeCalendar(): void {
    controls.services.calendar.removeCalendar(calendar.id);
    controls.resumeApp();
  }

  return (
    <li aria-label={calendar.title}>
      <b>{calendar.title}</b> {formatCount(events.length, 'event')}{' '}
      <button onClick={removeCalendar}>Remove</button>
      {events.length > 0 && (
        <p>
          {format(min(startTimes), DATE_FORMAT)} – {format(max(startTimes), DATE_FORMAT)}{' '}
          <button onClick={() => controls.setTime(formatLocalTime(min(startTimes)))}>
            Go to start
          </button>
        </p>
      )}
    </li>
  );
}

export function CalendarControls({ controls }: { controls: PreviewControls }): ReactElement {
  const { calendar } = controls.services;
  const [errorMessage, setErrorMessage] = useState('');

  function addFiles(files: File[]): void {
    setErrorMessage('');
    Promise.all(files.map(controls.addCalendarFile)).catch((error: unknown) =>
      setErrorMessage(String(error)),
    );
  }

  return (
    <fieldset>
      <legend>Clock and calendars</legend>
      <ClockField controls={controls} />
      <PermissionField label="Access" service={calendar} onChange={controls.resumeApp} />
      <FileButton label="Add a calendar from an .ics file" accept=".ics" onSelect={addFiles} />
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <ul>
        {[...calendar.entries.values()].reverse().map((entry) => (
          <CalendarItem key={entry.calendar.id} controls={controls} {...entry} />
        ))}
      </ul>
    </fieldset>
  );
}
