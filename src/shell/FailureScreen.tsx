import NotebookTextIcon from 'lucide-react-native/icons/notebook-text';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { EmptyState } from '@/ui/EmptyState';
import type { IconComponent } from '@/ui/Icon';
import { ScrollScreen } from '@/ui/ScrollScreen';

import { ThemeProvider } from './ThemeProvider';

interface FailureScreenProps {
  icon: IconComponent;
  title: string;
  message: string;
  /** The recovery buttons. */
  children: ReactNode;
}

/** Replaces the whole app. It uses the default theme, because the settings may be unreadable. */
export function FailureScreen({
  icon,
  title,
  message,
  children,
}: FailureScreenProps): ReactElement {
  const { appLifecycle } = useServices();
  useEffect(() => appLifecycle.hideSplashScreen(), [appLifecycle]);

  return (
    <ThemeProvider>
      <ScrollScreen footer={children}>
        <EmptyState
          icons={[ShieldCheckIcon, icon, NotebookTextIcon]}
          tone="orange"
          title={title}
          message={message}
        />
      </ScrollScreen>
    </ThemeProvider>
  );
}
