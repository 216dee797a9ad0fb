import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { TermDatesFields } from '@/components/terms/TermDatesFields';
import { UniversityCard } from '@/components/terms/UniversityCard';
import type { SeriesInput } from '@/domain/schedule/editSeries';
import {
  createManualDraft,
  createManualModules,
  validateModuleTexts,
} from '@/domain/setup/manualSetup';
import { createCalendarProfile } from '@/domain/terms/calendarProfile';
import { getDefaultTermName } from '@/domain/terms/deriveTerms';
import { applyTermEdit, suggestNextTerm, validateTerm } from '@/domain/terms/editTerms';
import { getUsualCalendarSystem } from '@/domain/terms/matchCalendarSystem';
import { alignTerm, type Term } from '@/domain/terms/term';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { TextField } from '@/ui/TextField';
import { useToday } from '@/ui/TimeProvider';
import { TopBar } from '@/ui/TopBar';
import { UnsavedChangesGuard } from '@/ui/UnsavedChangesGuard';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { DraftClassesSection } from './components/DraftClassesSection';
import { useCompleteSetup } from './hooks/useCompleteSetup';

const INITIAL_MODULE_TEXTS = ['', ''];

export function ManualSetupScreen(): ReactElement {
  const today = useToday();
  const { isLargeText } = useWindowLayout();
  const { deviceSettings } = useServices();
  const [profile, setProfile] = useState(() =>
    createCalendarProfile({
      systemId: getUsualCalendarSystem(deviceSettings.getRegionCode()),
      universityId: null,
    }),
  );
  // The term follows the chosen university until the student edits it.
  const [editedTerm, setEditedTerm] = useState<Term | null>(null);
  const [moduleTexts, setModuleTexts] = useState(INITIAL_MODULE_TEXTS);
  const [moduleErrors, setModuleErrors] = useState<(string | undefined)[]>([]);
  const moduleInputsRef = useRef<(TextInput | null | undefined)[]>([]);
  const complete = useCompleteSetup();
  const [seriesInputs, setSeriesInputs] = useState<SeriesInput[]>([]);

  const term = editedTerm
    ? {
        ...alignTerm(editedTerm, profile.numbering.firstWeekday),
        name: getDefaultTermName(editedTerm, profile),
      }
    : { ...suggestNextTerm([], profile, today), id: 'first-term' };
  const exampleText = isLargeText ? 'e.g. Statistics' : 'e.g. ECON201 Microeconomics';
  const termErrors = validateTerm(term, [], today);

  /** Keeps one blank field at the end, for the next module. */
  function changeModuleText(changedIndex: number, text: string): void {
    const texts = moduleTexts.map((previous, index) => (index === changedIndex ? text : previous));
    setModuleTexts(texts.at(-1) === '' ? texts : [...texts, '']);
    setModuleErrors([]);
  }

  function submitForm(): void {
    const errors = validateModuleTexts(moduleTexts);
    setModuleErrors(errors);
    const invalidIndex = errors.findIndex(Boolean);
    // Focus scrolls the field and its error into view.
    if (invalidIndex !== -1) moduleInputsRef.current[invalidIndex]?.focus();
    else
      complete.run(
        createManualDraft(profile, applyTermEdit([], term, today), moduleTexts, seriesInputs),
      );
  }

  return (
    <ScrollScreen
      hasFooterBorder
      topBar={<TopBar />}
      footer={
        <Button
          label="Start taking notes"
          isDisabled={Object.keys(termErrors).length > 0}
          isLoading={complete.isPending}
          onPress={submitForm}
        />
      }
    >
      <UnsavedChangesGuard hasUnsavedChanges={moduleTexts.some(Boolean)} />
      <ScreenHeader title="Set up by hand" description="You can change any of this later." />
      <Section title="Modules">
        {moduleTexts.map((text, index) => (
          <TextField
            key={index}
            ref={(input) => {
              moduleInputsRef.current[index] = input;
            }}
            label={`Module ${index + 1}`}
            placeholder={index === 0 ? exampleText : 'Add another'}
            value={text}
            errorMessage={moduleErrors[index]}
            autoCapitalize="words"
            returnKeyType="done"
            onChangeText={(nextText) => changeModuleText(index, nextText)}
          />
        ))}
      </Section>
      <Section title="Term" detail={term.name}>
        <UniversityCard profile={profile} onChange={setProfile} />
        <TermDatesFields
          term={term}
          profile={profile}
          errors={termErrors}
          onChange={setEditedTerm}
        />
      </Section>
      <DraftClassesSection
        modules={createManualModules(moduleTexts)}
        term={term}
        profile={profile}
        seriesInputs={seriesInputs}
        onChange={setSeriesInputs}
      />
    </ScrollScreen>
  );
}
