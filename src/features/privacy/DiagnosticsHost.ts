import { useEffect } from 'react';

import { useAction } from '@/features/app-data';
import { applyDiagnosticsPreference } from '@/use-cases/diagnostics/diagnosticsPreference';

export function DiagnosticsHost(): null {
  const { run } = useAction(applyDiagnosticsPreference);
  useEffect(() => run(), [run]);
  return null;
}
