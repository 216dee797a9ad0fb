import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useMemo, useState } from 'react';

import { CandidateRow } from '@/components/deadlines/CandidateRow';
import { ImportButton } from '@/components/deadlines/ImportButton';
import type { AssessmentFeed, AssessmentTarget } from '@/domain/exams/assessment';
import { formatAssessmentCounts, formatAssessmentTitle } from '@/domain/exams/describeAssessments';
import type { ImportCandidate } from '@/domain/exams/importCandidates';
import { getModuleShortName } from '@/domain/modules/module';
import { useModules } from '@/hooks/CoreDataProvider';
import { Banner } from '@/ui/Banner';
import { ChipGroup } from '@/ui/ChipGroup';
import { ModulePickerSheet } from '@/ui/ModulePickerSheet';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Section } from '@/ui/Section';
import { SectionedList } from '@/ui/SectionedList';
import { Text } from '@/ui/Text';
import { TopBar } from '@/ui/TopBar';

import { findAmbiguousIds, listReviewSections } from './reviewSections';
import { useImportChoices } from '../hooks/useImportChoices';

const UNASSIGNED_LABELS = { exam: 'New module', deadline: 'No module' };

interface ImportReviewProps {
  title: string;
  description: string;
  feeds: readonly AssessmentFeed[];
  candidates: readonly ImportCandidate[];
  /** The exams that the import will mark as cancelled. */
  cancelledTargets?: readonly AssessmentTarget[];
}

/** A whole screen on which the student ticks `candidates` and assigns their modules. */
export function ImportReview({
  title,
  description,
  feeds,
  candidates,
  cancelledTargets = [],
}: ImportReviewProps): ReactElement {
  const modules = useModules();
  const { applyEdits, editCandidates, assignModule, groupNames, groupName, setGroupName } =
    useImportChoices(candidates);
  const [pickerCandidate, setPickerCandidate] = useState<ImportCandidate | null>(null);
  const ambiguousIds = useMemo(() => findAmbiguousIds(candidates), [candidates]);

  function selectModule(moduleId: string | null): void {
    if (pickerCandidate) assignModule(pickerCandidate, moduleId);
    setPickerCandidate(null);
  }

  function renderRow(candidate: ImportCandidate): ReactElement {
    const module = modules.find(({ id }) => id === candidate.moduleId);
    return (
      <CandidateRow
        candidate={candidate}
        title={formatAssessmentTitle(candidate.assessment, module)}
        isEventTitleShown={ambiguousIds.has(candidate.id)}
        tone={module?.color}
        picker={{
          name: 'Module',
          value: module ? getModuleShortName(module) : UNASSIGNED_LABELS[candidate.assessment.kind],
          tone: module?.color ?? 'slate',
          onOpen: () => setPickerCandidate(candidate),
        }}
        onEdit={(changes) => editCandidates([candidate], changes)}
      />
    );
  }

  const header = (
    <>
      <ScreenHeader
        title={title}
        overline={`${formatAssessmentCounts(candidates) || 'Nothing new'} found`}
        description={description}
      />
      {cancelledTargets.map((target) => (
        <Banner
          key={target.id}
          icon={CalendarXIcon}
          tone="orange"
          title={`${target.title} has been cancelled`}
          message="Its countdown and reminders will stop."
        />
      ))}
      {groupNames.length > 1 && (
        <Section title="Which group are you in?">
          <ChipGroup
            accessibilityLabel="Your group"
            options={[...groupNames, null].map((value) => ({ value, label: value ?? 'Not sure' }))}
            selectedValue={groupName}
            onSelect={setGroupName}
          />
        </Section>
      )}
    </>
  );

  return (
    <Screen
      hasFooterBorder
      footer={<ImportButton feeds={feeds} candidates={candidates.map(applyEdits)} />}
    >
      <TopBar />
      {/* Sections follow the unedited candidates, so that a row stays in position while it is edited. */}
      <SectionedList
        sections={listReviewSections(candidates)}
        header={header}
        renderRow={(candidate) => renderRow(applyEdits(candidate))}
      />
      {pickerCandidate && (
        <ModulePickerSheet
          modules={modules}
          selectedModuleId={pickerCandidate.moduleId}
          action={{
            label: UNASSIGNED_LABELS[pickerCandidate.assessment.kind],
            onPress: () => selectModule(null),
          }}
          onSelect={({ id }) => selectModule(id)}
          onClose={() => setPickerCandidate(null)}
        >
          <Text variant="detail" color="secondaryText" numberOfLines={8}>
            Listed as “{pickerCandidate.assessment.title}”
          </Text>
        </ModulePickerSheet>
      )}
    </Screen>
  );
}
