import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';
import { ListGroup } from '@/ui/ListGroup';
import { Text } from '@/ui/Text';

const COPY_LINK_STEP = 'On your university’s timetable site, copy the “Subscribe” or “iCal” link.';

const IOS_STEPS = [
  COPY_LINK_STEP,
  'In the Calendar app, open Calendars, add a subscription calendar and paste the link.',
  'Come back here and it will be in the list.',
];

const ANDROID_STEPS = [
  COPY_LINK_STEP,
  'At calendar.google.com, choose Other calendars, then From URL, and paste it.',
  'In the Google Calendar app’s settings, turn on Sync for it. Then come back here.',
];

/** Explains how to get a timetable into the device's calendar. */
export function SubscriptionSteps(): ReactElement {
  const steps = Platform.OS === 'android' ? ANDROID_STEPS : IOS_STEPS;
  return (
    <ListGroup>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Text variant="headline" color="accent" style={styles.number}>
            {index + 1}
          </Text>
          <Text variant="detail" style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  number: { minWidth: 20, textAlign: 'center' },
  text: { flex: 1 },
});
