import { type ReactElement, useState } from 'react';

import { FontPicker } from '@/components/typography/FontPicker';
import { TypographyControls } from '@/components/typography/TypographyControls';
import { INHERITED_TYPOGRAPHY, type NoteTypography } from '@/domain/notes/note';
import { useSettings } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Sheet } from '@/ui/Sheet';
import { setNoteTypography } from '@/use-cases/notes/setNoteTypography';

import { usePane, usePaneState } from '../../hooks/PaneContext';
import type { FontScope } from '../../hooks/paneState';

const SCOPE_OPTIONS: { value: FontScope; label: string }[] = [
  { value: 'selection', label: 'Selected text' },
  { value: 'note', label: 'Whole note' },
];

interface FontSheetProps {
  typography: NoteTypography;
  initialScope: FontScope;
}

export function FontSheet({ typography, initialScope }: FontSheetProps): ReactElement {
  const { noteKey, sendCommand, closeSheet } = usePane();
  const selection = usePaneState((state) => state.selection);
  const settings = useSettings();
  const updateAction = useAction(setNoteTypography);
  const [scope, setScope] = useState(selection.hasSelectedText ? initialScope : 'note');

  const isNoteScope = scope === 'note';
  const noteFontId = typography.fontId ?? settings.fontId;
  const hasOverride = isNoteScope
    ? Object.values(typography).some(Boolean)
    : selection.fontId !== null;

  function setSelectionFont(fontId: NoteTypography['fontId']): void {
    closeSheet();
    sendCommand({ type: 'setFont', fontId });
  }

  function resetOverride(): void {
    if (isNoteScope) updateAction.run(noteKey, INHERITED_TYPOGRAPHY);
    else setSelectionFont(null);
  }

  return (
    <Sheet
      title={selection.hasSelectedText ? 'Font' : 'Font for this note'}
      action={hasOverride ? { label: 'Reset', onPress: resetOverride } : undefined}
      onClose={closeSheet}
    >
      {selection.hasSelectedText && (
        <SegmentedControl
          accessibilityLabel="Apply to"
          options={SCOPE_OPTIONS}
          selectedValue={scope}
          onSelect={setScope}
        />
      )}
      {isNoteScope ? (
        <TypographyControls
          fontId={noteFontId}
          textSize={typography.textSize ?? settings.textSize}
          lineSpacing={typography.lineSpacing ?? settings.lineSpacing}
          onChange={(changes) => updateAction.run(noteKey, changes)}
        />
      ) : (
        <FontPicker selectedFontId={selection.fontId ?? noteFontId} onSelect={setSelectionFont} />
      )}
    </Sheet>
  );
}
