import { type ReactElement, useState } from 'react';

import { RETENTION_DAY_COUNT } from '@/domain/deleted-items/retention';
import { preventDetailBreaks } from '@/domain/text/formatText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Footnote } from '@/ui/Footnote';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { ScreenProps } from '@/ui/navigation/routes';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { useDateFormatter } from '@/ui/TimeProvider';
import { TopBar } from '@/ui/TopBar';
import { revertToRestorePoint } from '@/use-cases/backup/restoreBackup';

import { ContentsGrid } from './components/ContentsGrid';
import { DeleteRestorePointSheet } from './components/DeleteRestorePointSheet';
import { FailureBanner } from './components/FailureBanner';
import { RestoreProgressScreen } from './components/RestoreProgressScreen';
import { useRestoreAction } from './hooks/useRestoreAction';

export function RestorePointScreen({ route }: ScreenProps<'RestorePoint'>): ReactElement {
  const { restorePoint } = route.params;
  const { goBack } = useAppNavigation();
  const { formatDateTime } = useDateFormatter();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const revertAction = useRestoreAction(
    (context, task) => revertToRestorePoint(context, restorePoint, task),
    'Earlier data restored',
  );

  if (revertAction.isPending) {
    return <RestoreProgressScreen title="Going back…" action={revertAction} />;
  }

  const createdAtText = preventDetailBreaks(formatDateTime(new Date(restorePoint.createdAtMs)));
  const topBar = (
    <TopBar>
      <Button
        label="Delete"
        variant="plain"
        tone="danger"
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </TopBar>
  );
  return (
    <ScrollScreen
      topBar={topBar}
      hasFooterBorder
      footer={<Button label="Go back to this" onPress={revertAction.run} />}
    >
      <ScreenHeader
        title="Go back to this data?"
        description={`Everything goes back to how it was on ${createdAtText}, just before a restore.`}
      />
      <FailureBanner title="The earlier data wasn’t restored" action={revertAction} />
      <Section title="What was here">
        <Card>
          <ContentsGrid contents={restorePoint.contents} />
        </Card>
        <Footnote>{`What’s here now is kept for ${RETENTION_DAY_COUNT} days too.`}</Footnote>
      </Section>
      {isConfirmingDeletion && (
        <DeleteRestorePointSheet
          restorePoint={restorePoint}
          onConfirm={goBack}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </ScrollScreen>
  );
}
