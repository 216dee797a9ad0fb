import FileTextIcon from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NotePreview } from '@/components/notes/NotePreview';
import { createDocument } from '@/domain/document/documentContent';
import { getPlainText } from '@/domain/document/documentText';
import type { Flashcard } from '@/domain/flashcards/flashcard';
import {
  containsAnswer,
  type FlashcardContent,
  getQuestionDocument,
  getRevealedDocument,
} from '@/domain/flashcards/flashcardContent';
import { getModuleShortName } from '@/domain/modules/module';
import { joinDetails } from '@/domain/text/formatText';
import { useModules, useWeeks } from '@/hooks/CoreDataProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { Announcement } from '@/ui/Announcement';
import { Card } from '@/ui/Card';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { FontScaleLimit } from '@/ui/FontScaleLimit';
import { Icon } from '@/ui/Icon';
import { PreviewText } from '@/ui/PreviewText';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';
import type { FlashcardDetails } from '@/use-cases/flashcards/loadFlashcardDetails';

import { useFlashcardActions } from '../hooks/useFlashcardActions';

/** At larger sizes the module, week and heading would leave the question little room. */
const MAX_CONTEXT_FONT_SCALE = 1.5;

function getSpokenText(content: FlashcardContent, isRevealed: boolean): string {
  const side = isRevealed ? createDocument(content.answer) : getQuestionDocument(content, 'blank');
  return `${isRevealed ? 'Answer' : 'Question'}: ${getPlainText(side) || 'a picture'}`;
}

interface FlashcardFaceProps {
  flashcard: Flashcard & FlashcardDetails;
  isRevealed: boolean;
  /** Draws the edge of another flashcard behind this one. */
  hasNext: boolean;
}

export function FlashcardFace({
  flashcard,
  isRevealed,
  hasNext,
}: FlashcardFaceProps): ReactElement {
  const styles = useStyles();
  const { isLargeText, isShort } = useWindowLayout();
  const isStacked = isLargeText && !isShort;
  const { content, heading, moduleId, weekStartDate } = flashcard;
  const module = useModules().find(({ id }) => id === moduleId);
  const week = useWeeks().find(({ startDate }) => startDate === weekStartDate);
  const { openInNote } = useFlashcardActions();
  const revealedDocument = getRevealedDocument(content);
  const isHeadingVisible = isRevealed || !containsAnswer(heading ?? '', content);

  return (
    <>
      <View style={[styles.nextEdge, !hasNext && styles.invisible]} />
      <Card isPadded={false} style={styles.card}>
        <FontScaleLimit maxScale={MAX_CONTEXT_FONT_SCALE}>
          <View style={styles.context}>
            {module && (
              <Tag label={getModuleShortName(module)} tone={module.color} style={styles.tag} />
            )}
            <View style={isStacked ? styles.stackedLocation : styles.location}>
              <PreviewText
                text={joinDetails([week?.label, isHeadingVisible && heading])}
                lineCount={isStacked ? 2 : 1}
                variant="caption"
                color="secondaryText"
              />
            </View>
          </View>
        </FontScaleLimit>
        <NotePreview
          document={isRevealed ? revealedDocument : getQuestionDocument(content, '?')}
          flashcard={{
            isCloze: content.kind === 'cloze',
            isRevealed,
            color: module?.color ?? 'slate',
            textLength: getPlainText(revealedDocument).length,
          }}
        />
        <Touchable
          accessibilityLabel="Open in note"
          style={styles.noteLink}
          onPress={() => openInNote(flashcard)}
        >
          <Icon icon={FileTextIcon} color="secondaryText" size={16} />
          <Text variant="caption" color="secondaryText">
            Open in note
          </Text>
        </Touchable>
      </Card>
      <Announcement message={getSpokenText(content, isRevealed)} />
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  nextEdge: {
    height: RADIUS.card * 2,
    marginBottom: SPACING.md - RADIUS.card * 2,
    marginHorizontal: SPACING.xl,
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
    opacity: 0.55,
  },
  invisible: { opacity: 0 },
  card: { flex: 1, borderRadius: RADIUS.sheet },
  context: {
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.lg + SPACING.xs,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
  tag: { alignSelf: 'center' },
  location: { flex: 1 },
  stackedLocation: { width: '100%' },
  noteLink: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.xl,
  },
}));
