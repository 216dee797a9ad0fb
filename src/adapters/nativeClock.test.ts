import { AppState } from 'react-native';

import { nativeClock } from './nativeClock';

let listener;
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 1, 3, 23, 59, 45) });
  listener = jest.fn(() => new Date());
  unsubscribe = nativeClock.subscribeToMinuteChange(listener);
});

afterEach(() => unsubscribe());

it('calls the listener at the start of each minute', () => {
  jest.advanceTimersByTime(90_000);

  expect(listener.mock.results.map(({ value }) => value)).toEqual([
    new Date(2027, 1, 4, 0, 0),
    new Date(2027, 1, 4, 0, 1),
  ]);
});

it('calls the listener once on a return to the foreground', () => {
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  for (const status of ['inactive', 'background', 'active']) handleChange(status);

  expect(listener).toHaveBeenCalledTimes(1);
});
