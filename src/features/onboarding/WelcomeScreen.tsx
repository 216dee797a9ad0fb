import LockIcon from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { IconTile } from '@/ui/IconTile';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Text } from '@/ui/Text';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { SetupLinkSheet } from './components/SetupLinkSheet';
import { WelcomeIllustration } from './components/WelcomeIllustration';

const MIN_ILLUSTRATED_WINDOW_HEIGHT = 620;

export function WelcomeScreen(): ReactElement {
  const { navigateTo } = useAppNavigation();
  const { isLargeText } = useWindowLayout();
  const isShortWindow = useWindowDimensions().height < MIN_ILLUSTRATED_WINDOW_HEIGHT;
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const connect = useAction(({ services }) => services.calendar.requestPermission(), {
    onSuccess: () => navigateTo('SetupCalendars'),
  });

  const buttons = (
    <>
      <View style={styles.sourceButtons}>
        <Button label="Connect my timetable" isLoading={connect.isPending} onPress={connect.run} />
        <Button label="Paste a link" variant="tinted" onPress={() => setIsLinkSheetOpen(true)} />
      </View>
      <View style={styles.buttonRow}>
        <Button label="Set up by hand" variant="plain" onPress={() => navigateTo('ManualSetup')} />
        <Button
          label="Restore a backup"
          variant="plain"
          onPress={() => navigateTo('RestoreBackup')}
        />
      </View>
    </>
  );

  return (
    <ScrollScreen footer={!isLargeText && buttons}>
      <View style={styles.content}>
        {!isLargeText && !isShortWindow && <WelcomeIllustration />}
        <Text role="heading" variant="largeTitle" style={styles.heading}>
          {'Your notes,\nweek by week'}
        </Text>
        <Text variant="headline" weight={400} color="secondaryText" style={styles.description}>
          Connect your timetable and every module gets a note for every teaching week.
        </Text>
        <View style={styles.privacy}>
          {!isLargeText && <IconTile icon={LockIcon} tone="green" />}
          <Text variant="section" weight={400} style={styles.privacyText}>
            No account. Your timetable and notes stay on this device.
          </Text>
        </View>
      </View>
      {isLargeText && <View>{buttons}</View>}
      {isLinkSheetOpen && <SetupLinkSheet onClose={() => setIsLinkSheetOpen(false)} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.lg,
  },
  sourceButtons: { gap: SPACING.sm },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  heading: { marginTop: SPACING.md },
  description: { maxWidth: 400 },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.sm },
  privacyText: { flex: 1 },
});
