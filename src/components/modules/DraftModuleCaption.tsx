import type { ReactElement } from 'react';

import { getDistinctCode } from '@/domain/modules/module';
import { type DraftModule, formatClassFrequency } from '@/domain/setup/draftModule';
import { ModuleCaption } from '@/ui/ModuleCaption';

/** "ECON201 · 3 classes a week". The code is left out where it is also the title. */
export function DraftModuleCaption({ module }: { module: DraftModule }): ReactElement {
  return (
    <ModuleCaption
      module={getDistinctCode(module) === null ? null : module}
      detail={module.matchKey === null ? 'Added by you' : formatClassFrequency(module.classes)}
    />
  );
}
