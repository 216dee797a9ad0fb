import { type ReactNode, use } from 'react';
import {
  initialWindowMetrics,
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

/** Measures the safe area, unless the entry point has provided insets. */
export function SafeAreaRoot({ children }: { children: ReactNode }): ReactNode {
  if (use(SafeAreaInsetsContext)) return children;
  return <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>;
}
