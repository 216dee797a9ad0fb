import { notifyManager } from '@tanstack/react-query';
import { act, configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions, Platform, View } from 'react-native';
import { toast } from 'sonner-native';

import { createApp } from '@/shell/createApp';
import { runScenario } from '@dev/scenarios/scenario';

import { ControlAudit } from './controlAudit';
import { createTestServices } from './createTestContext';

const PHONE_WINDOW = { width: 390, height: 844 };

configure({ asyncUtilTimeout: 15_000 });

// Query results and animation frames set state between a test's steps, outside its act() calls.
notifyManager.setNotifyFunction((notify) => act(notify));
const requestFrame = requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) =>
  requestFrame((time) => act(() => void callback(time)));

afterEach(() => act(() => void toast.dismiss()));

/** Change its value with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
function TestDateTimePicker({ accessibilityLabel, formattedValue, onChange }) {
  return (
    <View
      accessible
      role="button"
      aria-label={accessibilityLabel}
      aria-valuetext={formattedValue}
      onChange={onChange}
    />
  );
}

function BlankWebViewHost({ accessibilityLabel }) {
  return <View aria-label={accessibilityLabel} />;
}

/**
 * Runs `scenario`, then launches the whole app on fakes and waits for its first screen. To
 * relaunch, call `screen.unmount()` and pass the returned `services` back in.
 */
export async function renderApp({
  scenario,
  now,
  services = createTestServices({ now, platform: Platform.OS }),
  WebViewHost = BlankWebViewHost,
  window = PHONE_WINDOW,
} = {}) {
  Dimensions.set({ window: { ...window, scale: 3, fontScale: 1 } });
  if (scenario) await runScenario(services, scenario);

  const App = createApp({
    ...services,
    DateTimePicker: TestDateTimePicker,
    StylusSurface: View,
    WebViewHost,
  });
  services.appLifecycle.isSplashScreenVisible = true;
  render(<App />, { wrapper: ControlAudit });
  await waitFor(() => expect(services.appLifecycle.isSplashScreenVisible).toBe(false));
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
  // Feature hosts and the note pane mount one frame later.
  await act(() => new Promise(requestAnimationFrame));

  return { services, user: userEvent.setup() };
}
