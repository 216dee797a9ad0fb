import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import type { QuickAddSpan } from '@/domain/quick-add/quickAddResult';
import { splitByRanges } from '@/domain/quick-add/textRange';
import type { Tone, ToneName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { Text, useTextStyle } from '@/ui/Text';
import { TextInput } from '@/ui/TextInput';
import { useTheme } from '@/ui/ThemeContext';

interface QuickAddFieldProps {
  text: string;
  spans: readonly QuickAddSpan[];
  moduleTone?: ToneName;
  errorMessage: string | null;
  shouldFocus: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

const PLACEHOLDER = 'Try “Essay Friday noon”';
const TEXT_OPTIONS = { variant: 'title', weight: 500 } as const;
/** Nested text cannot have padding, so a highlight is drawn twice, shifted to each side. */
const HIGHLIGHT_OFFSETS = [-2, 2];

/** The highlighted text sets the field's height. An input with transparent text lies over it. */
export function QuickAddField({
  text,
  spans,
  moduleTone = 'accent',
  errorMessage,
  shouldFocus,
  onChangeText,
  onSubmit,
}: QuickAddFieldProps): ReactElement {
  const { tones, surface } = useTheme().palette;
  const textStyle = useTextStyle(TEXT_OPTIONS);

  const segments = splitByRanges(text, spans);

  function renderSegments(getStyle: (tone: Tone) => TextStyle): ReactNode {
    return segments.map(({ text: segmentText, range }) => {
      if (!range) return segmentText;
      const tone = tones[range.field === 'module' ? moduleTone : 'accent'];
      return (
        <Text key={range.startIndex} {...TEXT_OPTIONS} style={getStyle(tone)}>
          {segmentText}
        </Text>
      );
    });
  }

  const highlights = HIGHLIGHT_OFFSETS.map((translateX) => (
    <Text
      key={translateX}
      aria-hidden
      {...TEXT_OPTIONS}
      textBreakStrategy="simple"
      style={[styles.text, styles.layer, styles.transparent, { transform: [{ translateX }] }]}
    >
      {renderSegments(({ tint }) => ({
        ...styles.transparent,
        backgroundColor: tint,
        borderRadius: 6,
      }))}
    </Text>
  ));

  return (
    <View style={[styles.field, { backgroundColor: surface }]}>
      <View>
        {spans.length > 0 && highlights}
        <Text
          aria-hidden
          {...TEXT_OPTIONS}
          color={text === '' ? 'secondaryText' : 'text'}
          textBreakStrategy="simple"
          style={styles.text}
        >
          {text === '' ? PLACEHOLDER : renderSegments(({ color }) => ({ color }))}
        </Text>
        <TextInput
          accessibilityLabel="To-do name"
          accessibilityHint="You can include a module and a date"
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          autoFocus={shouldFocus}
          multiline
          scrollEnabled={false}
          blurOnSubmit
          returnKeyType="done"
          textBreakStrategy="simple"
          style={[textStyle, styles.text, styles.layer, styles.transparent]}
        />
      </View>
      {errorMessage !== null && (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  text: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
  error: { paddingBottom: SPACING.sm },
  layer: { position: 'absolute', inset: 0 },
  // Android treats `transparent`, whose value is 0, as an unset color.
  transparent: { color: 'rgba(255, 255, 255, 0)' },
});
