import BookOpenIcon from 'lucide-react-native/icons/book-open';
import type { ReactElement, ReactNode } from 'react';

import { getDistinctCode, type Module } from '@/domain/modules/module';
import { groupModulesByTerm, type ListedModule } from '@/domain/schedule/listedModules';

import { ListGroup } from './ListGroup';
import { OptionRow } from './OptionRow';
import { Section } from './Section';
import { Sheet, type SheetProps } from './Sheet';

interface ModulePickerSheetProps extends Pick<SheetProps, 'action' | 'primaryAction' | 'onClose'> {
  title?: string;
  modules: readonly ListedModule[];
  /** Listed first, under their own heading. */
  suggestedModules?: readonly Module[];
  selectedModuleId?: string | null;
  /** Set when a selection brings up the next item to choose for. */
  isGuarded?: boolean;
  onSelect: (module: Module) => void;
  /** Shown above the list. */
  children?: ReactNode;
}

export function ModulePickerSheet({
  title = 'Module',
  modules,
  suggestedModules = [],
  selectedModuleId,
  isGuarded,
  onSelect,
  children,
  ...sheetProps
}: ModulePickerSheetProps): ReactElement {
  const otherModules = modules.filter((module) => !suggestedModules.includes(module));
  const groups: [string, readonly Module[]][] = groupModulesByTerm(otherModules);
  if (suggestedModules.length > 0) groups.unshift(['Suggested', suggestedModules]);

  function renderRow(module: Module): ReactElement {
    return (
      <OptionRow
        key={module.id}
        role="radio"
        icon={BookOpenIcon}
        tone={module.color}
        title={module.title}
        subtitle={getDistinctCode(module)}
        isChecked={module.id === selectedModuleId}
        isGuarded={isGuarded}
        onPress={() => onSelect(module)}
      />
    );
  }

  return (
    <Sheet title={title} {...sheetProps}>
      {children}
      {groups.length > 1 ? (
        groups.map(([heading, termModules]) => (
          <Section key={heading} title={heading} titleColor="secondaryText">
            <ListGroup>{termModules.map(renderRow)}</ListGroup>
          </Section>
        ))
      ) : (
        <ListGroup>{modules.map(renderRow)}</ListGroup>
      )}
    </Sheet>
  );
}
