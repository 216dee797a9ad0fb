import type { ReactElement } from 'react';

import type { ReviewScope } from '@/domain/flashcards/flashcard';
import { formatCount } from '@/domain/text/formatText';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { Button } from '@/ui/Button';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { reviewQueueQuery } from '@/use-cases/flashcards/loadReviewQueue';

function formatLabel(dueCount: number, optionalCount: number): string {
  if (dueCount > 0) return `Review ${formatCount(dueCount, 'card')}`;
  return optionalCount > 0 ? `Practise ${formatCount(optionalCount, 'card')}` : 'Done for today';
}

interface StartReviewButtonProps {
  scope: ReviewScope;
  variant?: 'filled' | 'tinted';
}

/** Reviews what is due in `scope`, or else practises what comes next. */
export function StartReviewButton({ scope, variant }: StartReviewButtonProps): ReactElement | null {
  const { navigateTo } = useAppNavigation();
  const queue = useDatabaseQuery(
    reviewQueueQuery,
    { scope, addedIds: [] },
    { shouldKeepPreviousData: true },
  );
  if (!queue) return null;

  const dueCount = queue.flashcards.length;
  const addedIds = dueCount > 0 ? [] : queue.optionalIds;
  return (
    <Button
      variant={variant}
      label={formatLabel(dueCount, addedIds.length)}
      isDisabled={dueCount + addedIds.length === 0}
      onPress={() => navigateTo('FlashcardReview', { scope, addedIds })}
    />
  );
}
