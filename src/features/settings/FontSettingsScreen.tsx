import type { ReactElement } from 'react';

import { TypographyControls } from '@/components/typography/TypographyControls';
import { useSettings } from '@/hooks/CoreDataProvider';
import { useActiveAppearance } from '@/hooks/useActiveAppearance';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { Footnote } from '@/ui/Footnote';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { TopBar } from '@/ui/TopBar';

import { SampleNote } from './components/SampleNote';

export function FontSettingsScreen(): ReactElement {
  const { fontId, textSize, lineSpacing } = useSettings();
  const updateSettings = useUpdateSettings();
  const appearance = useActiveAppearance();

  return (
    <ScrollScreen topBar={<TopBar />}>
      <ScreenHeader title="Font and size" />
      <SampleNote appearance={appearance} />
      <TypographyControls
        fontId={fontId}
        textSize={textSize}
        lineSpacing={lineSpacing}
        onChange={updateSettings}
      />
      <Footnote>
        The font applies to the whole app; size and spacing apply to notes. Atkinson Hyperlegible
        and OpenDyslexic are designed to be easier to read.
      </Footnote>
    </ScrollScreen>
  );
}
