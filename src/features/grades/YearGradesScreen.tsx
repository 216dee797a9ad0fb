import { type ReactElement, useState } from 'react';

import { useGradeScale } from '@/components/grades/useGradeScale';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { ChipGroup } from '@/ui/ChipGroup';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { LoadingState } from '@/ui/LoadingState';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { TopBar } from '@/ui/TopBar';
import { gradedYearsQuery } from '@/use-cases/grades/gradeQueries';

import { GradeScaleSheet } from './components/GradeScaleSheet';
import { YearSummary } from './components/YearSummary';

export function YearGradesScreen(): ReactElement {
  const years = useDatabaseQuery(gradedYearsQuery);
  const scale = useGradeScale();
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);
  const [isEditingScale, setIsEditingScale] = useState(false);
  const year =
    years?.find(({ label }) => label === selectedLabel) ??
    years?.find(({ isCurrent }) => isCurrent) ??
    years?.at(-1);

  return (
    <ScrollScreen topBar={<TopBar />}>
      <ScreenHeader title="Year overview" overline={year?.label} />
      {years && years.length > 1 && (
        <ChipGroup
          accessibilityLabel="Year"
          options={years.map(({ label }) => ({ value: label, label }))}
          selectedValue={year?.label ?? null}
          onSelect={setSelectedLabel}
        />
      )}
      {!years && <LoadingState label="Loading marks…" />}
      {year && <YearSummary modules={year.modules} scale={scale} />}
      <ListGroup>
        <ListRow
          title="Marking scale"
          value={scale.label}
          onPress={() => setIsEditingScale(true)}
        />
      </ListGroup>
      {isEditingScale && <GradeScaleSheet onClose={() => setIsEditingScale(false)} />}
    </ScrollScreen>
  );
}
