import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { STUDY_TEMPLATES } from '@/domain/templates/studyTemplates';
import { createTemplateNodes, type NoteTemplate } from '@/domain/templates/template';
import { MODULE_COLORS } from '@/theme/appearance';
import { SPACING } from '@/theme/layout';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { TemplateCard } from './TemplateCard';
import { usePane } from '../../hooks/PaneContext';
import { ToolRow } from '../toolbar/ToolRow';

/** With less height above the keyboard, the previews would cover the note's first line. */
const MIN_AVAILABLE_HEIGHT = 500;

/** Page previews in a blank note. A tap inserts the template. */
export function TemplateSuggestions(): ReactElement | null {
  const { focusEditor, sendCommand } = usePane();
  const { isLargeText } = useWindowLayout();
  const availableHeight = useWindowDimensions().height - useKeyboardState(({ height }) => height);
  if (isLargeText || availableHeight < MIN_AVAILABLE_HEIGHT) return null;

  function insertTemplate(template: NoteTemplate): void {
    focusEditor();
    sendCommand({ type: 'insertNodes', nodes: createTemplateNodes(template) });
  }

  return (
    <ToolRow>
      {STUDY_TEMPLATES.map((template, index) => (
        <View key={template.name} style={styles.card}>
          <TemplateCard
            template={template}
            tone={MODULE_COLORS[index] ?? 'accent'}
            size="small"
            accessibilityLabel={`Start with ${template.name}`}
            onPress={() => insertTemplate(template)}
          />
        </View>
      ))}
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  card: { width: 92, marginRight: SPACING.xs, paddingVertical: SPACING.xs },
});
