import FolderLockIcon from 'lucide-react-native/icons/folder-lock';
import type { ReactElement } from 'react';

import { describeErrorCause } from '@/domain/describeErrorCause';
import { UserFacingError } from '@/domain/UserFacingError';
import { useServices } from '@/services/ServicesContext';
import { exportDatabaseFiles } from '@/use-cases/backup/exportDatabaseFiles';

import { FailureScreen } from './FailureScreen';

interface DatabaseErrorScreenProps {
  error: Error | null;
  isRetrying: boolean;
  onRetry: () => void;
}

export function DatabaseErrorScreen({
  error,
  ...retryProps
}: DatabaseErrorScreenProps): ReactElement {
  const services = useServices();
  const explanation =
    error instanceof UserFacingError ? error.userMessage : describeErrorCause(error);

  return (
    <FailureScreen
      {...retryProps}
      icon={FolderLockIcon}
      title="Your notes won’t open"
      message={`Nothing has been deleted. ${explanation}`}
      exportLabel="Export the notes file"
      exportFile={() => exportDatabaseFiles(services)}
    />
  );
}
