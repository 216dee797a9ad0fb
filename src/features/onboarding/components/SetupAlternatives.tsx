import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';

import { PasteLinkButton } from './PasteLinkButton';

/** The ways to set up without a device calendar. */
export function SetupAlternatives(): ReactElement {
  const { navigateTo } = useAppNavigation();
  const pickFile = useAction(({ services }) => services.filePicker.pickDocument(['calendar']), {
    onSuccess: (file) => file && navigateTo('SetupReview', { file }),
  });

  return (
    <View style={styles.row}>
      <PasteLinkButton variant="plain" />
      <Button
        label="Import an .ics file"
        variant="plain"
        isDisabled={pickFile.isPending}
        onPress={pickFile.run}
      />
      <Button label="Set up by hand" variant="plain" onPress={() => navigateTo('ManualSetup')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: SPACING.lg,
  },
});
