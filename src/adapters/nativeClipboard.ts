import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '@/services/ClipboardService';

export const nativeClipboard: ClipboardService = {
  readText: () => getStringAsync(),
  async writeText(text) {
    await setStringAsync(text);
  },
};
