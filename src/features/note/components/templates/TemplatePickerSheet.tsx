import { type ReactElement, useState } from 'react';

import type { DocumentNode } from '@/domain/document/noteDocument';
import { STUDY_TEMPLATES } from '@/domain/templates/studyTemplates';
import { SUBJECT_TEMPLATES } from '@/domain/templates/subjectTemplates';
import { createTemplateNodes, type NoteTemplate } from '@/domain/templates/template';
import { useEntitlement } from '@/hooks/useEntitlement';
import { MODULE_COLORS } from '@/theme/appearance';
import type { ToneName } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import { Grid } from '@/ui/Grid';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { TemplateCard } from './TemplateCard';
import { TemplatePreview } from './TemplatePreview';

const TEMPLATE_GROUPS = Object.entries({ Study: STUDY_TEMPLATES, ...SUBJECT_TEMPLATES });

/** Each study template has its own color. A subject's templates share one. */
function getCardTone(groupIndex: number, templateIndex: number): ToneName {
  return MODULE_COLORS[groupIndex === 0 ? templateIndex : groupIndex - 1] ?? 'accent';
}

interface TemplatePickerSheetProps {
  /** Called after `onClose`. */
  onSelect: (nodes: DocumentNode[]) => void;
  onClose: () => void;
}

export function TemplatePickerSheet({ onSelect, onClose }: TemplatePickerSheetProps): ReactElement {
  const { isLargeText } = useWindowLayout();
  const { isPlus, requirePlus } = useEntitlement();
  const [previewedTemplate, setPreviewedTemplate] = useState<NoteTemplate | null>(null);
  const isLocked = (template: NoteTemplate): boolean =>
    !isPlus && !STUDY_TEMPLATES.includes(template);
  const closePreview = (): void => setPreviewedTemplate(null);

  function applyTemplate(template: NoteTemplate): void {
    const insertTemplate = (): void => onSelect(createTemplateNodes(template));
    onClose();
    if (isLocked(template)) requirePlus(insertTemplate);
    else insertTemplate();
  }

  return (
    <>
      <Sheet title="Templates" action={{ label: 'Cancel', onPress: onClose }} onClose={onClose}>
        {TEMPLATE_GROUPS.map(([title, templates], groupIndex) => (
          <Section key={title} title={title}>
            <Grid columnCount={isLargeText ? 1 : 2} gap={SPACING.md}>
              {templates.map((template, index) => (
                <TemplateCard
                  key={template.name}
                  template={template}
                  tone={getCardTone(groupIndex, index)}
                  size="large"
                  isLocked={isLocked(template)}
                  onPress={() => setPreviewedTemplate(template)}
                />
              ))}
            </Grid>
          </Section>
        ))}
      </Sheet>
      {previewedTemplate && (
        <Sheet
          title={previewedTemplate.name}
          primaryAction={{
            label: isLocked(previewedTemplate) ? 'Use with Plus' : 'Use this template',
            onPress: () => applyTemplate(previewedTemplate),
          }}
          onClose={closePreview}
        >
          <TemplatePreview template={previewedTemplate} />
        </Sheet>
      )}
    </>
  );
}
