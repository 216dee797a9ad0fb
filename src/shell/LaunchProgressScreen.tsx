import FileTextIcon from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { ProgressScreen } from '@/ui/ProgressScreen';

import { ThemeProvider } from './ThemeProvider';

/** Shorter work ends behind the splash screen, so that this screen does not flash. */
const SPLASH_TIMEOUT_MS = 1000;

export function LaunchProgressScreen({ fraction }: { fraction: number }): ReactElement {
  const { appLifecycle } = useServices();
  useEffect(() => {
    const timeoutId = setTimeout(() => appLifecycle.hideSplashScreen(), SPLASH_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [appLifecycle]);

  return (
    <ThemeProvider>
      <ProgressScreen
        icons={[FileTextIcon, SparklesIcon, ImageIcon]}
        title="Getting your notes ready…"
        fraction={fraction}
      />
    </ThemeProvider>
  );
}
