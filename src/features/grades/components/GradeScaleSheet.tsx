import { type ReactElement, useState } from 'react';

import { NumberInput, NumberRow } from '@/components/grades/NumberRow';
import { useGradeScale } from '@/components/grades/useGradeScale';
import { updateSettings } from '@/database/settings';
import { parseBoundaries } from '@/domain/grades/gradeInput';
import {
  DEFAULT_GRADE_SCALES,
  getGradeScale,
  type GradeScale,
  type GradeScaleId,
} from '@/domain/grades/gradeScale';
import { GRADE_SCALE_IDS } from '@/domain/settings';
import { useSettings } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { Footnote } from '@/ui/Footnote';
import { FormSheet } from '@/ui/FormSheet';
import { ListGroup } from '@/ui/ListGroup';
import { PickerRow } from '@/ui/PickerRow';

const SCALE_OPTIONS = GRADE_SCALE_IDS.map((value) => ({
  value,
  label: DEFAULT_GRADE_SCALES[value].label,
}));

function createForm({ id, bands }: GradeScale): { scaleId: GradeScaleId; texts: string[] } {
  return { scaleId: id, texts: bands.map(({ boundary }) => String(boundary)) };
}

export function GradeScaleSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { gradeBoundaries } = useSettings();
  const [initialForm] = useState(createForm(useGradeScale()));
  const [form, setForm] = useState(initialForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { scaleId, texts } = form;
  const defaultScale = DEFAULT_GRADE_SCALES[scaleId];
  const results = parseBoundaries(texts);
  const saveAction = useAction(
    ({ database }, boundaries: number[]) =>
      updateSettings(database, {
        gradeScaleId: scaleId,
        gradeBoundaries: { ...gradeBoundaries, [scaleId]: boundaries },
      }),
    { onSuccess: onClose },
  );

  function submitForm(): void {
    setHasSubmitted(true);
    const boundaries = results.flatMap(({ value }) => value ?? []);
    if (boundaries.length === texts.length) saveAction.run(boundaries);
  }

  function changeBoundary(bandIndex: number, nextText: string): void {
    setForm({
      scaleId,
      texts: texts.map((text, index) => (index === bandIndex ? nextText : text)),
    });
  }

  return (
    <FormSheet
      title="Marking scale"
      action={{
        label: 'Reset',
        accessibilityLabel: 'Reset boundaries',
        onPress: () => setForm(createForm(defaultScale)),
      }}
      primaryAction={{ label: 'Save', onPress: submitForm }}
      hasUnsavedChanges={form !== initialForm}
      onClose={onClose}
    >
      <ListGroup>
        <PickerRow
          title="Scale"
          options={SCALE_OPTIONS}
          selectedValue={scaleId}
          onSelect={(id) => setForm(createForm(getGradeScale(id, gradeBoundaries)))}
        />
        {defaultScale.bands.map(({ name }, index) => {
          const title = name === undefined ? `Target ${index + 1}` : `${name} from`;
          return (
            <NumberRow
              key={title}
              title={title}
              errorMessage={hasSubmitted ? results[index]?.errorMessage : undefined}
            >
              <NumberInput
                accessibilityLabel={title}
                suffix="%"
                value={texts[index] ?? ''}
                onChangeText={(text) => changeBoundary(index, text)}
              />
            </NumberRow>
          );
        })}
      </ListGroup>
      <Footnote>
        These apply to every module. Your course handbook has the exact boundaries.
      </Footnote>
    </FormSheet>
  );
}
