import { Platform } from 'react-native';

import { languageModelModule } from '@test/support/nativeModules';

import { nativeLanguageModel } from './nativeLanguageModel';

it('loads the library only on iOS', async () => {
  expect(await nativeLanguageModel.isAvailable()).toBe(
    Platform.select({ ios: true, android: false }),
  );
});

it('generates text only on iOS', async () => {
  languageModelModule.generateText.mockResolvedValue([{ type: 'text', text: '{}' }]);

  const [result] = await Promise.allSettled([
    nativeLanguageModel.generateJson({ instructions: 'Plan', prompt: 'Brief', schema: {} }),
  ]);

  expect(result).toMatchObject(
    Platform.select({ ios: { value: '{}' }, android: { status: 'rejected' } }),
  );
});
