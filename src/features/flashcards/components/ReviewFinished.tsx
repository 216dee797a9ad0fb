import CheckIcon from 'lucide-react-native/icons/check';
import CoffeeIcon from 'lucide-react-native/icons/coffee';
import GalleryVerticalEndIcon from 'lucide-react-native/icons/gallery-vertical-end';
import type { ReactElement } from 'react';

import type { ReviewQueue } from '@/domain/flashcards/reviewQueue';
import { formatCount } from '@/domain/text/formatText';
import { Announcement } from '@/ui/Announcement';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { ScrollScreen } from '@/ui/ScrollScreen';

import { ReviewTopBar } from './ReviewTopBar';
import { useNextReviewLabel } from '../hooks/useNextReviewLabel';
import type { ReviewSession } from '../hooks/useReviewSession';

const TITLE = 'That’s all for today';

export function ReviewFinished({
  session,
  queue,
}: {
  session: ReviewSession;
  queue: ReviewQueue;
}): ReactElement {
  const { finishedCount, optionalIds, nextReviewDate } = queue;
  const { goBack } = useAppNavigation();
  const nextReviewLabel = useNextReviewLabel(nextReviewDate);
  const sentences = [
    finishedCount > 0 && `You reviewed ${formatCount(finishedCount, 'card')}.`,
    nextReviewLabel && `${nextReviewLabel}.`,
  ];

  return (
    <ScrollScreen
      topBar={<ReviewTopBar session={session} />}
      footer={
        <>
          {optionalIds.length > 0 && (
            <Button
              isGuarded
              variant="plain"
              label={`Practise ${optionalIds.length} more`}
              onPress={session.addOptionalFlashcards}
            />
          )}
          <Button isGuarded label="Done" onPress={goBack} />
        </>
      }
    >
      <EmptyState
        icons={[GalleryVerticalEndIcon, CheckIcon, CoffeeIcon]}
        tone="green"
        title={TITLE}
        message={sentences.filter(Boolean).join('\n')}
      />
      <Announcement message={TITLE} />
    </ScrollScreen>
  );
}
