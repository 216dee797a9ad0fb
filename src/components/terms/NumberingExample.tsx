import type { ReactElement } from 'react';
import { View } from 'react-native';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import type { CalendarProfile } from '@/domain/terms/calendarProfile';
import { listExampleWeeks } from '@/domain/terms/listExampleWeeks';
import type { Term } from '@/domain/terms/term';
import { RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Grid } from '@/ui/Grid';
import { Text } from '@/ui/Text';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';
import { useWindowLayout } from '@/ui/useWindowLayout';

interface NumberingExampleProps {
  terms: readonly Term[];
  profile: CalendarProfile;
}

export function NumberingExample({ terms, profile }: NumberingExampleProps): ReactElement {
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  const { isLargeText } = useWindowLayout();
  const weeks = listExampleWeeks(terms, profile, useToday());

  return (
    <View aria-live="polite">
      <Grid columnCount={isLargeText ? 1 : weeks.length} gap={SPACING.sm}>
        {weeks.map(({ startDate, label, isTeaching }) => (
          <View
            key={startDate}
            style={[styles.week, isTeaching ? styles.teachingWeek : styles.breakWeek]}
          >
            <Text
              variant="section"
              color={isTeaching ? 'accent' : 'secondaryText'}
              style={styles.text}
            >
              {label}
            </Text>
            <Text variant="caption" color="secondaryText" style={styles.text}>
              {formatDate(parseCalendarDate(startDate))}
            </Text>
          </View>
        ))}
      </Grid>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  week: {
    flexGrow: 1,
    minHeight: 76,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  teachingWeek: { backgroundColor: palette.tones.accent.tint },
  breakWeek: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.controlBorder },
  text: { textAlign: 'center' },
}));
