import type { ReactElement, ReactNode } from 'react';

import type { Week } from '@/domain/calendar/week';
import type { Module } from '@/domain/modules/module';
import { useModules } from '@/hooks/CoreDataProvider';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { ModulePickerSheet } from '@/ui/ModulePickerSheet';
import type { SheetProps } from '@/ui/Sheet';

import { WeekPickerRow } from '../weeks/WeekPickerRow';

interface NoteDestinationSheetProps<Destination> extends Pick<
  SheetProps,
  'title' | 'primaryAction' | 'onClose'
> {
  description?: string;
  destination: Destination;
  onChange: (destination: Destination) => void;
  /** Shown between the week and the modules. */
  children?: ReactNode;
}

/** Selects the module and the week that identify a note. */
export function NoteDestinationSheet<Destination extends { module: Module | null; week: Week }>({
  description,
  destination,
  onChange,
  children,
  ...sheetProps
}: NoteDestinationSheetProps<Destination>): ReactElement {
  return (
    <ModulePickerSheet
      {...sheetProps}
      modules={useModules()}
      selectedModuleId={destination.module?.id}
      onSelect={(module) => onChange({ ...destination, module })}
    >
      {description !== undefined && <Footnote>{description}</Footnote>}
      <ListGroup>
        <WeekPickerRow
          week={destination.week}
          onChange={(week) => onChange({ ...destination, week })}
        />
      </ListGroup>
      {children}
    </ModulePickerSheet>
  );
}
