import { useEffect } from 'react';

import { PENDING_NOTE_LINKS } from '@/database/shareInbox';
import { useSettings } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { useDeviceState } from '@/hooks/useDeviceState';
import { removePendingNoteLink } from '@/use-cases/share-intake/pendingNoteLinks';

/** Removes `url` from the pending links when the student leaves a preview that could add it. */
export function usePendingLinkRemoval(url: string): void {
  const { isSetupComplete } = useSettings();
  const isPending = useDeviceState(PENDING_NOTE_LINKS)?.includes(url);
  const { run: removeLink } = useAction(removePendingNoteLink);

  useEffect(() => {
    if (!isSetupComplete || !isPending) return;
    return () => removeLink(url);
  }, [url, isSetupComplete, isPending, removeLink]);
}
