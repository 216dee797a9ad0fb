import { useEffect } from 'react';

import { useAppContext } from '@/hooks/AppContextProvider';
import { startVersionCompression } from '@/use-cases/notes/startVersionCompression';

export function VersionCompressionHost(): null {
  const context = useAppContext();
  useEffect(() => startVersionCompression(context), [context]);
  return null;
}
