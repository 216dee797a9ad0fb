import CheckIcon from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { AssessmentFeed } from '@/domain/exams/assessment';
import { formatAssessmentCounts } from '@/domain/exams/describeAssessments';
import type { ImportCandidate } from '@/domain/exams/importCandidates';
import { useModules } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { RADIUS, SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { ChipGroup } from '@/ui/ChipGroup';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { ListSeparator } from '@/ui/ListGroup';
import { ModulePickerSheet } from '@/ui/ModulePickerSheet';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Screen, screenStyles } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScreenList } from '@/ui/ScreenList';
import { Section, SectionHeader } from '@/ui/Section';
import { showToast } from '@/ui/showToast';
import { Text } from '@/ui/Text';
import { TopBar } from '@/ui/TopBar';
import { importAssessments } from '@/use-cases/exams/importAssessments';

import { CandidateRow } from './CandidateRow';
import { listReviewEntries, type ReviewEntry } from './reviewEntries';
import { useImportChoices } from '../hooks/useImportChoices';

interface ImportReviewProps {
  title: string;
  description: string;
  feeds: readonly AssessmentFeed[];
  candidates: readonly ImportCandidate[];
}

function ImportButton({
  feeds,
  candidates,
}: Pick<ImportReviewProps, 'feeds' | 'candidates'>): ReactElement {
  const { navigateTo } = useAppNavigation();
  const selection = candidates.filter(({ isSelected }) => isSelected);
  const countText = formatAssessmentCounts(selection);
  const isUpdate = selection.every(({ status }) => status === 'moved');
  const hasOnlyDeadlines =
    selection.length > 0 && selection.every(({ assessment }) => assessment.kind === 'deadline');

  // The candidates change as the import commits, so the confirmation is fixed when it starts.
  const importAction = useAction(async (context) => {
    await importAssessments(context, feeds, candidates);
    navigateTo(hasOnlyDeadlines ? 'Todos' : 'Exams');
    if (selection.length === 0) return;
    showToast({
      message: `${countText} ${isUpdate ? 'updated' : 'imported'}`,
      icon: CheckIcon,
      hapticKind: 'success',
    });
  });

  const verb = isUpdate ? 'Update' : 'Import';
  return (
    <Button
      label={selection.length > 0 ? `${verb} ${countText}` : 'Done'}
      isLoading={importAction.isPending}
      onPress={importAction.run}
    />
  );
}

/** A whole screen on which the student ticks `candidates` and assigns their modules. */
export function ImportReview({
  title,
  description,
  feeds,
  candidates,
}: ImportReviewProps): ReactElement {
  const styles = useStyles();
  const modules = useModules();
  const { applyEdits, setSelected, assignModule, groupNames, groupName, setGroupName } =
    useImportChoices(candidates);
  const [pickerCandidate, setPickerCandidate] = useState<ImportCandidate | null>(null);
  // Sections follow the unedited candidates, so that a row stays in position while it is edited.
  const entries = listReviewEntries(candidates).map((entry) => ({
    ...entry,
    candidate: applyEdits(entry.candidate),
  }));

  function selectModule(moduleId: string | null): void {
    if (pickerCandidate) assignModule(pickerCandidate, moduleId);
    setPickerCandidate(null);
  }

  function renderEntry({
    candidate,
    sectionTitle,
    isLastInSection,
    isOneOfSeveral,
  }: ReviewEntry): ReactElement {
    const isFirst = sectionTitle !== null;
    return (
      <View style={[screenStyles.column, isFirst && styles.sectionStart]}>
        {isFirst && <SectionHeader title={sectionTitle} />}
        <View
          style={[styles.cell, isFirst && styles.firstCell, isLastInSection && styles.lastCell]}
        >
          {!isFirst && <ListSeparator />}
          <CandidateRow
            candidate={candidate}
            isEventTitleShown={isOneOfSeveral}
            onToggle={() => setSelected(candidate, !candidate.isSelected)}
            onOpenModulePicker={() => setPickerCandidate(candidate)}
          />
        </View>
      </View>
    );
  }

  return (
    <Screen
      hasFooterBorder
      footer={<ImportButton feeds={feeds} candidates={entries.map(({ candidate }) => candidate)} />}
    >
      <TopBar />
      <ScreenList
        data={entries}
        keyExtractor={({ candidate }) => candidate.key}
        renderItem={({ item }) => renderEntry(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={[screenStyles.column, styles.header]}>
            <ScreenHeader
              title={title}
              overline={`${formatAssessmentCounts(candidates) || 'Nothing new'} found`}
              description={description}
            />
            {groupNames.length > 1 && (
              <Section title="Which group are you in?">
                <ChipGroup
                  accessibilityLabel="Your group"
                  options={[...groupNames, null].map((value) => ({
                    value,
                    label: value ?? 'Not sure',
                  }))}
                  selectedValue={groupName}
                  onSelect={setGroupName}
                />
              </Section>
            )}
          </View>
        }
      />
      {pickerCandidate && (
        <ModulePickerSheet
          modules={modules}
          selectedModuleId={pickerCandidate.moduleId}
          action={{
            label: pickerCandidate.assessment.kind === 'exam' ? 'New module' : 'No module',
            onPress: () => selectModule(null),
          }}
          onSelect={({ id }) => selectModule(id)}
          onClose={() => setPickerCandidate(null)}
        >
          <Text variant="detail" color="secondaryText" numberOfLines={3}>
            Listed as “{pickerCandidate.assessment.title}”
          </Text>
        </ModulePickerSheet>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  content: { paddingBottom: SPACING.xl },
  header: { gap: SPACING.md },
  sectionStart: { paddingTop: SPACING.sm },
  cell: { backgroundColor: palette.surface },
  firstCell: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
