import GalleryVerticalEndIcon from 'lucide-react-native/icons/gallery-vertical-end';
import HighlighterIcon from 'lucide-react-native/icons/highlighter';
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { EmptyState } from '@/ui/EmptyState';
import { ScrollScreen } from '@/ui/ScrollScreen';
import type { ButtonAction } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { TopBar } from '@/ui/TopBar';

function Example({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.example}>
      <Text variant="section">{title}</Text>
      <View style={styles.sample}>{children}</View>
    </View>
  );
}

export function FlashcardInstructions(): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <Example title="Highlight the part to remember">
        <Text>
          Aspirin inhibits <Text style={styles.highlight}>cyclooxygenase</Text>.
        </Text>
      </Example>
      <Example title="Or type a question, :: and its answer">
        <Text>
          Unit of force{' '}
          <Text weight={700} color="accent">
            ::
          </Text>{' '}
          newton
        </Text>
      </Example>
    </Card>
  );
}

export function NoFlashcardsScreen({ action }: { action?: ButtonAction }): ReactElement {
  return (
    <ScrollScreen topBar={<TopBar />} footer={action && <Button {...action} />}>
      <EmptyState
        icons={[HighlighterIcon, GalleryVerticalEndIcon, NotebookPenIcon]}
        title="No flashcards yet"
        message="They come from your notes, so there’s nothing to copy out."
      />
      <FlashcardInstructions />
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  example: { gap: SPACING.sm },
  sample: { padding: SPACING.md, borderRadius: RADIUS.field, backgroundColor: palette.background },
  highlight: { backgroundColor: palette.highlights.yellow },
}));
