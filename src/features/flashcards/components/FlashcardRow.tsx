import type { ReactElement } from 'react';

import { createDocument } from '@/domain/document/documentContent';
import { summarizeDocument } from '@/domain/document/documentText';
import type { NoteDocument } from '@/domain/document/noteDocument';
import type { Flashcard } from '@/domain/flashcards/flashcard';
import { getQuestionDocument } from '@/domain/flashcards/flashcardContent';
import { ListRow } from '@/ui/ListRow';
import type { ColorName } from '@/ui/resolveColor';
import { Text } from '@/ui/Text';
import type { FlashcardDetails } from '@/use-cases/flashcards/loadFlashcardDetails';

function formatSide(side: NoteDocument): string {
  return summarizeDocument(side).preview || 'Picture';
}

function getStatus({ isSuspended, isKnown, schedule }: Flashcard): {
  label: string;
  color: ColorName;
} {
  if (isSuspended) return { label: 'Not asked', color: 'secondaryText' };
  if (!schedule) return { label: 'New', color: 'secondaryText' };
  return isKnown ? { label: 'Known', color: 'green' } : { label: 'Learning', color: 'orange' };
}

interface FlashcardRowProps {
  flashcard: Flashcard & FlashcardDetails;
  onPress: () => void;
}

export function FlashcardRow({ flashcard, onPress }: FlashcardRowProps): ReactElement {
  const { content, isSuspended } = flashcard;
  const status = getStatus(flashcard);
  const answer = formatSide(createDocument(content.answer));
  const spokenQuestion = formatSide(getQuestionDocument(content, 'blank'));
  return (
    <ListRow
      title={formatSide(getQuestionDocument(content, '_____'))}
      titleColor={isSuspended ? 'secondaryText' : 'text'}
      titleLineCount={3}
      subtitle={
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          <Text variant="caption" weight={600} color={status.color}>
            {status.label}
          </Text>
          {` · ${answer}`}
        </Text>
      }
      accessibilityLabel={`${spokenQuestion}, answer: ${answer}, ${status.label}`}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
