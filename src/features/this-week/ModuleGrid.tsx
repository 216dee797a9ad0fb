import BookOpenIcon from 'lucide-react-native/icons/book-open';
import FlaskIcon from 'lucide-react-native/icons/flask-conical';
import ScaleIcon from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';

import { useModules } from '@/features/app-data';
import { SPACING } from '@/theme/layout';
import { EmptyState } from '@/ui/EmptyState';
import { Grid } from '@/ui/Grid';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { useWindowLayout } from '@/ui/useWindowLayout';
import type { WeekOverview } from '@/use-cases/loadWeekOverview';

import { WeekModuleCard } from './WeekModuleCard';

export function ModuleGrid({ overview }: { overview: WeekOverview }): ReactElement | null {
  const { isLargeText, isNarrow } = useWindowLayout();
  const { navigateTo } = useAppNavigation();
  const modules = useModules().filter(({ id }) => overview.moduleIds.includes(id));

  if (modules.length === 0 && !overview.week.isTeaching) return null;
  if (modules.length === 0) {
    return (
      <EmptyState
        icons={[FlaskIcon, BookOpenIcon, ScaleIcon]}
        title="No modules this term"
        message="Each module gets a note for every week."
        action={{
          label: 'Add a module',
          onPress: () => navigateTo('ModulesAndTerms', { action: 'addModule' }),
        }}
      />
    );
  }
  return (
    <Grid columnCount={isLargeText || isNarrow ? 1 : 2} gap={SPACING.md}>
      {modules.map((module) => (
        <WeekModuleCard key={module.id} module={module} overview={overview} />
      ))}
    </Grid>
  );
}
