import { type ReactElement, useState } from 'react';

import { MODULE_COLORS } from '@/domain/appearance/appearance';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { STUDY_TEMPLATES } from '@/domain/templates/studyTemplates';
import { SUBJECT_TEMPLATES } from '@/domain/templates/subjectTemplates';
import { createTemplateNodes, type NoteTemplate } from '@/domain/templates/template';
import { useEntitlement } from '@/features/plus';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { ChipGroup } from '@/ui/ChipGroup';
import { Grid } from '@/ui/Grid';
import { Sheet } from '@/ui/Sheet';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { TemplateCard } from './TemplateCard';
import { TemplatePreview } from './TemplatePreview';

const SUBJECT_OPTIONS = [
  { value: null, label: 'Study' },
  ...Object.keys(SUBJECT_TEMPLATES).map((subject) => ({ value: subject, label: subject })),
];

interface TemplatePickerSheetProps {
  /** Called after `onClose`. */
  onSelect: (nodes: DocumentNode[]) => void;
  onClose: () => void;
}

export function TemplatePickerSheet({ onSelect, onClose }: TemplatePickerSheetProps): ReactElement {
  const { isLargeText } = useWindowLayout();
  const { isPlus, requirePlus } = useEntitlement();
  const [subject, setSubject] = useState<string | null>(null);
  const [previewedTemplate, setPreviewedTemplate] = useState<NoteTemplate | null>(null);
  const templates = subject === null ? STUDY_TEMPLATES : (SUBJECT_TEMPLATES[subject] ?? []);
  const isLocked = subject !== null && !isPlus;

  function applyTemplate(template: NoteTemplate): void {
    const insertTemplate = (): void => onSelect(createTemplateNodes(template));
    onClose();
    if (isLocked) requirePlus(insertTemplate);
    else insertTemplate();
  }

  if (previewedTemplate) {
    return (
      <Sheet
        title={previewedTemplate.name}
        action={{ label: 'All templates', onPress: () => setPreviewedTemplate(null) }}
        onClose={onClose}
      >
        <TemplatePreview template={previewedTemplate} />
        <Button
          label={isLocked ? 'Use with Plus' : 'Use this template'}
          onPress={() => applyTemplate(previewedTemplate)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title="Templates" onClose={onClose}>
      <ChipGroup
        isScrollable
        accessibilityLabel="Subject"
        options={SUBJECT_OPTIONS}
        selectedValue={subject}
        onSelect={setSubject}
      />
      <Grid columnCount={isLargeText ? 1 : 2} gap={SPACING.md}>
        {templates.map((template, index) => (
          <TemplateCard
            key={template.name}
            template={template}
            tone={MODULE_COLORS[index] ?? 'accent'}
            isLocked={isLocked}
            onPress={() => setPreviewedTemplate(template)}
          />
        ))}
      </Grid>
    </Sheet>
  );
}
