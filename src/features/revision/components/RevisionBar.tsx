import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import EyeIcon from 'lucide-react-native/icons/eye';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { countDaysToExam } from '@/domain/exams/exam';
import { getRevisionMethod, PHASE_LABELS } from '@/domain/revision/revisionMethod';
import { CONFIDENCE_LABELS, CONFIDENCE_LEVELS, formatTopicTitle } from '@/domain/revision/topic';
import { joinDetails, preventDetailBreaks } from '@/domain/text/formatText';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { FontScaleLimit } from '@/ui/FontScaleLimit';
import { IconButton } from '@/ui/IconButton';
import { screenStyles } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useNow } from '@/ui/TimeProvider';
import { useWindowLayout } from '@/ui/useWindowLayout';
import type { TopicRevision } from '@/use-cases/revision/editRevision';

import { CONFIDENCE_TONES } from './confidenceTones';
import { useFinishRevision } from '../hooks/useRevisionSession';

/** Of the window's height. A longer instruction scrolls. */
const MAX_INSTRUCTION_FRACTION = 0.27;
const MAX_RATING_FONT_SCALE = 1.5;

function Instruction({
  revision,
  isWide,
}: {
  revision: TopicRevision;
  isWide: boolean;
}): ReactElement {
  const { exam, topic, startedAt } = revision;
  const { isLargeText } = useWindowLayout();
  const { height } = useWindowDimensions();
  const method = getRevisionMethod(exam.format, countDaysToExam(exam, startedAt));
  const remainingMinutes = method.durationMinutes - differenceInMinutes(useNow(), startedAt);
  const timeLabel = remainingMinutes > 0 ? `${remainingMinutes} min left` : 'Time’s up';

  return (
    <ScrollView style={[styles.fill, { maxHeight: height * MAX_INSTRUCTION_FRACTION }]}>
      <View style={isWide && styles.row}>
        {/* At large sizes the instruction needs the title's space. */}
        {!isLargeText && (
          <Text role="heading" variant="headline" numberOfLines={1} style={styles.title}>
            {topic.heading ?? formatTopicTitle(topic)}
          </Text>
        )}
        <Text variant="caption" weight={600} color={topic.module.color}>
          {joinDetails([
            !isLargeText && PHASE_LABELS[method.phase],
            preventDetailBreaks(timeLabel),
          ])}
        </Text>
      </View>
      <Text variant="detail" color="secondaryText">
        {method.instruction}
      </Text>
    </ScrollView>
  );
}

interface RevisionBarProps {
  revision: TopicRevision;
  isTextHidden: boolean;
  onToggleText: () => void;
}

/** The instruction and ratings under a note that is being revised. */
export function RevisionBar({
  revision,
  isTextHidden,
  onToggleText,
}: RevisionBarProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { isSplitView, isLargeText } = useWindowLayout();
  const finishAction = useFinishRevision();
  const isPhoneLandscape = width > height && !isSplitView;

  return (
    <View style={[screenStyles.column, styles.bar, isPhoneLandscape && styles.landscapeBar]}>
      <View style={[styles.row, isPhoneLandscape && styles.fill]}>
        <Instruction revision={revision} isWide={isPhoneLandscape} />
        {revision.topic.hasBody && (
          <IconButton
            icon={isTextHidden ? EyeIcon : EyeOffIcon}
            accessibilityLabel={isTextHidden ? 'Show and edit the note' : 'Hide the text again'}
            onPress={onToggleText}
          />
        )}
      </View>
      <FontScaleLimit maxScale={MAX_RATING_FONT_SCALE}>
        <View style={styles.row}>
          {CONFIDENCE_LEVELS.map((confidence) => (
            <Button
              key={confidence}
              isGuarded
              variant="tinted"
              tone={CONFIDENCE_TONES[confidence]}
              label={CONFIDENCE_LABELS[confidence]}
              accessibilityLabel={`Finish as ${CONFIDENCE_LABELS[confidence]}`}
              isDisabled={finishAction.isPending}
              style={[
                styles.rating,
                isPhoneLandscape ? styles.landscapeRating : !isLargeText && styles.equalWidth,
              ]}
              onPress={() => finishAction.run(revision, confidence)}
            />
          ))}
        </View>
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.md, paddingVertical: SPACING.md },
  landscapeBar: { maxWidth: '100%', flexDirection: 'row', paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  title: { flexShrink: 1 },
  rating: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xs },
  landscapeRating: { minWidth: 76 },
  equalWidth: { flexBasis: 0 },
});
