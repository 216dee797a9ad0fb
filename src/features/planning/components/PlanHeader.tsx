import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import { getModuleShortName } from '@/domain/modules/module';
import type { Plan } from '@/domain/plans/plan';
import {
  capitalizeFirstLetter,
  formatCount,
  joinDetails,
  preventDetailBreaks,
} from '@/domain/text/formatText';
import { SPACING } from '@/theme/layout';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useDateFormatter } from '@/ui/TimeProvider';

type PlanHeaderProps = Pick<Plan, 'title' | 'module' | 'wordCount' | 'dueDate'>;

export function PlanHeader({ title, module, wordCount, dueDate }: PlanHeaderProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const details = joinDetails([
    wordCount !== null && formatCount(wordCount, 'word'),
    `due ${formatDate(parseCalendarDate(dueDate))}`,
  ]);

  return (
    <View style={styles.header}>
      <View style={styles.details}>
        {module && <Tag label={getModuleShortName(module)} tone={module.color} />}
        <Text variant="caption" color="secondaryText">
          {preventDetailBreaks(capitalizeFirstLetter(details))}
        </Text>
      </View>
      <Text role="heading" variant="mediumTitle">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
