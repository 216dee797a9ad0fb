import { AppState } from 'react-native';

import { nativeAppLifecycle } from './nativeAppLifecycle';

function getReportedStates(statuses) {
  const listener = jest.fn();
  nativeAppLifecycle.subscribeToStateChange(listener);
  statuses.forEach((status) => AppState.addEventListener.mock.lastCall[1](status));
  return listener.mock.calls.flat();
}

it('treats the app switcher as the background', () => {
  expect(getReportedStates(['inactive'])).toEqual(['background']);
});

it('reports each transition once', () => {
  expect(getReportedStates(['inactive', 'background', 'active'])).toEqual([
    'background',
    'foreground',
  ]);
});
