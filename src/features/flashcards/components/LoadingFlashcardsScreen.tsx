import type { ReactElement } from 'react';

import { LoadingState } from '@/ui/LoadingState';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { TopBar } from '@/ui/TopBar';

export function LoadingFlashcardsScreen(): ReactElement {
  return (
    <ScrollScreen topBar={<TopBar />}>
      <LoadingState label="Loading cards…" />
    </ScrollScreen>
  );
}
