import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { PHASE_LABELS } from '@/domain/revision/revisionMethod';
import { CONFIDENCE_LABELS, CONFIDENCE_LEVELS, formatTopicTitle } from '@/domain/revision/topic';
import { joinDetails, preventDetailBreaks } from '@/domain/text/formatText';
import { useAction } from '@/hooks/useAction';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { IconButton } from '@/ui/IconButton';
import { screenStyles } from '@/ui/Screen';
import { showToast } from '@/ui/showToast';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { useNow } from '@/ui/TimeProvider';
import { useWindowLayout } from '@/ui/useWindowLayout';
import { rateTopic } from '@/use-cases/revision/editRevision';

import { CONFIDENCE_TONES } from './confidenceTones';
import { type RevisionSession, useRevisionSession } from '../hooks/useRevisionSession';

function RatingButtons({ exam, topic }: RevisionSession): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useWindowLayout();
  const { closeNote } = useNoteNavigation();
  const rateAction = useAction(rateTopic, {
    onSuccess: (_, [, , confidence]) => {
      closeNote();
      showToast({
        message: `Marked ${CONFIDENCE_LABELS[confidence]}`,
        icon: CheckIcon,
        hapticKind: 'success',
      });
    },
  });
  return (
    <View style={styles.ratings}>
      {CONFIDENCE_LEVELS.map((confidence) => (
        <Button
          key={confidence}
          isGuarded
          variant="plain"
          tone={CONFIDENCE_TONES[confidence]}
          label={CONFIDENCE_LABELS[confidence]}
          accessibilityLabel={`Finish as ${CONFIDENCE_LABELS[confidence]}`}
          style={[styles.rating, !isLargeText && styles.equalWidth]}
          onPress={() => rateAction.run(exam.id, topic, confidence)}
        />
      ))}
    </View>
  );
}

function MethodCard({ session }: { session: RevisionSession }): ReactElement {
  const { topic, method, startedAt } = session;
  const styles = useStyles();
  const { tint } = useTheme().palette.tones[topic.module.color];
  const [isExpanded, setIsExpanded] = useState(true);
  const remainingMinutes = method.durationMinutes - differenceInMinutes(useNow(), startedAt);
  const { isLargeText } = useWindowLayout();
  // At large sizes the instruction needs the space of the title and the rating prompt.
  const areLabelsVisible = isExpanded && !isLargeText;

  return (
    <View style={[screenStyles.column, styles.container]}>
      <View style={[styles.card, { backgroundColor: tint }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.header}>
            <View style={styles.labels}>
              <Text variant="caption" weight={600} color={topic.module.color}>
                {joinDetails([
                  PHASE_LABELS[method.phase],
                  remainingMinutes > 0
                    ? preventDetailBreaks(`${remainingMinutes} min left`)
                    : 'Time’s up',
                ])}
              </Text>
              {areLabelsVisible && (
                <Text role="heading" variant="headline" numberOfLines={2}>
                  {topic.heading ?? formatTopicTitle(topic)}
                </Text>
              )}
            </View>
            <IconButton
              variant="plain"
              icon={isExpanded ? ChevronUpIcon : ChevronDownIcon}
              color={topic.module.color}
              accessibilityLabel={isExpanded ? 'Hide method' : 'Show method'}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </View>
          {isExpanded && <Text variant="detail">{method.instruction}</Text>}
          {areLabelsVisible && (
            <Text variant="caption" weight={600} color="secondaryText" style={styles.question}>
              Finished? Say how it went
            </Text>
          )}
        </ScrollView>
        {isExpanded && <RatingButtons {...session} />}
      </View>
    </View>
  );
}

/** Shows the method and the rating buttons above a note that was opened for revision. */
export function RevisionBanner(): ReactElement | null {
  const session = useRevisionSession();
  return session && <MethodCard key={session.requestId} session={session} />;
}

const useStyles = createThemedStyles((palette) => ({
  container: { maxHeight: '42%', paddingVertical: SPACING.xs },
  card: { flexShrink: 1, borderRadius: RADIUS.card, paddingVertical: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACING.md },
  labels: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  question: { marginTop: SPACING.sm },
  ratings: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  rating: {
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: RADIUS.field,
    backgroundColor: palette.surface,
  },
  equalWidth: { flexBasis: 0 },
}));
