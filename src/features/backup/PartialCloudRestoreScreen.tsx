import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useEffect } from 'react';

import type { Omissions } from '@/domain/backup/omissions';
import { useAction } from '@/hooks/useAction';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { TopBar } from '@/ui/TopBar';
import { acknowledgeCloudRestore } from '@/use-cases/backup/cloudRestoreProblem';

import { ContentsGrid } from './components/ContentsGrid';

export function PartialCloudRestoreScreen({ omissions }: { omissions: Omissions }): ReactElement {
  const { goBack, navigateTo } = useAppNavigation();
  const { run: acknowledge } = useAction(acknowledgeCloudRestore);
  useEffect(() => acknowledge(), [acknowledge]);

  const footer = (
    <>
      <Button label="Restore a full backup" onPress={() => navigateTo('RestoreBackup')} />
      <Button label="Not now" variant="plain" onPress={goBack} />
    </>
  );
  return (
    <ScrollScreen topBar={<TopBar />} hasFooterBorder footer={footer}>
      <ScreenHeader
        title="Not everything came across"
        description="All your text and planning is here, but Google backup had no room for the rest."
      />
      <Section title="Left out">
        <Card>
          <ContentsGrid contents={omissions} />
        </Card>
        <Banner
          icon={SmartphoneIcon}
          tone="orange"
          title="Don’t erase your old phone yet"
          message="Export a backup from Settings there, then restore it here before you write more."
        />
      </Section>
    </ScrollScreen>
  );
}
