import './controlPanel.css';

import { type ReactElement, useEffect, useRef, useState } from 'react';

import { CalendarControls } from './CalendarControls';
import { CalendarLinkControls } from './CalendarLinkControls';
import { NotificationControls } from './NotificationControls';
import { SelectField } from './SelectField';
import { ShareControls } from './ShareControls';
import { StoreControls } from './StoreControls';
import type { PreviewControls } from '../browser/previewControls';

const VIEWPORTS: Record<string, { width: number; height: number }> = {
  Phone: { width: 390, height: 844 },
  'Small phone': { width: 320, height: 568 },
  'Tablet, portrait': { width: 820, height: 1180 },
  'Tablet, landscape': { width: 1180, height: 820 },
};
const SCENARIO_PROMPT = 'Replace all data with…';
const POLL_INTERVAL_MS = 300;

function getAppUrl(scenarioName: string | null): string {
  return scenarioName ? `/?panel=off&scenario=${encodeURIComponent(scenarioName)}` : '/?panel=off';
}

export function ControlPanelPage(): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(() =>
    getAppUrl(new URLSearchParams(location.search).get('scenario')),
  );
  const [viewportName, setViewportName] = useState('Phone');
  const [controls, setControls] = useState<PreviewControls>();

  useEffect(() => {
    // A reload then keeps the data instead of running the scenario again.
    history.replaceState(null, '', '/');
    // The fakes are plain mutable objects, so the panel polls them.
    const intervalId = setInterval(() => {
      const preview = iframeRef.current?.contentWindow?.preview;
      setControls(preview && { ...preview });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  function loadScenario(name: string): void {
    iframeRef.current?.contentWindow?.location.replace(getAppUrl(name));
  }

  return (
    <main className="preview-page">
      <iframe ref={iframeRef} title="App" src={initialUrl} {...VIEWPORTS[viewportName]} />
      <aside className="control-panel">
        {controls && (
          <>
            <fieldset>
              <legend>Device</legend>
              <SelectField
                label="Scenario"
                options={[SCENARIO_PROMPT, ...controls.scenarioNames]}
                value={SCENARIO_PROMPT}
                onChange={loadScenario}
              />
              <SelectField
                label="Screen"
                options={Object.keys(VIEWPORTS)}
                value={viewportName}
                onChange={setViewportName}
              />
              <SelectField
                label="Text scale"
                options={[1, 1.3, 2]}
                value={controls.services.deviceSettings.fontScale}
                onChange={(scale) => void controls.setFontScale(scale)}
              />
              <button onClick={controls.resumeApp}>Leave the app and return</button>
              <button onClick={() => loadScenario('first-run')}>
                Erase everything and start again
              </button>
            </fieldset>
            <CalendarControls controls={controls} />
            <CalendarLinkControls controls={controls} />
            <ShareControls controls={controls} />
            <NotificationControls controls={controls} />
            <StoreControls controls={controls} />
          </>
        )}
      </aside>
    </main>
  );
}
