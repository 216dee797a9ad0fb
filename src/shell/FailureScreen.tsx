import { useMutation } from '@tanstack/react-query';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';

import { getUserMessage } from '@/domain/UserFacingError';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import type { IconComponent } from '@/ui/Icon';
import { ScrollScreen } from '@/ui/ScrollScreen';

import { ThemeProvider } from './ThemeProvider';

interface FailureScreenProps {
  icon: IconComponent;
  title: string;
  message: string;
  isRetrying?: boolean;
  onRetry: () => void;
  exportLabel: string;
  /** Sends the student's data, in case no retry succeeds. */
  exportFile: () => Promise<void>;
}

/** Replaces the whole app. It uses the default theme, because the settings may be unreadable. */
export function FailureScreen({
  icon,
  title,
  message,
  isRetrying,
  onRetry,
  exportLabel,
  exportFile,
}: FailureScreenProps): ReactElement {
  const { appLifecycle } = useServices();
  useEffect(() => appLifecycle.hideSplashScreen(), [appLifecycle]);
  const fileExport = useMutation({ mutationFn: exportFile });

  const footer = (
    <>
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
        label={exportLabel}
        variant="plain"
        isLoading={fileExport.isPending}
        onPress={fileExport.mutate}
      />
    </>
  );

  return (
    <ThemeProvider>
      <ScrollScreen footer={footer}>
        <EmptyState errorIcon={icon} title={title} message={message} />
      </ScrollScreen>
    </ThemeProvider>
  );
}
