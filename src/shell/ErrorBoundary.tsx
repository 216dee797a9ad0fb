import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { type FallbackProps, ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';

import { useAppContext } from '@/hooks/AppContextProvider';
import { useServices } from '@/services/ServicesContext';
import { createBackupFile, sendBackupFile } from '@/use-cases/backup/exportBackup';

import { FailureScreen } from './FailureScreen';

function UnexpectedErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const context = useAppContext();
  return (
    <FailureScreen
      icon={TriangleAlertIcon}
      title="Something went wrong"
      message="Your notes are safe on this device. Try again to pick up where you left off."
      onRetry={resetErrorBoundary}
      exportLabel="Export backup"
      exportFile={async () => sendBackupFile(context, await createBackupFile(context))}
    />
  );
}

export function ErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { diagnostics } = useServices();
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ReactErrorBoundary
      FallbackComponent={UnexpectedErrorScreen}
      onError={(error) => diagnostics.reportError(error)}
      onReset={reset}
    >
      {children}
    </ReactErrorBoundary>
  );
}
