import { type ReactElement, useState } from 'react';

import { parseLinkAddress } from '@/domain/notes/linkAddress';
import { FormSheet } from '@/ui/FormSheet';
import { TextField } from '@/ui/TextField';

import { usePane, usePaneState } from '../../hooks/PaneContext';

export function LinkSheet(): ReactElement {
  const { sendCommand, focusEditor, closeSheet } = usePane();
  const { link, hasSelectedText } = usePaneState(({ selection }) => selection);
  const initialLink = link ?? { href: '', text: '' };
  const [address, setAddress] = useState(initialLink.href);
  const [text, setText] = useState(initialLink.text);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const href = parseLinkAddress(address);
  const isTextChanged = text !== initialLink.text;

  function saveLink(): void {
    setHasSubmitted(true);
    if (!href) return;
    closeSheet();
    focusEditor();
    sendCommand({ type: 'setLink', href, text: isTextChanged ? text.trim() || href : undefined });
  }

  return (
    <FormSheet
      title={link ? 'Edit link' : 'Add link'}
      primaryAction={{ label: 'Save link', onPress: saveLink }}
      hasUnsavedChanges={isTextChanged || address !== initialLink.href}
      onClose={closeSheet}
    >
      <TextField
        label="Address"
        placeholder="example.com/reading"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="done"
        value={address}
        errorMessage={
          hasSubmitted && !href ? 'Enter a web address, an email address or a DOI.' : null
        }
        onChangeText={setAddress}
        onSubmitEditing={saveLink}
      />
      {(link !== null || !hasSelectedText) && (
        <TextField
          label="Text to show"
          placeholder="Optional"
          returnKeyType="done"
          value={text}
          onChangeText={setText}
          onSubmitEditing={saveLink}
        />
      )}
    </FormSheet>
  );
}
