import FileTextIcon from 'lucide-react-native/icons/file-text';
import ShareIcon from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import type { Module } from '@/domain/modules/module';
import { useAction } from '@/hooks/useAction';
import { IconButton } from '@/ui/IconButton';
import { MenuSheet } from '@/ui/MenuSheet';
import { exportToAnki } from '@/use-cases/flashcards/exportToAnki';

export function ExportFlashcardsButton({ module }: { module: Module }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const exportAction = useAction(exportToAnki);
  const ankiItem = {
    title: 'Text file for Anki',
    subtitle: 'With maths and tags, but no pictures. In Anki, choose Import.',
    icon: FileTextIcon,
    onPress: () => exportAction.run(module),
  };
  return (
    <>
      <IconButton
        icon={ShareIcon}
        accessibilityLabel="Export cards"
        isDisabled={exportAction.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet title="Export cards" items={[ankiItem]} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
