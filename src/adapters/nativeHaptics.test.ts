import { Platform } from 'react-native';

import { hapticsModule } from '@test/support/nativeModules';

import { nativeHaptics } from './nativeHaptics';

it('plays the platform’s own effect', () => {
  nativeHaptics.playFeedback('success');

  expect({
    ios: hapticsModule.notificationAsync.mock.lastCall,
    android: hapticsModule.performHapticsAsync.mock.lastCall,
  }).toEqual(Platform.select({ ios: { ios: ['success'] }, android: { android: ['virtual-key'] } }));
});
