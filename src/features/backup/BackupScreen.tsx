import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';

import { formatByteCount } from '@/domain/text/fileText';
import { preventDetailBreaks } from '@/domain/text/formatText';
import { useSettings } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { Banner } from '@/ui/Banner';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Footnote } from '@/ui/Footnote';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { useDateFormatter } from '@/ui/TimeProvider';
import { TopBar } from '@/ui/TopBar';
import {
  type BackupFile,
  createBackupFile,
  recordBackupSaved,
  sendBackupFile,
} from '@/use-cases/backup/exportBackup';

import { CloudBackupSection } from './components/CloudBackupSection';
import { ExportCard } from './components/ExportCard';
import { FailureBanner } from './components/FailureBanner';
import { RestorePointsSection } from './components/RestorePointsSection';
import { RestoreSection } from './components/RestoreSection';
import { useProgressAction } from './hooks/useProgressAction';

export function BackupScreen(): ReactElement {
  const { lastBackupAt } = useSettings();
  const { formatDayMonthYear } = useDateFormatter();
  const [file, setFile] = useState<BackupFile | null>(null);
  const [isConfirmingSave, setIsConfirmingSave] = useState(false);
  const recordAction = useAction(recordBackupSaved);
  const sendAction = useAction(sendBackupFile, { onSuccess: () => setIsConfirmingSave(true) });
  const exportAction = useProgressAction(createBackupFile, (createdFile) => {
    setFile(createdFile);
    sendAction.run(createdFile);
  });

  const isFileCurrent = !exportAction.isPending && exportAction.errorMessage === null;
  const lastExportText =
    lastBackupAt === null
      ? 'Never exported'
      : `Exported ${formatDayMonthYear(new Date(lastBackupAt))}`;
  return (
    <ScrollScreen topBar={<TopBar />}>
      <ScreenHeader
        title="Backup"
        description="Your notes live only on this device. Keep a copy somewhere else."
      />
      <FailureBanner title="The backup wasn’t made" action={exportAction} />
      {file && isFileCurrent && (
        <Banner
          icon={CircleCheckIcon}
          tone="green"
          title="Your backup is ready"
          message={`Save “${file.fileName}” (${preventDetailBreaks(formatByteCount(file.byteCount))}) to cloud storage or a computer.`}
          action={{ label: 'Save or send', onPress: () => sendAction.run(file) }}
        />
      )}
      <Section title="Export" detail={lastExportText}>
        <ExportCard action={exportAction} />
        <Footnote>
          One file holds it all, with a Markdown copy of each note. Anyone who has the file can read
          it.
        </Footnote>
      </Section>
      <RestoreSection />
      <RestorePointsSection action="revert" />
      <CloudBackupSection onExport={exportAction.run} />
      {file && isConfirmingSave && (
        <ConfirmSheet
          title="Did you save the backup?"
          message="The app can’t see where it went. It counts as exported once you’ve saved or sent it."
          confirmLabel="Yes, it’s saved"
          cancelLabel="Not yet"
          tone="accent"
          onConfirm={() => recordAction.run(file)}
          onClose={() => setIsConfirmingSave(false)}
        />
      )}
    </ScrollScreen>
  );
}
