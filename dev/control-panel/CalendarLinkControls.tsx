import { type ReactElement, useState } from 'react';

import { parseLinkUrl } from '@/domain/calendar-links/linkUrl';
import { getUserMessage } from '@/domain/UserFacingError';

import { FileButton } from './FileButton';
import type { PreviewControls } from '../browser/previewControls';
import type { FakeResponse } from '../fakes/FakeDownloadService';
import { buildSampleFeed, FAILING_RESPONSES, SAMPLE_LINK_URL } from '../scenarios/sampleLink';

export function CalendarLinkControls({ controls }: { controls: PreviewControls }): ReactElement {
  const { clipboard, downloads } = controls.services;
  const [url, setUrl] = useState(SAMPLE_LINK_URL);
  const [statusText, setStatusText] = useState('');

  function serveResponse(name: string, response: FakeResponse): void {
    try {
      downloads.responses.set(parseLinkUrl(url), response);
    } catch (error) {
      setStatusText(getUserMessage(error));
      return;
    }
    void clipboard.writeText(url);
    setStatusText(`Serving: ${name}. The link is on the phone’s clipboard.`);
    controls.resumeApp();
  }

  async function serveFile([file]: File[]): Promise<void> {
    if (file) serveResponse(file.name, { text: await file.text() });
  }

  return (
    <fieldset>
      <legend>Calendar link</legend>
      <textarea
        aria-label="Served link"
        value={url}
        onChange={({ target }) => setUrl(target.value)}
      />
      <FileButton
        label="Serve an .ics file"
        accept=".ics"
        onSelect={(files) => void serveFile(files)}
      />
      <button onClick={() => serveResponse('Sample timetable', { text: buildSampleFeed() })}>
        Sample timetable
      </button>
      {Object.entries(FAILING_RESPONSES).map(([name, response]) => (
        <button key={name} onClick={() => serveResponse(name, response)}>
          {name}
        </button>
      ))}
      {statusText && <p role="status">{statusText}</p>}
    </fieldset>
  );
}
