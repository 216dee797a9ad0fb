import { isAllowedLink } from '@/domain/document/links';
import { UserFacingError } from '@/domain/UserFacingError';

import type { AppContext } from '../AppContext';

/** Opens a note's link outside the app. */
export async function openLink({ services }: AppContext, href: string): Promise<void> {
  if (!isAllowedLink(href)) throw new Error('href must be an http, https or mailto URL');
  await services.linking.openUrl(href).catch((error: unknown) => {
    throw new UserFacingError('No installed app handles href', {
      userMessage: 'No app on this device can open that link.',
      cause: error,
    });
  });
}
