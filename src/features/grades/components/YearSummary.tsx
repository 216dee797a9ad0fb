import { sum } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAverage, formatPercentage } from '@/domain/grades/formatGrades';
import { getBand, type GradeScale } from '@/domain/grades/gradeScale';
import { roundDown } from '@/domain/grades/rounding';
import { getAssumedCredits, getYearResult, type GradedModule } from '@/domain/grades/yearResult';
import { formatCount, joinDetails, preventDetailBreaks } from '@/domain/text/formatText';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { CreditsSheet } from './CreditsSheet';
import { ResultCard } from './ResultCard';
import { ResultRow } from './ResultRow';

interface YearSummaryProps {
  modules: readonly GradedModule[];
  scale: GradeScale;
}

function YearCard({ modules, scale }: YearSummaryProps): ReactElement {
  const result = getYearResult(modules, scale);
  if (!result) {
    return (
      <ResultCard
        headline={null}
        gradedShares={[]}
        caption="Choose a module to add a mark"
        tone="accent"
      />
    );
  }
  const { average, gradePointAverage, gradedShares } = result;
  return (
    <ResultCard
      headline={
        gradePointAverage === null
          ? {
              figure: formatPercentage(average),
              qualifier: 'estimate',
              bandName: getBand(scale, average).name,
            }
          : { figure: roundDown(gradePointAverage, 2).toFixed(2), qualifier: 'GPA estimate' }
      }
      gradedShares={gradedShares}
      caption={`${formatPercentage(sum(gradedShares))} of the year is marked`}
      tone="accent"
    />
  );
}

function ModuleRow({ module, scale }: { module: GradedModule; scale: GradeScale }): ReactElement {
  const { navigateTo } = useAppNavigation();
  const { average, gradedShare } = module.result;
  const rowProps = {
    title: module.title,
    titleLineCount: 2,
    subtitle: joinDetails([
      module.credits !== null && formatCount(module.credits, 'credit'),
      average !== null && preventDetailBreaks(`${formatPercentage(gradedShare)} marked`),
    ]),
    hasChevron: true,
    onPress: () => navigateTo('Grades', { moduleId: module.id }),
  };
  if (average === null) return <ListRow {...rowProps} value="No marks" />;

  const bandName = getBand(scale, average).name;
  return (
    <ResultRow {...rowProps} value={formatAverage(average, scale)}>
      <View style={styles.result}>
        <Text variant="headline" color={module.color}>
          {formatPercentage(average)}
        </Text>
        {bandName !== undefined && (
          <Text variant="caption" color="secondaryText">
            {bandName}
          </Text>
        )}
      </View>
    </ResultRow>
  );
}

function describeWeighting(modules: readonly GradedModule[]): string {
  const assumedCredits = getAssumedCredits(modules);
  if (assumedCredits === undefined) return 'Modules count equally until you add their credits.';
  return modules.some(({ credits }) => credits === null)
    ? `Modules are weighted by credits, taken as ${assumedCredits} where you haven’t added them.`
    : 'Modules are weighted by credits.';
}

export function YearSummary({ modules, scale }: YearSummaryProps): ReactElement {
  const [isEditingCredits, setIsEditingCredits] = useState(false);
  return (
    <>
      <YearCard modules={modules} scale={scale} />
      <Section
        title="Modules"
        action={{ label: 'Credits', onPress: () => setIsEditingCredits(true) }}
      >
        <ListGroup>
          {modules.map((module) => (
            <ModuleRow key={module.id} module={module} scale={scale} />
          ))}
        </ListGroup>
        <Footnote>
          This is an estimate from your marks so far. {describeWeighting(modules)} Your university’s
          rules may differ.
        </Footnote>
      </Section>
      {isEditingCredits && (
        <CreditsSheet modules={modules} onClose={() => setIsEditingCredits(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'flex-end' },
});
