import ImageIcon from 'lucide-react-native/icons/image';
import { useEffect } from 'react';

import { useAction } from '@/hooks/useAction';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { LONG_TIMEOUT_MS, showToast } from '@/ui/showToast';
import { type ImageRecovery, recoverImages } from '@/use-cases/notes/recoverImages';

function describeRecovery({ imageCount, side }: ImageRecovery): string {
  if (imageCount === 0) {
    return 'The app was closed before your photo arrived. Take it in your Camera app, then add it from Photos.';
  }
  const subject = imageCount === 1 ? 'Your photo is' : 'Your photos are';
  return `${subject} at the end of ${side === 'drawing' ? 'the Pad' : 'this note'}`;
}

/** Reopens the note that the student was adding an image to when the system ended the app. */
export function ImageRecoveryHost(): null {
  const { openNote } = useNoteNavigation();
  const { run: runRecovery } = useAction(recoverImages, {
    onSuccess: (recovery) => {
      if (!recovery) return;
      openNote(recovery.noteKey);
      showToast({ icon: ImageIcon, message: describeRecovery(recovery) }, LONG_TIMEOUT_MS);
    },
  });
  useEffect(() => runRecovery(), [runRecovery]);
  return null;
}
