import type { ReactElement } from 'react';

import { formatWeekTitle } from '@/domain/calendar/week';
import type { Exam } from '@/domain/exams/exam';
import { getModuleShortName } from '@/domain/modules/module';
import {
  CONFIDENCE_LABELS,
  formatForgottenCount,
  formatTopicTitle,
  type Topic,
} from '@/domain/revision/topic';
import { joinDetails } from '@/domain/text/formatText';
import { ListRow } from '@/ui/ListRow';
import { Tag } from '@/ui/Tag';
import { useDateFormatter } from '@/ui/TimeProvider';

import { CONFIDENCE_TONES } from './confidenceTones';
import { useStartRevision } from '../hooks/useRevisionSession';

export function TopicRow({ exam, topic }: { exam: Exam; topic: Topic }): ReactElement {
  const { formatDayMonth } = useDateFormatter();
  const startRevision = useStartRevision();
  const { module, week, rating } = topic;
  const title = topic.heading ?? formatTopicTitle(topic);
  const subtitle = joinDetails([
    module.id !== exam.module.id && getModuleShortName(module),
    formatWeekTitle(week),
    formatForgottenCount(topic) ?? (rating && `revised ${formatDayMonth(rating.revisedAt)}`),
  ]);
  const confidenceLabel = rating ? CONFIDENCE_LABELS[rating.confidence] : 'New';

  return (
    <ListRow
      title={title}
      titleLineCount={2}
      subtitle={subtitle}
      accessibilityLabel={[title, subtitle, confidenceLabel].join(', ')}
      accessibilityHint="Starts revising this topic"
      accessory={
        <Tag
          label={confidenceLabel}
          tone={rating ? CONFIDENCE_TONES[rating.confidence] : 'slate'}
        />
      }
      hasChevron
      onPress={() => startRevision({ exam, topic, queuedExams: [exam] })}
    />
  );
}
