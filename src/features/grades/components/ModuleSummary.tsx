import ScaleIcon from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';

import { useGradeScale } from '@/components/grades/useGradeScale';
import { formatBandTarget, formatPercentage } from '@/domain/grades/formatGrades';
import type { GradeItem } from '@/domain/grades/gradeItem';
import { getBand } from '@/domain/grades/gradeScale';
import {
  type BandTarget,
  isFullyGraded,
  isWeightComplete,
  listBandTargets,
  listGradedShares,
  type ModuleResult,
} from '@/domain/grades/moduleResult';
import { formatWeight } from '@/domain/text/formatText';
import type { ToneName } from '@/theme/colors';
import { Banner } from '@/ui/Banner';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { ResultCard } from './ResultCard';
import { ResultRow } from './ResultRow';

function WeightBanner({ totalWeight }: { totalWeight: number }): ReactElement {
  return (
    <Banner
      icon={ScaleIcon}
      tone="orange"
      title={`Weights add up to ${formatWeight(totalWeight)}`}
      message={
        totalWeight < 100
          ? `The other ${formatWeight(100 - totalWeight)} counts as work still to come.`
          : 'They are scaled to 100% until you correct them.'
      }
    />
  );
}

function TargetRow({ band, status, requiredAverage }: BandTarget): ReactElement {
  const title = formatBandTarget(band);
  if (status === 'secured') return <ListRow title={title} value="Already yours" />;
  if (status === 'unreachable') return <ListRow title={title} value="Out of reach" />;
  return (
    <ResultRow title={title} value={`${requiredAverage}% in the rest`}>
      <Text variant="section" weight={400} color="secondaryText">
        <Text variant="section">{requiredAverage}%</Text> in the rest
      </Text>
    </ResultRow>
  );
}

interface ModuleSummaryProps {
  items: readonly GradeItem[];
  result: ModuleResult;
  tone: ToneName;
}

export function ModuleSummary({ items, result, tone }: ModuleSummaryProps): ReactElement {
  const { average, totalWeight, gradedShare, earnedShare } = result;
  const scale = useGradeScale();
  const targets = listBandTargets(result, scale);
  const qualifier = isFullyGraded(result) ? 'overall' : 'so far';
  return (
    <>
      <ResultCard
        headline={
          average === null
            ? null
            : {
                figure: formatPercentage(average),
                qualifier,
                bandName: getBand(scale, average).name,
              }
        }
        gradedShares={listGradedShares(items)}
        caption={`${formatPercentage(gradedShare)} of the module is marked`}
        tone={tone}
      />
      {!isWeightComplete(totalWeight) && <WeightBanner totalWeight={totalWeight} />}
      {targets.length > 0 && (
        <Section title="To finish with">
          <ListGroup>
            {targets.map((target) => (
              <TargetRow key={target.band.boundary} {...target} />
            ))}
          </ListGroup>
          {targets.some(({ status }) => status === 'unreachable') && (
            <Footnote>
              Full marks in the rest would give you{' '}
              {formatPercentage(earnedShare + 100 - gradedShare)}.
            </Footnote>
          )}
        </Section>
      )}
    </>
  );
}
