import { useEffect, useEffectEvent, useRef } from 'react';

import { isNoteLink } from '@/domain/share-link/isNoteLink';
import { useSettings } from '@/hooks/CoreDataProvider';
import { useServices } from '@/services/ServicesContext';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';

/** Opens the preview of each note link that launches the app or reaches it while it runs. */
export function NoteLinkHost(): null {
  const { linking, configuration } = useServices();
  const { navigateTo } = useAppNavigation();
  const { isSetupComplete } = useSettings();
  const deferredUrlRef = useRef<string | null>(null);

  const openLink = useEffectEvent((url: string | null) => {
    if (!url || !isNoteLink(url, configuration)) return;
    // Before set-up there is no note to add to, so the link opens again when set-up ends.
    deferredUrlRef.current = isSetupComplete ? null : url;
    navigateTo('ReceivedNote', { url });
  });

  useEffect(() => {
    if (isSetupComplete) openLink(deferredUrlRef.current);
  }, [isSetupComplete]);

  useEffect(() => {
    openLink(linking.getInitialUrl());
    return linking.subscribeToUrls((url) => openLink(url));
  }, [linking]);

  return null;
}
