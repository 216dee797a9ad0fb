import GalleryVerticalEndIcon from 'lucide-react-native/icons/gallery-vertical-end';
import type { ReactElement } from 'react';

import { formatProgress, sumProgress } from '@/domain/flashcards/progress';
import { useModules, useSettings } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { Card } from '@/ui/Card';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';
import { TopBar } from '@/ui/TopBar';
import { moduleProgressQuery } from '@/use-cases/flashcards/progressQueries';

import { FlashcardInstructions, NoFlashcardsScreen } from './components/FlashcardInstructions';
import { KnownProgress } from './components/KnownProgress';
import { LoadingFlashcardsScreen } from './components/LoadingFlashcardsScreen';
import { StartReviewButton } from './components/StartReviewButton';

export function FlashcardsScreen(): ReactElement {
  const { navigateTo } = useAppNavigation();
  const modules = useModules();
  const { isFlashcardLineEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const progressList = useDatabaseQuery(moduleProgressQuery);
  if (!progressList) return <LoadingFlashcardsScreen />;
  if (progressList.length === 0) return <NoFlashcardsScreen />;

  const moduleRows = modules.map(({ id, title, color }) => {
    const progress = progressList.find(({ moduleId }) => moduleId === id);
    return (
      progress && (
        <ListRow
          key={id}
          icon={GalleryVerticalEndIcon}
          tone={color}
          title={title}
          titleLineCount={2}
          subtitle={formatProgress(progress)}
          onPress={() => navigateTo('ModuleFlashcards', { moduleId: id })}
        />
      )
    );
  });

  return (
    <ScrollScreen topBar={<TopBar />} footer={<StartReviewButton scope="daily" />} hasFooterBorder>
      <ScreenHeader title="Flashcards" />
      <Card>
        <KnownProgress progress={sumProgress(progressList)} tone="accent" />
      </Card>
      <ListGroup>{moduleRows}</ListGroup>
      <ListGroup>
        <SwitchRow
          title="Show due cards on This Week"
          isOn={isFlashcardLineEnabled}
          onChange={(isOn) => updateSettings({ isFlashcardLineEnabled: isOn })}
        />
      </ListGroup>
      <Section title="Make more">
        <FlashcardInstructions />
      </Section>
    </ScrollScreen>
  );
}
