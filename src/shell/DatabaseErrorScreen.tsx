import FolderLockIcon from 'lucide-react-native/icons/folder-lock';
import type { ReactElement } from 'react';

import { UserFacingError } from '@/domain/UserFacingError';
import { Button } from '@/ui/Button';

import { FailureScreen } from './FailureScreen';

interface DatabaseErrorScreenProps {
  error: Error | null;
  isRetrying: boolean;
  onRetry: () => void;
}

export function DatabaseErrorScreen({
  error,
  isRetrying,
  onRetry,
}: DatabaseErrorScreenProps): ReactElement {
  const advice =
    error instanceof UserFacingError
      ? error.userMessage
      : 'Check that this phone has free space, then try again.';

  return (
    <FailureScreen
      icon={FolderLockIcon}
      title="Your notes won’t open"
      message={`Nothing has been deleted. ${advice}`}
    >
      <Button label="Try again" isLoading={isRetrying} onPress={onRetry} />
    </FailureScreen>
  );
}
