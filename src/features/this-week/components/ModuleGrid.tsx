import BookOpenIcon from 'lucide-react-native/icons/book-open';
import FlaskIcon from 'lucide-react-native/icons/flask-conical';
import ScaleIcon from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { listInactiveModules } from '@/domain/schedule/classSchedule';
import { useModules } from '@/hooks/CoreDataProvider';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { EmptyState } from '@/ui/EmptyState';
import { Grid } from '@/ui/Grid';
import { MODULE_CARD_PADDING } from '@/ui/ModuleCard';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { useTheme } from '@/ui/ThemeContext';
import { useLayoutWidth } from '@/ui/useLayoutWidth';
import { useWindowLayout } from '@/ui/useWindowLayout';
import type { WeekOverview } from '@/use-cases/timetable/loadWeekOverview';

import { getCardLayout } from './cardLayout';
import { WeekModuleCard } from './WeekModuleCard';

export function ModuleGrid({ overview }: { overview: WeekOverview }): ReactElement | null {
  const theme = useTheme();
  const { isNarrow } = useWindowLayout();
  // The initial value is exact on a phone, so its first frame needs no correction.
  const [gridWidth, handleLayout] = useLayoutWidth(useWindowDimensions().width - 2 * SCREEN_MARGIN);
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

  const inactiveModules = listInactiveModules(modules, overview);
  const activeModules = modules.filter((module) => !inactiveModules.includes(module));
  // One full card would fill the rest of a small phone's screen.
  const fullModules = isNarrow ? [] : activeModules;
  const compactModules = isNarrow ? [...activeModules, ...inactiveModules] : inactiveModules;
  const textWidth = (gridWidth - SPACING.md) / 2 - 2 * MODULE_CARD_PADDING;
  const titles = fullModules.map(({ title }) => title);
  const { columnCount, titleVariant } = getCardLayout(titles, textWidth, theme);
  return (
    <View style={styles.container} onLayout={handleLayout}>
      {fullModules.length > 0 && (
        <Grid columnCount={columnCount} gap={SPACING.md}>
          {fullModules.map((module) => (
            <WeekModuleCard
              key={module.id}
              module={module}
              overview={overview}
              titleVariant={titleVariant}
            />
          ))}
        </Grid>
      )}
      {compactModules.length > 0 && (
        <View style={styles.compactCards}>
          {compactModules.map((module) => (
            <WeekModuleCard key={module.id} isCompact module={module} overview={overview} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  compactCards: { gap: SPACING.sm },
});
