import BookOpenIcon from 'lucide-react-native/icons/book-open';
import FlaskIcon from 'lucide-react-native/icons/flask-conical';
import ScaleIcon from 'lucide-react-native/icons/scale';
import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';

import { prioritizeTaughtModules } from '@/domain/schedule/classSchedule';
import { useModules } from '@/hooks/CoreDataProvider';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { EmptyState } from '@/ui/EmptyState';
import { Grid } from '@/ui/Grid';
import { MODULE_CARD_PADDING } from '@/ui/ModuleCard';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { useTheme } from '@/ui/ThemeContext';
import type { WeekOverview } from '@/use-cases/timetable/loadWeekOverview';

import { getCardLayout } from './cardLayout';
import { WeekModuleCard } from './WeekModuleCard';

export function ModuleGrid({ overview }: { overview: WeekOverview }): ReactElement | null {
  const theme = useTheme();
  // The initial value is exact on a phone, so its first frame needs no correction.
  const [gridWidth, setGridWidth] = useState(useWindowDimensions().width - 2 * SCREEN_MARGIN);
  const { navigateTo } = useAppNavigation();
  const modules = useModules().filter(({ id }) => overview.moduleIds.includes(id));

  function updateGridWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab reports a width of 0.
    if (layout.width > 0) setGridWidth(layout.width);
  }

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

  const textWidth = (gridWidth - SPACING.md) / 2 - 2 * MODULE_CARD_PADDING;
  const titles = modules.map(({ title }) => title);
  const { columnCount, titleVariant } = getCardLayout(titles, textWidth, theme);
  return (
    <View onLayout={updateGridWidth}>
      <Grid columnCount={columnCount} gap={SPACING.md}>
        {prioritizeTaughtModules(modules, overview.classes).map((module) => (
          <WeekModuleCard
            key={module.id}
            module={module}
            overview={overview}
            titleVariant={titleVariant}
          />
        ))}
      </Grid>
    </View>
  );
}
