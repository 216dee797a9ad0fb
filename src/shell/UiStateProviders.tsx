import type { PropsWithChildren, ReactElement } from 'react';

import { DrawingToolProvider } from '@/features/drawing';
import { RevisionSessionProvider } from '@/features/revision';
import { ShareChooserProvider } from '@/features/sharing';
import { TodoEditsProvider } from '@/features/todos';
import { PaywallRequestProvider } from '@/hooks/paywallRequest';

import { SidebarProvider } from './sidebarState';

/** Holds the UI state that outlives a screen and is not stored. */
export function UiStateProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <PaywallRequestProvider>
      <DrawingToolProvider>
        <RevisionSessionProvider>
          <ShareChooserProvider>
            <TodoEditsProvider>
              <SidebarProvider>{children}</SidebarProvider>
            </TodoEditsProvider>
          </ShareChooserProvider>
        </RevisionSessionProvider>
      </DrawingToolProvider>
    </PaywallRequestProvider>
  );
}
