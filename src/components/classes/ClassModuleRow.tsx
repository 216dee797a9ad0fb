import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getModuleShortName } from '@/domain/modules/module';
import type { ListedModule } from '@/domain/schedule/listedModules';
import { ListRow } from '@/ui/ListRow';
import { ModulePickerSheet } from '@/ui/ModulePickerSheet';
import { Tag } from '@/ui/Tag';

interface ClassModuleRowProps {
  modules: readonly ListedModule[];
  moduleId: string;
  onChange: (moduleId: string) => void;
}

export function ClassModuleRow({
  modules,
  moduleId,
  onChange,
}: ClassModuleRowProps): ReactElement | null {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const module = modules.find(({ id }) => id === moduleId);
  if (!module) return null;

  function selectModule(selectedId: string): void {
    setIsPickerOpen(false);
    onChange(selectedId);
  }

  return (
    <>
      <ListRow
        title="Module"
        accessibilityLabel={`Module, ${module.title}`}
        accessory={
          <Tag label={getModuleShortName(module)} tone={module.color} style={styles.tag} />
        }
        hasChevron={modules.length > 1}
        onPress={modules.length > 1 ? () => setIsPickerOpen(true) : undefined}
      />
      {isPickerOpen && (
        <ModulePickerSheet
          modules={modules}
          selectedModuleId={moduleId}
          onSelect={({ id }) => selectModule(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '55%' },
});
