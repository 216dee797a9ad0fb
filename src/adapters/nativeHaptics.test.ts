import { Platform } from 'react-native';

import { hapticsModule } from '@test/support/nativeModules';

import { nativeHaptics } from './nativeHaptics';

it('plays the platform’s own effect', () => {
  nativeHaptics.playFeedback('success');

  const { notificationAsync, performHapticsAsync } = hapticsModule;
  expect(notificationAsync.mock.lastCall).toEqual(Platform.select({ ios: ['success'] }));
  expect(performHapticsAsync.mock.lastCall).toEqual(Platform.select({ android: ['virtual-key'] }));
});
