import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { AppContext } from '@/use-cases/AppContext';
import { discardStagedBackup, type StagedBackup } from '@/use-cases/backup/stageBackup';
import type { TaskOptions } from '@/use-cases/runInTimeSlices';

import { type ProgressAction, useProgressAction } from './useProgressAction';

/** Holds the result of `stageFile`, and discards its files on unmount. */
export function useStagedBackup(
  stageFile: (context: AppContext, task: TaskOptions) => Promise<StagedBackup | null>,
): ProgressAction & { backup: StagedBackup | null } {
  const services = useServices();
  const [backup, setBackup] = useState<StagedBackup | null>(null);
  const action = useProgressAction(stageFile, setBackup);

  useEffect(() => {
    if (!backup) return undefined;
    return () => void discardStagedBackup(services, backup);
  }, [services, backup]);

  return { ...action, backup };
}
