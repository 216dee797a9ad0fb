import type { ReactElement } from 'react';

import { useSettings, useUpdateSettings } from '@/features/app-data';
import { useActiveAppearance } from '@/features/plus';
import { Footnote } from '@/ui/Footnote';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { TopBar } from '@/ui/TopBar';

import { SampleNote } from './SampleNote';
import { TypographyControls } from './TypographyControls';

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
