import type { ReactElement } from 'react';

import { LoadingState } from '@/ui/LoadingState';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { TopBar } from '@/ui/TopBar';

export function ReviewLoadingScreen(): ReactElement {
  return (
    <ScrollScreen topBar={<TopBar />}>
      <LoadingState hasHeader label="Checking what’s new…" />
    </ScrollScreen>
  );
}
