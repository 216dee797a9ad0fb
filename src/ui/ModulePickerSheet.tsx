import BookOpenIcon from 'lucide-react-native/icons/book-open';
import type { ReactElement, ReactNode } from 'react';

import type { Module } from '@/domain/modules/module';

import { ListGroup } from './ListGroup';
import { OptionRow } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';

interface ModulePickerSheetProps extends Pick<SheetProps, 'action' | 'onClose'> {
  title?: string;
  modules: readonly Module[];
  selectedModuleId?: string | null;
  onSelect: (module: Module) => void;
  /** Shown above the list. */
  children?: ReactNode;
}

export function ModulePickerSheet({
  title = 'Module',
  modules,
  selectedModuleId,
  onSelect,
  children,
  ...sheetProps
}: ModulePickerSheetProps): ReactElement {
  return (
    <Sheet title={title} {...sheetProps}>
      {children}
      <ListGroup>
        {modules.map((module) => (
          <OptionRow
            key={module.id}
            role="radio"
            icon={BookOpenIcon}
            tone={module.color}
            title={module.title}
            subtitle={module.code === module.title ? null : module.code}
            isChecked={module.id === selectedModuleId}
            onPress={() => onSelect(module)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
