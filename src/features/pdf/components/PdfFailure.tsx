import FileLockIcon from 'lucide-react-native/icons/file-lock';
import FileXIcon from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Asset } from '@/domain/notes/asset';
import { isUnreadablePdfError, PdfError } from '@/domain/pdf/PdfError';
import { getUserMessage } from '@/domain/UserFacingError';
import { useAction } from '@/hooks/useAction';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { IconTile } from '@/ui/IconTile';
import { Text } from '@/ui/Text';
import { openPdf } from '@/use-cases/assets/exportAsset';

interface PdfFailureProps {
  /** Absent if the file is missing. */
  asset: Asset | null | undefined;
  error: Error;
  onRetry: () => void;
}

export function PdfFailure({ asset, error, onRetry }: PdfFailureProps): ReactElement {
  const openAction = useAction(openPdf);
  const isLocked = error instanceof PdfError && error.failure === 'encrypted';
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <IconTile icon={isLocked ? FileLockIcon : FileXIcon} tone="slate" size={72} />
      <Text role="heading" variant="title" style={styles.text}>
        This PDF didn’t open
      </Text>
      <Text color="secondaryText" style={styles.text}>
        {getUserMessage(error)} Your notes are safe.
      </Text>
      {asset && <Button label="Open in another app" onPress={() => openAction.run(asset.id)} />}
      {!isUnreadablePdfError(error) && (
        <Button variant="plain" label="Try again" onPress={onRetry} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  text: { maxWidth: 340, textAlign: 'center' },
});
