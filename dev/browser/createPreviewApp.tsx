import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { ComponentType, ReactElement } from 'react';
import { AccessibilityInfo, TextInput, View } from 'react-native';

import { createApp } from '@/shell/createApp';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { connectBrowserApis } from './connectBrowserApis';
import { DeviceChrome } from './DeviceChrome';
import { IframeWebViewHost } from './IframeWebViewHost';
import { createPreviewControls } from './previewControls';
import { restorePreviewState, savePreviewState, startPreviewAutosave } from './previewState';
import { getScenario } from './scenarioRegistry';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from '../fakes/createFakeDeviceServices';
import { DEFAULT_TIME, runScenario } from '../scenarios/scenario';

const SQLITE_URL = '/vendor/sqlite3.mjs';
const CLOCK_TICK_MS = 10_000;

async function loadSqlite(): Promise<Sqlite3Static> {
  const { default: initializeSqlite } = await import(/* @metro-ignore */ SQLITE_URL);
  return initializeSqlite();
}

/** Runs the scenario in the URL, else restores the state before the reload, else starts afresh. */
async function loadInitialState(services: FakeDeviceServices): Promise<void> {
  const url = new URL(location.href);
  const scenarioName = url.searchParams.get('scenario');
  if (scenarioName === null && (await restorePreviewState(services))) return;

  for (const name of (scenarioName ?? 'first-run').split(','))
    await runScenario(services, getScenario(name));
  await savePreviewState(services);
  url.searchParams.delete('scenario');
  history.replaceState(null, '', url);
}

/** A browser scrolls a clipped view to reveal a focused element in it. A phone does not. */
function resetClippedScroll({ target }: Event): void {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflowX === 'hidden')
    target.scrollLeft = 0;
}

export async function createPreviewApp(): Promise<ComponentType> {
  // Sheets call these, and react-native-web lacks them.
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  // react-native-web always reports a screen reader.
  Object.assign(AccessibilityInfo, { isScreenReaderEnabled: async () => false });
  document.addEventListener('scroll', resetClippedScroll, { capture: true });

  const services = createFakeDeviceServices({ sqlite: await loadSqlite(), now: DEFAULT_TIME });
  services.idGenerator.prefix = Date.now().toString(16).slice(-8);
  connectBrowserApis(services);
  await loadInitialState(services);
  startPreviewAutosave(services);
  setInterval(() => services.clock.advanceTime(CLOCK_TICK_MS), CLOCK_TICK_MS);
  window.preview = createPreviewControls(services);

  const App = createApp({
    ...services,
    DateTimePicker: BrowserDateTimePicker,
    StylusSurface: View,
    WebViewHost: IframeWebViewHost,
  });
  return function PreviewApp(): ReactElement {
    return (
      <DeviceChrome clock={services.clock}>
        <App />
      </DeviceChrome>
    );
  };
}
