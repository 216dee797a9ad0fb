import GalleryVerticalEndIcon from 'lucide-react-native/icons/gallery-vertical-end';
import type { ReactElement } from 'react';

import { AgendaRow } from '@/components/agenda/AgendaRow';
import { formatWorkload } from '@/domain/flashcards/formatWorkload';
import { Icon } from '@/ui/Icon';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Text } from '@/ui/Text';
import { useWindowLayout } from '@/ui/useWindowLayout';
import { DAILY_REVIEW } from '@/use-cases/flashcards/loadReviewQueue';

/** The last line of This Week's agenda. */
export function DueFlashcardsRow({ dueCount }: { dueCount: number }): ReactElement {
  const { navigateTo } = useAppNavigation();
  const { isLargeText } = useWindowLayout();
  const title = formatWorkload(dueCount);
  return (
    <AgendaRow
      leading={isLargeText ? '' : <Icon icon={GalleryVerticalEndIcon} color="accent" size={20} />}
      title={title}
      detail={
        <Text variant="section" color="accent">
          Review
        </Text>
      }
      accessibilityLabel={`Review ${title}`}
      onPress={() => navigateTo('FlashcardReview', DAILY_REVIEW)}
    />
  );
}
