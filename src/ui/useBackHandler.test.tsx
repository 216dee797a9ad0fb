import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { useBackHandler } from './useBackHandler';

it.each([
  ['handles a press on a focused screen', { isFocused: () => true }, 1],
  ['handles a press outside any screen, as in a sheet', undefined, 1],
  ['ignores a press while its screen is covered', { isFocused: () => false }, 0],
])('%s', (_description, navigation, expectedCallCount) => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  renderHook(() => useBackHandler(true, onBack), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });

  addEventListener.mock.lastCall[1]();

  expect(onBack).toHaveBeenCalledTimes(expectedCallCount);
});
