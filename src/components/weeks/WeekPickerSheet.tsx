import { type ReactElement, useState } from 'react';

import { weekNoteColorsQuery } from '@/database/weekNoteColors';
import { findWeekContaining, type Week } from '@/domain/calendar/week';
import { findTermSection, splitIntoTermSections } from '@/domain/schedule/termSections';
import { useCurrentWeek, useWeeks } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { SPACING } from '@/theme/layout';
import { ChipGroup } from '@/ui/ChipGroup';
import { Grid } from '@/ui/Grid';
import { Sheet } from '@/ui/Sheet';
import { useToday } from '@/ui/TimeProvider';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { WeekTile } from './WeekTile';

interface WeekPickerSheetProps {
  title: string;
  selectedWeekId: string;
  /** Replaces the stored weeks and the current week. */
  range?: { weeks: readonly Week[]; currentWeek: Week };
  onSelect: (week: Week) => void;
  onClose: () => void;
}

export function WeekPickerSheet({
  title,
  selectedWeekId,
  range,
  onSelect,
  onClose,
}: WeekPickerSheetProps): ReactElement {
  const { isLargeText } = useWindowLayout();
  const storedRange = { weeks: useWeeks(), currentWeek: useCurrentWeek() };
  const { weeks: allWeeks, currentWeek } = range ?? storedRange;
  const sections = splitIntoTermSections(allWeeks);
  const [termId, setTermId] = useState(findTermSection(sections, selectedWeekId)?.termId ?? null);

  const weeks = sections.find((section) => section.termId === termId)?.weeks ?? [];
  const todayWeek = findWeekContaining(weeks, useToday());
  const weekIds = weeks.map(({ id }) => id);
  const noteColors = useDatabaseQuery(weekNoteColorsQuery, weekIds) ?? [];

  return (
    <Sheet
      title={title}
      action={currentWeek && { label: 'Today', onPress: () => onSelect(currentWeek) }}
      onClose={onClose}
    >
      {sections.length > 1 && (
        <ChipGroup
          isScrollable
          accessibilityLabel="Term"
          options={sections.map((section) => ({
            value: section.termId,
            label: section.termName,
          }))}
          selectedValue={termId}
          onSelect={setTermId}
        />
      )}
      <Grid columnCount={isLargeText ? 1 : 3} gap={SPACING.sm}>
        {weeks.map((week) => (
          <WeekTile
            key={week.id}
            week={week}
            noteColors={noteColors
              .filter(({ weekId }) => weekId === week.id)
              .map(({ color }) => color)}
            isCurrent={week === todayWeek}
            isSelected={week.id === selectedWeekId}
            onPress={() => onSelect(week)}
          />
        ))}
      </Grid>
    </Sheet>
  );
}
