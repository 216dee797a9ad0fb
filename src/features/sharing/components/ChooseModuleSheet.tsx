import InboxIcon from 'lucide-react-native/icons/inbox';
import { type ReactElement, useState } from 'react';

import type { Module } from '@/domain/modules/module';
import { listMentionedModules } from '@/domain/share-intake/listMentionedModules';
import { formatSharePreview, type PendingShare } from '@/domain/share-intake/pendingShare';
import { joinDetails } from '@/domain/text/formatText';
import { useModules } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { ModulePickerSheet } from '@/ui/ModulePickerSheet';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { useDateFormatter } from '@/ui/TimeProvider';
import { discardShare } from '@/use-cases/share-intake/appendShare';

interface ChooseModuleSheetProps {
  share: PendingShare;
  /** For example "1 of 2". */
  positionLabel: string | null;
  onSelect: (module: Module) => void;
  onClose: () => void;
}

export function ChooseModuleSheet({
  share,
  positionLabel,
  onSelect,
  onClose,
}: ChooseModuleSheetProps): ReactElement {
  const modules = useModules();
  const { navigateTo } = useAppNavigation();
  const { formatDateTime } = useDateFormatter();
  const discard = useAction(discardShare);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function openModuleEditor(): void {
    onClose();
    navigateTo('ModulesAndTerms', { action: 'addModule' });
  }

  return (
    <>
      <ModulePickerSheet
        title="Which module?"
        action={{ label: 'Later', onPress: onClose }}
        modules={modules}
        suggestedModules={listMentionedModules(modules, share)}
        isGuarded
        onSelect={onSelect}
        onClose={onClose}
      >
        <Banner
          icon={InboxIcon}
          tone="slate"
          title={joinDetails([
            positionLabel,
            `Shared ${formatDateTime(new Date(share.receivedAt))}`,
          ])}
          message={formatSharePreview(share)}
          action={{ label: 'Discard', onPress: () => setIsConfirmingDiscard(true) }}
        />
        {modules.length === 0 && <Button label="Add a module" onPress={openModuleEditor} />}
      </ModulePickerSheet>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard this item?"
          message="It won’t be added to any note."
          confirmLabel="Discard"
          onConfirm={() => discard.run(share.id)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
