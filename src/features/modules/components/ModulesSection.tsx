import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import LibraryIcon from 'lucide-react-native/icons/library';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { TimetableEventsRow } from '@/components/modules/TimetableEventsRow';
import { getDistinctCode, type Module } from '@/domain/modules/module';
import { groupModulesByTerm } from '@/domain/schedule/listedModules';
import { useModules } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { IconButton } from '@/ui/IconButton';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { SwipeToDelete } from '@/ui/SwipeToDelete';
import { swapModules } from '@/use-cases/modules/swapModules';

import { useEventGroupEditor } from '../hooks/useEventGroupEditor';

/** With more modules in other terms, the sections below this one would be hard to reach. */
const MAX_EXPANDED_MODULE_COUNT = 6;

interface ModulesSectionProps {
  onEdit: (module: Module | 'new') => void;
  onDelete: (module: Module) => void;
}

export function ModulesSection({ onEdit, onDelete }: ModulesSectionProps): ReactElement {
  const [firstGroup, ...otherGroups] = groupModulesByTerm(useModules());
  const [firstHeading, firstModules = []] = firstGroup ?? [];
  const [isExpanded, setIsExpanded] = useState(false);
  const [isReordering, setIsReordering] = useState(false);
  const eventGroupEditor = useEventGroupEditor();
  const swapAction = useAction(swapModules);

  function renderRow(module: Module, index: number, termModules: Module[]): ReactElement {
    const { id, title, color } = module;
    const rowProps = {
      icon: BookOpenIcon,
      tone: color,
      title,
      subtitle: getDistinctCode(module),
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
    const previousModule = termModules[index - 1];
    const nextModule = termModules[index + 1];
    const moveButtons = (
      <>
        <IconButton
          icon={ArrowUpIcon}
          accessibilityLabel={`Move ${title} up`}
          isDisabled={!previousModule}
          onPress={() => previousModule && swapAction.run(id, previousModule.id)}
        />
        <IconButton
          icon={ArrowDownIcon}
          accessibilityLabel={`Move ${title} down`}
          isDisabled={!nextModule}
          onPress={() => nextModule && swapAction.run(id, nextModule.id)}
        />
      </>
    );
    return <ListRow key={id} {...rowProps} accessory={moveButtons} />;
  }

  const action = isReordering
    ? { label: 'Done', onPress: () => setIsReordering(false) }
    : { label: 'Add', accessibilityLabel: 'Add module', onPress: () => onEdit('new') };

  const otherModuleCount = otherGroups.flatMap(([, termModules]) => termModules).length;
  const isCollapsed = !isExpanded && otherModuleCount > MAX_EXPANDED_MODULE_COUNT;

  return (
    <>
      <Section
        title="Modules"
        detail={otherModuleCount > 0 ? firstHeading : undefined}
        action={action}
      >
        <ListGroup>
          {firstModules.map(renderRow)}
          {firstModules.length === 0 && (
            <ListRow icon={PlusIcon} title="Add your first module" onPress={() => onEdit('new')} />
          )}
          {firstModules.length > 1 && !isReordering && (
            <ListRow
              icon={ArrowUpDownIcon}
              title="Reorder"
              titleColor="accent"
              hasChevron={false}
              onPress={() => setIsReordering(true)}
            />
          )}
          {isCollapsed && (
            <ListRow
              icon={LibraryIcon}
              title="Show other terms’ modules"
              titleColor="accent"
              value={String(otherModuleCount)}
              hasChevron={false}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </ListGroup>
        <TimetableEventsRow editor={eventGroupEditor} />
      </Section>
      {!isCollapsed &&
        otherGroups.map(([heading, termModules]) => (
          <Section key={heading} title={heading} titleColor="secondaryText">
            <ListGroup>{termModules.map(renderRow)}</ListGroup>
          </Section>
        ))}
    </>
  );
}
