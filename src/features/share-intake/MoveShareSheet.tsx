import { type ReactElement, useState } from 'react';

import type { Module } from '@/domain/modules/module';
import { useModules } from '@/features/app-data';
import { WeekPickerRow } from '@/features/week-picker';
import { ListGroup } from '@/ui/ListGroup';
import { ModulePickerSheet } from '@/ui/ModulePickerSheet';
import type { ShareDestination } from '@/use-cases/share-intake/moveAppendedShare';

interface MoveShareSheetProps {
  source: ShareDestination;
  onSelect: (destination: ShareDestination) => void;
  onClose: () => void;
}

export function MoveShareSheet({ source, onSelect, onClose }: MoveShareSheetProps): ReactElement {
  const modules = useModules();
  const [week, setWeek] = useState(source.week);

  function selectModule(module: Module): void {
    onClose();
    onSelect({ module, week });
  }

  return (
    <ModulePickerSheet
      title="Move to"
      modules={modules}
      selectedModuleId={source.module.id}
      onSelect={selectModule}
      onClose={onClose}
    >
      <ListGroup>
        <WeekPickerRow week={week} onChange={setWeek} />
      </ListGroup>
    </ModulePickerSheet>
  );
}
