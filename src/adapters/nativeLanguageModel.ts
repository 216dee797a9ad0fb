import type { AppleFoundationModels } from '@react-native-ai/apple';
import { Platform } from 'react-native';

import type { LanguageModel } from '@/services/LanguageModel';

/** Importing the library throws on Android. Metro omits it there because the branch is dead. */
async function loadAppleModel(): Promise<typeof AppleFoundationModels | null> {
  return Platform.OS === 'ios'
    ? (await import('@react-native-ai/apple')).AppleFoundationModels
    : null;
}

export const nativeLanguageModel: LanguageModel = {
  async isAvailable() {
    const model = await loadAppleModel();
    return model?.isAvailable() ?? false;
  },
  async generateJson({ instructions, prompt, schema }) {
    const model = await loadAppleModel();
    if (!model) throw new Error(`No language model exists on Platform.OS=${Platform.OS}`);
    const parts = await model.generateText(
      [
        { role: 'system', content: instructions },
        { role: 'user', content: prompt },
      ],
      { schema },
    );
    return parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
  },
};
