import BookMinusIcon from 'lucide-react-native/icons/book-minus';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import BookPlusIcon from 'lucide-react-native/icons/book-plus';
import type { ReactElement } from 'react';

import { DraftModuleCaption } from '@/components/modules/DraftModuleCaption';
import type { ModuleTermOffer } from '@/domain/modules/moduleTermOffers';
import type { DraftModule } from '@/domain/setup/draftModule';
import { useModules, useWeeks } from '@/hooks/CoreDataProvider';

import { type ChangeRowProps, ChangeSection, type ChangeSectionsProps } from './ChangeSection';

function getDraftRowProps(module: DraftModule): ChangeRowProps {
  return {
    icon: BookOpenIcon,
    tone: module.color,
    title: module.title,
    subtitle: <DraftModuleCaption module={module} />,
  };
}

export function ModuleChangeSections({ changes, onToggle }: ChangeSectionsProps): ReactElement {
  const modules = useModules();
  const weeks = useWeeks();

  function getOfferRowProps({ moduleId, termId, kind }: ModuleTermOffer): ChangeRowProps {
    const module = modules.find(({ id }) => id === moduleId);
    const termName =
      changes.terms.find(({ id }) => id === termId)?.name ??
      weeks.find((week) => week.termId === termId)?.termName;
    return {
      icon: kind === 'add' ? BookPlusIcon : BookMinusIcon,
      tone: module?.color,
      title: module?.title ?? '',
      subtitle: kind === 'add' ? `Add to ${termName}` : `Take out of ${termName}. Its notes stay.`,
    };
  }

  return (
    <>
      <ChangeSection
        title="Modules to add"
        items={changes.modules.filter(({ isSuggested }) => isSuggested)}
        getRowProps={getDraftRowProps}
        onToggle={onToggle}
      />
      <ChangeSection
        title="Modules that you already have"
        items={changes.moduleTerms.filter(({ kind }) => kind === 'add')}
        getRowProps={getOfferRowProps}
        onToggle={onToggle}
      />
      <ChangeSection
        title="No longer in your timetable"
        items={changes.moduleTerms.filter(({ kind }) => kind === 'remove')}
        getRowProps={getOfferRowProps}
        onToggle={onToggle}
      />
      <ChangeSection
        title="Other events"
        items={changes.modules.filter(({ isSuggested }) => !isSuggested)}
        getRowProps={getDraftRowProps}
        onToggle={onToggle}
      />
    </>
  );
}
