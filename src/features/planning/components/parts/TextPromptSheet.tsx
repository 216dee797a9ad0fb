import { type ReactElement, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { FormSheet } from '@/ui/FormSheet';
import { TextField } from '@/ui/TextField';

interface TextPromptSheetProps extends Pick<TextInputProps, 'placeholder' | 'inputMode'> {
  title: string;
  label: string;
  initialText?: string;
  findError: (text: string) => string | null;
  onSave: (text: string) => void;
  onClose: () => void;
}

export function TextPromptSheet({
  title,
  initialText = '',
  findError,
  onSave,
  onClose,
  ...fieldProps
}: TextPromptSheetProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errorMessage = findError(text);

  function saveText(): void {
    setHasSubmitted(true);
    if (errorMessage !== null) return;
    onSave(text);
    onClose();
  }

  return (
    <FormSheet
      title={title}
      hasUnsavedChanges={text !== initialText}
      primaryAction={{ label: 'Save', onPress: saveText }}
      onClose={onClose}
    >
      <TextField
        {...fieldProps}
        autoFocus
        returnKeyType="done"
        value={text}
        errorMessage={hasSubmitted ? errorMessage : null}
        onChangeText={setText}
        onSubmitEditing={saveText}
      />
    </FormSheet>
  );
}
