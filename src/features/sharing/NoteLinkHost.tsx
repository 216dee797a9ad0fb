import { useEffect, useEffectEvent } from 'react';

import { PENDING_NOTE_LINKS } from '@/database/shareInbox';
import { isNoteLink } from '@/domain/share-link/isNoteLink';
import { useSettings } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useServices } from '@/services/ServicesContext';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { deferNoteLink } from '@/use-cases/share-intake/pendingNoteLinks';

/** Opens the preview of each note link that launches the app or reaches it while it runs. */
export function NoteLinkHost(): null {
  const { linking, configuration } = useServices();
  const { navigateTo } = useAppNavigation();
  const { isSetupComplete } = useSettings();
  const pendingUrl = useDeviceState(PENDING_NOTE_LINKS)?.at(-1);
  const deferAction = useAction(deferNoteLink);

  const openLink = useEffectEvent((url: string | null) => {
    if (!url || !isNoteLink(url, configuration)) return;
    // Before set-up there is no note to add to, so the link opens again when set-up ends.
    if (!isSetupComplete) deferAction.run(url);
    navigateTo('ReceivedNote', { url });
  });

  useEffect(() => {
    if (pendingUrl) openLink(pendingUrl);
  }, [pendingUrl, isSetupComplete]);

  useEffect(() => {
    openLink(linking.getInitialUrl());
    return linking.subscribeToUrls((url) => openLink(url));
  }, [linking]);

  return null;
}
