import { Platform } from 'react-native';

import { nativeLanguageModel } from './nativeLanguageModel';

jest.mock('@react-native-ai/apple', () => {
  if (jest.requireActual('react-native').Platform.OS === 'android') {
    throw new Error('NativeAppleLLM could not be found');
  }
  return { AppleFoundationModels: { isAvailable: () => true } };
});

it('loads the library only on iOS', async () => {
  expect(await nativeLanguageModel.isAvailable()).toBe(
    Platform.select({ ios: true, android: false }),
  );
});
