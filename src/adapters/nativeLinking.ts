import { openURL } from 'expo-linking';

import type { LinkingService } from '@/services/LinkingService';

import { isShareUrl, subscribeToIncomingUrls, takePendingUrl } from './incomingUrls';

function isLinkUrl(url: string): boolean {
  return !isShareUrl(url);
}

export const nativeLinking: LinkingService = {
  getInitialUrl: () => takePendingUrl(isLinkUrl),
  subscribeToUrls: (listener) => subscribeToIncomingUrls(isLinkUrl, listener),

  async openUrl(url) {
    await openURL(url);
  },
};
