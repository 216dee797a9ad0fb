import type { ReactElement } from 'react';

import type { Settings } from '@/domain/settings';
import type { LineSpacing, TextSize } from '@/theme/appearance';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { FontPicker } from './FontPicker';

type Typography = Pick<Settings, 'fontId' | 'textSize' | 'lineSpacing'>;

const TEXT_SIZE_OPTIONS: { value: TextSize; label: string }[] = [
  { value: 'small', label: 'Small' },
  { value: 'medium', label: 'Medium' },
  { value: 'large', label: 'Large' },
  { value: 'extraLarge', label: 'Largest' },
];

const LINE_SPACING_OPTIONS: { value: LineSpacing; label: string }[] = [
  { value: 'compact', label: 'Compact' },
  { value: 'normal', label: 'Normal' },
  { value: 'wide', label: 'Wide' },
];

interface TypographyControlsProps extends Typography {
  onChange: (changes: Partial<Typography>) => void;
}

export function TypographyControls({
  onChange,
  ...typography
}: TypographyControlsProps): ReactElement {
  return (
    <>
      <FontPicker selectedFontId={typography.fontId} onSelect={(fontId) => onChange({ fontId })} />
      <Section title="Text size">
        <SegmentedControl
          accessibilityLabel="Text size"
          options={TEXT_SIZE_OPTIONS}
          selectedValue={typography.textSize}
          onSelect={(textSize) => onChange({ textSize })}
        />
      </Section>
      <Section title="Line spacing">
        <SegmentedControl
          accessibilityLabel="Line spacing"
          options={LINE_SPACING_OPTIONS}
          selectedValue={typography.lineSpacing}
          onSelect={(lineSpacing) => onChange({ lineSpacing })}
        />
      </Section>
    </>
  );
}
