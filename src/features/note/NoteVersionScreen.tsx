import HistoryIcon from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { NotePreview } from '@/components/notes/NotePreview';
import { noteVersionQuery } from '@/database/noteVersions';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { Button } from '@/ui/Button';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { ScreenProps } from '@/ui/navigation/routes';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/showToast';
import { useDateFormatter } from '@/ui/TimeProvider';
import { TopBar } from '@/ui/TopBar';
import { restoreNoteVersion } from '@/use-cases/notes/restoreNoteVersion';

export function NoteVersionScreen({ route }: ScreenProps<'NoteVersion'>): ReactElement {
  const { versionId, isCurrent, header, typography } = route.params;
  const { dismissRootScreens } = useAppNavigation();
  const { formatDateTime } = useDateFormatter();
  const version = useDatabaseQuery(noteVersionQuery, versionId);
  const restoreAction = useAction(restoreNoteVersion, {
    onSuccess: () => {
      dismissRootScreens();
      showToast({ icon: HistoryIcon, message: 'Version restored', hapticKind: 'success' });
    },
  });

  const restoreButton = (
    <Button
      isGuarded
      label="Restore this version"
      isLoading={restoreAction.isPending}
      onPress={() => restoreAction.run(versionId)}
    />
  );

  return (
    <Screen hasFooterBorder surface="surface" footer={!isCurrent && restoreButton}>
      <TopBar title={isCurrent ? 'Current version' : version && formatDateTime(version.savedAt)} />
      {version && <NotePreview document={version.body} header={header} typography={typography} />}
    </Screen>
  );
}
