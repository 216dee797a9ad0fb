import { memo, type ReactElement } from 'react';

import { getModuleShortName } from '@/domain/modules/module';
import { useModules } from '@/hooks/CoreDataProvider';
import { ChipGroup } from '@/ui/ChipGroup';

interface ModuleFilterProps {
  moduleId: string | null;
  onChange: (moduleId: string | null) => void;
}

/** A degree has dozens of modules, so a keystroke in the search field does not render them again. */
export const ModuleFilter = memo(function ModuleFilter({
  moduleId,
  onChange,
}: ModuleFilterProps): ReactElement {
  const modules = useModules();
  return (
    <ChipGroup
      isScrollable
      accessibilityLabel="Module"
      options={[
        { value: null, label: 'All' },
        ...modules.map((module) => ({ value: module.id, label: getModuleShortName(module) })),
      ]}
      selectedValue={moduleId}
      onSelect={onChange}
    />
  );
});
