import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import XIcon from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';
import { IconButton } from '@/ui/IconButton';
import { MenuSheet } from '@/ui/MenuSheet';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { ProgressBar } from '@/ui/ProgressBar';
import { screenStyles } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { useFlashcardActions } from '../hooks/useFlashcardActions';
import type { ReviewSession } from '../hooks/useReviewSession';

export function ReviewTopBar({ session }: { session: ReviewSession }): ReactElement {
  const { queue, flashcard, undoAnswer } = session;
  const { goBack } = useAppNavigation();
  const { listMenuItems } = useFlashcardActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const finishedCount = queue?.finishedCount ?? 0;
  const remainingCount = queue?.flashcards.length ?? 0;
  const menuItems = [
    ...(undoAnswer ? [{ title: 'Undo last answer', icon: UndoIcon, onPress: undoAnswer }] : []),
    ...(flashcard ? listMenuItems(flashcard) : []),
  ];

  return (
    <View style={[screenStyles.column, styles.bar]}>
      <IconButton icon={XIcon} accessibilityLabel="Close review" onPress={goBack} />
      <ProgressBar
        accessibilityLabel="Cards finished"
        fraction={finishedCount / Math.max(finishedCount + remainingCount, 1)}
        style={styles.progress}
      />
      {remainingCount > 0 && (
        <Text variant="caption" color="secondaryText">
          {remainingCount} left
        </Text>
      )}
      <IconButton
        icon={EllipsisIcon}
        accessibilityLabel="Review options"
        isDisabled={menuItems.length === 0}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet title="Review" items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  progress: { flex: 1 },
});
