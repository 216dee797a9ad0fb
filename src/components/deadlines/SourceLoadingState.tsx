import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { LoadingState } from '@/ui/LoadingState';

interface SourceLoadingStateProps {
  label: string;
  /** The pending action that reads a file or a calendar. */
  action: { progressFraction: number | null; cancel: () => void };
}

export function SourceLoadingState({ label, action }: SourceLoadingStateProps): ReactElement {
  const { progressFraction, cancel } = action;
  return (
    <>
      <LoadingState label={label} progressFraction={progressFraction ?? undefined} />
      {progressFraction !== null && <Button label="Cancel" variant="plain" onPress={cancel} />}
    </>
  );
}
