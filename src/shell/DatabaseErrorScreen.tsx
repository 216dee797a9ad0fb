import { useMutation } from '@tanstack/react-query';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import FolderLockIcon from 'lucide-react-native/icons/folder-lock';
import type { ReactElement } from 'react';

import { getUserMessage, UserFacingError } from '@/domain/UserFacingError';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { exportDatabaseFiles } from '@/use-cases/backup/exportDatabaseFiles';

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
  const services = useServices();
  const fileExport = useMutation({ mutationFn: () => exportDatabaseFiles(services) });
  const advice =
    error instanceof UserFacingError
      ? error.userMessage
      : 'Check that this device has free space, then try again.';

  return (
    <FailureScreen
      icon={FolderLockIcon}
      title="Your notes won’t open"
      message={`Nothing has been deleted. ${advice}`}
    >
      {fileExport.isError && (
        <Banner
          icon={CircleAlertIcon}
          tone="danger"
          title="The file couldn’t be exported"
          message={getUserMessage(fileExport.error)}
        />
      )}
      <Button label="Try again" isLoading={isRetrying} onPress={onRetry} />
      <Button
        label="Export the notes file"
        variant="plain"
        isLoading={fileExport.isPending}
        onPress={fileExport.mutate}
      />
    </FailureScreen>
  );
}
