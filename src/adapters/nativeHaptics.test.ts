import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { nativeHaptics } from './nativeHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

it('plays the platform’s own effect', () => {
  nativeHaptics.playFeedback('success');

  expect({
    ios: Haptics.notificationAsync.mock.lastCall,
    android: Haptics.performAndroidHapticsAsync.mock.lastCall,
  }).toEqual(Platform.select({ ios: { ios: ['success'] }, android: { android: ['virtual-key'] } }));
});
