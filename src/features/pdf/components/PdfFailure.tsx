import FileLockIcon from 'lucide-react-native/icons/file-lock';
import FileXIcon from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import type { Asset } from '@/domain/notes/asset';
import { isUnreadablePdfError, PdfError } from '@/domain/pdf/PdfError';
import { getUserMessage } from '@/domain/UserFacingError';
import { useAction } from '@/hooks/useAction';
import { EmptyState } from '@/ui/EmptyState';
import { ScrollBody } from '@/ui/ScrollScreen';
import type { ButtonAction } from '@/ui/Section';
import { openPdf } from '@/use-cases/assets/exportAsset';

interface PdfFailureProps {
  /** Absent if the file is missing. */
  asset: Asset | null | undefined;
  error: Error;
  onRetry: () => void;
}

export function PdfFailure({ asset, error, onRetry }: PdfFailureProps): ReactElement {
  const openAction = useAction(openPdf);
  const isLocked = error instanceof PdfError && error.failure === 'encrypted';
  const actions: ButtonAction[] = [];
  if (!isUnreadablePdfError(error)) actions.push({ label: 'Try again', onPress: onRetry });
  if (asset)
    actions.push({ label: 'Open in another app', onPress: () => openAction.run(asset.id) });

  return (
    <ScrollBody>
      <EmptyState
        errorIcon={isLocked ? FileLockIcon : FileXIcon}
        title="This PDF didn’t open"
        message={`${getUserMessage(error)}\nYour notes are safe.`}
        action={actions[0]}
        secondaryAction={actions[1]}
      />
    </ScrollBody>
  );
}
