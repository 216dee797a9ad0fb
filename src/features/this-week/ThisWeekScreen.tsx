import { type ReactElement, useState } from 'react';

import { useAppContext, useCurrentWeek, useModules } from '@/features/app-data';
import { Button } from '@/ui/Button';
import { ModuleCard } from '@/ui/ModuleCard';
import { ModulePickerSheet } from '@/ui/ModulePickerSheet';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { showUndoToast } from '@/ui/showToast';
import { TextField } from '@/ui/TextField';
import { Touchable } from '@/ui/Touchable';

export function ThisWeekScreen(): ReactElement {
  const week = useCurrentWeek();
  const modules = useModules();
  const { openNote } = useAppContext();
  const [open, setOpen] = useState(false);
  const [t, setT] = useState('');
  return (
    <ScrollScreen>
      <ScreenHeader title={week?.label ?? ''} />
      <Button label="Pick" onPress={() => setOpen(true)} />
      {open && (
        <ModulePickerSheet
          modules={modules}
          onSelect={() => {
            setOpen(false);
            showUndoToast('Picture deleted', () => setOpen(true));
          }}
          onClose={() => setOpen(false)}
        >
          <TextField label="Name" value={t} onChangeText={setT} autoFocus />
        </ModulePickerSheet>
      )}
      {week &&
        modules.map((module) => (
          <Touchable
            key={module.id}
            accessibilityLabel={`${module.title} note`}
            onPress={() => void openNote.open({ moduleId: module.id, weekId: week.id })}
          >
            <ModuleCard module={module} preview={null} caption="" />
          </Touchable>
        ))}
    </ScrollScreen>
  );
}
