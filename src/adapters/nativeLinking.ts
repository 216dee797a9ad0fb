import { getLinkingURL, openURL } from 'expo-linking';

import type { LinkingService } from '@/services/LinkingService';

import { isShareUrl, subscribeToIncomingUrls } from './incomingUrls';

export const nativeLinking: LinkingService = {
  getInitialUrl() {
    const url = getLinkingURL();
    return url && !isShareUrl(url) ? url : null;
  },
  subscribeToUrls: (listener) =>
    subscribeToIncomingUrls((url) => {
      if (!isShareUrl(url)) listener(url);
    }),
  async openUrl(url) {
    await openURL(url);
  },
};
