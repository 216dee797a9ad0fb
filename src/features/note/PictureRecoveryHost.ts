import ImageIcon from 'lucide-react-native/icons/image';
import { useEffect } from 'react';

import { useAction } from '@/hooks/useAction';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { showToast } from '@/ui/showToast';
import { type PictureRecovery, recoverPictures } from '@/use-cases/assets/recoverPictures';

function describeRecovery({ pictureCount, side }: PictureRecovery): string {
  const subject = pictureCount === 1 ? 'Your photo is' : 'Your photos are';
  return `${subject} at the end of ${side === 'drawing' ? 'the Pad' : 'this note'}`;
}

/** Reopens the note that the student was adding a picture to when the system ended the app. */
export function PictureRecoveryHost(): null {
  const { openNote } = useNoteNavigation();
  const { run: runRecovery } = useAction(recoverPictures, {
    onSuccess: (recovery) => {
      if (!recovery) return;
      openNote(recovery.noteKey);
      showToast({ icon: ImageIcon, message: describeRecovery(recovery) });
    },
  });
  useEffect(() => runRecovery(), [runRecovery]);
  return null;
}
