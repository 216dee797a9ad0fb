import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import type { Module } from '@/domain/modules/module';
import { useAction, useModules } from '@/features/app-data';
import { IconButton } from '@/ui/IconButton';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { SwipeToDelete } from '@/ui/SwipeToDelete';
import { moveModule } from '@/use-cases/modules/editModules';

interface ModulesSectionProps {
  onEdit: (module: Module | 'new') => void;
  onDelete: (module: Module) => void;
}

export function ModulesSection({ onEdit, onDelete }: ModulesSectionProps): ReactElement {
  const modules = useModules();
  const [isReordering, setIsReordering] = useState(false);
  const move = useAction(moveModule);

  function renderRow(module: Module, index: number): ReactElement {
    const { id, title, code, color } = module;
    const rowProps = {
      icon: BookOpenIcon,
      tone: color,
      title,
      subtitle: code === title ? null : code,
    };
    if (!isReordering) {
      return (
        <SwipeToDelete key={id} onDelete={() => onDelete(module)}>
          <ListRow
            {...rowProps}
            accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && onDelete(module)
            }
            onPress={() => onEdit(module)}
          />
        </SwipeToDelete>
      );
    }
    const moveButtons = (
      <>
        <IconButton
          icon={ArrowUpIcon}
          accessibilityLabel={`Move ${title} up`}
          isDisabled={index === 0}
          onPress={() => move.run(id, -1)}
        />
        <IconButton
          icon={ArrowDownIcon}
          accessibilityLabel={`Move ${title} down`}
          isDisabled={index === modules.length - 1}
          onPress={() => move.run(id, 1)}
        />
      </>
    );
    return <ListRow key={id} {...rowProps} accessory={moveButtons} />;
  }

  const action = isReordering
    ? { label: 'Done', onPress: () => setIsReordering(false) }
    : { label: 'Add', accessibilityLabel: 'Add module', onPress: () => onEdit('new') };

  return (
    <Section title="Modules" action={action}>
      <ListGroup>
        {modules.map(renderRow)}
        {modules.length === 0 && (
          <ListRow icon={PlusIcon} title="Add your first module" onPress={() => onEdit('new')} />
        )}
        {modules.length > 1 && !isReordering && (
          <ListRow
            icon={ArrowUpDownIcon}
            title="Reorder"
            titleColor="accent"
            hasChevron={false}
            onPress={() => setIsReordering(true)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
