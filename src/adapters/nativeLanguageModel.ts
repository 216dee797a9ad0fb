import { Platform } from 'react-native';

import type { LanguageModel } from '@/services/LanguageModel';

// Importing @react-native-ai/apple throws on Android, so it is loaded on demand.
export const nativeLanguageModel: LanguageModel = {
  async isAvailable() {
    if (Platform.OS !== 'ios') return false;
    const { AppleFoundationModels } = await import('@react-native-ai/apple');
    return AppleFoundationModels.isAvailable();
  },
  async generateJson({ instructions, prompt, schema }) {
    const { AppleFoundationModels } = await import('@react-native-ai/apple');
    const parts = await AppleFoundationModels.generateText(
      [
        { role: 'system', content: instructions },
        { role: 'user', content: prompt },
      ],
      { schema },
    );
    return parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
  },
};
