import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CalendarRangeIcon from 'lucide-react-native/icons/calendar-range';
import CheckIcon from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import {
  applySelection,
  countSelectedChanges,
  getReviewChanges,
  listChanges,
  listDependentIds,
  type ReviewList,
  type Selectable,
} from '@/domain/setup/timetableOffer';
import { formatCount } from '@/domain/text/formatText';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useAction } from '@/hooks/useAction';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Footnote } from '@/ui/Footnote';
import { LoadingState } from '@/ui/LoadingState';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { ScreenProps } from '@/ui/navigation/routes';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { showToast } from '@/ui/showToast';
import { TopBar } from '@/ui/TopBar';
import { confirmTimetableOffer } from '@/use-cases/timetable/syncTimetable';

import { ModuleChangeSections } from './components/ModuleChangeSections';
import { TermChangeSections } from './components/TermChangeSections';

const LIST_OPTIONS = [
  { value: 'pending', label: 'To review' },
  { value: 'declined', label: 'Left out' },
] as const;

const LIST_TEXTS = {
  pending: {
    footnote: 'Anything you untick moves to Left out. Your notes stay in their weeks.',
    emptyState: {
      title: 'All up to date',
      message: 'There is nothing new to review.',
    },
  },
  declined: {
    footnote: 'Tick anything that you want after all.',
    emptyState: { title: 'Nothing left out', message: 'Whatever you turn down is kept here.' },
  },
};

export function TimetableChangesScreen({ route }: ScreenProps<'TimetableChanges'>): ReactElement {
  const { goBack } = useAppNavigation();
  const offer = useStore(useAppContext().timetableSync.store, (state) => state.offer);
  const [list, setList] = useState<ReviewList>(route.params.list);
  // A sync replaces `offer`, so the student's ticks are kept apart from it.
  const [selectionById, setSelectionById] = useState<Record<string, boolean>>({});
  const confirm = useAction(confirmTimetableOffer, {
    onSuccess: (_, [confirmedChanges]) => {
      const isUpdated = countSelectedChanges(confirmedChanges) > 0;
      showToast({
        message: isUpdated ? 'Timetable updated' : 'Moved to Left out',
        icon: CheckIcon,
      });
      goBack();
    },
  });

  const changes = applySelection(getReviewChanges(offer, list), selectionById);
  const selectedCount = countSelectedChanges(changes);
  const hasChanges = listChanges(changes).length > 0;

  function toggleChange({ id, isSelected }: Selectable<unknown>): void {
    const entries = [id, ...listDependentIds(changes, id)].map(
      (key) => [key, !isSelected] as const,
    );
    setSelectionById({ ...selectionById, ...Object.fromEntries(entries) });
  }

  const isDeclining = selectedCount === 0 && list === 'pending';
  const applyLabel =
    selectedCount === 0 ? 'Apply' : `Apply ${formatCount(selectedCount, 'change')}`;
  const confirmButton = (
    <Button
      isGuarded
      label={isDeclining ? 'Leave these out' : applyLabel}
      variant={isDeclining ? 'tinted' : 'filled'}
      isDisabled={selectedCount === 0 && !isDeclining}
      isLoading={confirm.isPending}
      onPress={() => confirm.run(changes)}
    />
  );

  return (
    <ScrollScreen hasFooterBorder topBar={<TopBar />} footer={hasChanges && confirmButton}>
      <ScreenHeader overline="Timetable" title="Changes" />
      <SegmentedControl
        accessibilityLabel="Changes"
        options={LIST_OPTIONS}
        selectedValue={list}
        onSelect={setList}
      />
      {!offer && <LoadingState label="Checking your timetable" />}
      {offer && !hasChanges && (
        <EmptyState
          icons={[CalendarRangeIcon, CalendarCheckIcon, BookOpenIcon]}
          {...LIST_TEXTS[list].emptyState}
        />
      )}
      {hasChanges && (
        <>
          <TermChangeSections changes={changes} onToggle={toggleChange} />
          <ModuleChangeSections changes={changes} onToggle={toggleChange} />
          <Footnote>{LIST_TEXTS[list].footnote}</Footnote>
        </>
      )}
    </ScrollScreen>
  );
}
