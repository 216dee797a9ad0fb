import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberedSteps } from '@/components/calendars/NumberedSteps';
import { PLATFORM_NAMES } from '@/domain/exams/platformCourses';
import { SPACING } from '@/theme/layout';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';

const PLATFORMS = ['canvas', 'moodle', 'blackboard', 'brightspace'] as const;
type NamedPlatform = (typeof PLATFORMS)[number];

const STEPS: Record<NamedPlatform, string[]> = {
  canvas: [
    'Open Canvas in a browser and go to Calendar.',
    'Choose Calendar Feed, below your list of courses.',
    'Copy the link.',
  ],
  moodle: [
    'Open Moodle in a browser and go to Calendar.',
    'Choose Import or export calendars, then Export calendar.',
    'Pick All events and the longest period, choose Get calendar URL and copy it.',
  ],
  blackboard: [
    'Open Blackboard in a browser and go to Calendar.',
    'In Calendar Settings, open the ··· menu and choose Share Calendar. On older sites, choose Get External Calendar Link.',
    'Copy the link.',
  ],
  brightspace: [
    'Open Brightspace in a browser and go to Calendar.',
    'In Settings, tick Enable Calendar Feeds and save.',
    'Choose Subscribe, pick All Calendars and Tasks and copy the link.',
  ],
};

export function LinkDirections(): ReactElement {
  const [platform, setPlatform] = useState<NamedPlatform>('canvas');
  return (
    <Section title="Find your link">
      <View style={styles.content}>
        <SegmentedControl
          accessibilityLabel="Course site"
          options={PLATFORMS.map((value) => ({ value, label: PLATFORM_NAMES[value] }))}
          selectedValue={platform}
          onSelect={setPlatform}
        />
        <NumberedSteps steps={STEPS[platform]} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
