import MergeIcon from 'lucide-react-native/icons/merge';
import { type ReactElement, useState } from 'react';

import type { Module } from '@/domain/modules/module';
import { useModules } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { ModulePickerSheet } from '@/ui/ModulePickerSheet';
import { showToast } from '@/ui/showToast';
import { mergeModules } from '@/use-cases/modules/mergeModules';

interface MergeModuleSheetProps {
  source: Module;
  onMerged: (targetId: string) => void;
  onClose: () => void;
}

export function MergeModuleSheet({
  source,
  onMerged,
  onClose,
}: MergeModuleSheetProps): ReactElement {
  const otherModules = useModules().filter(({ id }) => id !== source.id);
  const [target, setTarget] = useState<Module | null>(null);
  const mergeAction = useAction(mergeModules, {
    onSuccess: (_, [{ targetId }]) => {
      onMerged(targetId);
      showToast({ message: 'Modules merged', icon: MergeIcon });
    },
  });

  return (
    <>
      <ModulePickerSheet
        title="Merge into…"
        modules={otherModules}
        onSelect={setTarget}
        onClose={onClose}
      />
      {target && (
        <ConfirmSheet
          title={`Merge into ${target.title}?`}
          message={`Everything in ${source.title} moves there, and notes from the same week are joined. Nothing is lost, but you can’t split them again.`}
          confirmLabel="Merge"
          tone="accent"
          onConfirm={() => mergeAction.run({ sourceId: source.id, targetId: target.id })}
          onClose={() => setTarget(null)}
        />
      )}
    </>
  );
}
