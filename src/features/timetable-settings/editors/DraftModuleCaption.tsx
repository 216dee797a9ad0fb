import type { ReactElement } from 'react';

import { type DraftModule, formatClassFrequency } from '@/domain/setup/draftModule';
import { ModuleCaption } from '@/ui/ModuleCaption';

/** "ECON201 · 3 classes a week". The code is left out where it is also the title. */
export function DraftModuleCaption({ module }: { module: DraftModule }): ReactElement {
  const hasDistinctCode = module.code !== null && module.code !== module.title;
  return (
    <ModuleCaption
      module={hasDistinctCode ? module : null}
      detail={module.matchKey === null ? 'Added by you' : formatClassFrequency(module.classes)}
    />
  );
}
