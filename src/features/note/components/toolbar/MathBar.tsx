import ArrowRightToLineIcon from 'lucide-react-native/icons/arrow-right-to-line';
import { type ReactElement, useEffect, useState } from 'react';
import { type TextInput as NativeTextInput, View } from 'react-native';

import {
  getNextGroupIndex,
  insertMathSnippet,
  MATH_SNIPPETS,
  type MathSnippet,
} from '@/domain/notes/mathSnippets';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { ChipGroup } from '@/ui/ChipGroup';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { TextInput } from '@/ui/TextInput';
import { Touchable } from '@/ui/Touchable';
import { useLoadedFont } from '@/ui/useLoadedFont';

import { ToolRow } from './ToolRow';
import { usePane, usePaneState } from '../../hooks/PaneContext';
import type { Formula } from '../../hooks/paneState';

const PLACEMENT_OPTIONS = [
  { value: 'inline', label: 'In the line' },
  { value: 'block', label: 'Own line' },
];

/** Edits a formula's LaTeX. The formula in the note above is the live preview. */
export function MathBar(): ReactElement {
  const styles = useStyles();
  const { store, sendCommand, focusEditor } = usePane();
  const formula = usePaneState((state) => state.formula);
  // Some of the app's fonts draw a subscript digit at full size.
  const symbolFontId = useLoadedFont('inter');
  const [input, setInput] = useState<NativeTextInput | null>();
  const [selection, setSelection] = useState({
    start: formula.latex.length,
    end: formula.latex.length,
  });

  useEffect(() => () => sendCommand({ type: 'finishMath' }), [sendCommand]);

  function updateFormula(changes: Partial<Formula>): void {
    store.setState({ formula: { ...formula, ...changes } });
    sendCommand({ type: 'updateMath', ...formula, ...changes });
  }

  function moveCaret(caretIndex: number): void {
    input?.focus();
    setSelection({ start: caretIndex, end: caretIndex });
  }

  function insertSnippet(snippet: MathSnippet): void {
    const { latex, caretIndex } = insertMathSnippet(formula.latex, selection, snippet);
    updateFormula({ latex });
    moveCaret(caretIndex);
  }

  function finishEditing(): void {
    focusEditor();
    store.setState({ mode: 'edit' });
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.placement}>
          <ChipGroup
            accessibilityLabel="Formula position"
            options={PLACEMENT_OPTIONS}
            selectedValue={formula.isBlock ? 'block' : 'inline'}
            onSelect={(placement) => updateFormula({ isBlock: placement === 'block' })}
          />
        </View>
        <Button variant="plain" label="Done" onPress={finishEditing} />
      </View>
      <View style={styles.field}>
        <TextInput
          ref={setInput}
          accessibilityLabel="LaTeX"
          placeholder="LaTeX, such as x^2 + \frac{1}{2}"
          autoFocus
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          // This keyboard has no smart punctuation, which would turn a prime into a quotation mark.
          keyboardType="ascii-capable"
          value={formula.latex}
          selection={selection}
          style={styles.input}
          onChangeText={(latex) => updateFormula({ latex })}
          onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
        />
        <IconButton
          variant="plain"
          icon={ArrowRightToLineIcon}
          accessibilityLabel="Next part"
          onPress={() => moveCaret(getNextGroupIndex(formula.latex, selection.end))}
        />
      </View>
      <ToolRow>
        {MATH_SNIPPETS.map((snippet) => (
          <Touchable
            key={snippet.name}
            accessibilityLabel={snippet.name}
            style={styles.key}
            onPress={() => insertSnippet(snippet)}
          >
            <Text variant="headline" weight={500} fontId={symbolFontId}>
              {snippet.symbol}
            </Text>
          </Touchable>
        ))}
      </ToolRow>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  placement: { flex: 1 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: palette.controlBackground,
  },
  input: { flex: 1, minWidth: 0, maxHeight: 96, padding: SPACING.md },
  key: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    marginVertical: 6,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.tile,
  },
}));
