import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, use, useState } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import type { TextVariant } from '@/theme/typography';

import { IsInBottomSheetContext } from './SheetContainers';
import { useTextStyle } from './Text';
import { useTheme } from './ThemeContext';

export interface TextInputProps extends NativeTextInputProps {
  /** A callback, because the sheet's input and the plain one declare different ref objects. */
  ref?: (input: NativeTextInput | null | undefined) => void;
  accessibilityLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  variant?: TextVariant;
}

/** A themed input with no frame. Forms use `TextField`. */
export function TextInput({
  accessibilityLabel,
  value,
  onChangeText,
  variant,
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const { palette, colorScheme } = useTheme();
  const { lineHeight, ...textStyle } = useTextStyle({ variant });
  const Input = use(IsInBottomSheetContext) ? BottomSheetTextInput : NativeTextInput;

  // A sheet receives new props one render late. A controlled input would revert the typed
  // character in between and move the caret, so the text is mirrored in local state.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function handleChangeText(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <Input
      aria-label={accessibilityLabel}
      value={text}
      onChangeText={handleChangeText}
      allowFontScaling={false}
      keyboardAppearance={colorScheme}
      placeholderTextColor={palette.secondaryText}
      cursorColor={palette.tones.accent.color}
      // iOS misaligns a single-line input that has a line height.
      style={[textStyle, inputProps.multiline && { lineHeight, textAlignVertical: 'top' }, style]}
      {...inputProps}
    />
  );
}
