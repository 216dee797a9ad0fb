import { sum } from 'd3-array';
import BookOpenTextIcon from 'lucide-react-native/icons/book-open-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDistinctCode, type Module } from '@/domain/modules/module';
import type { NoteSummary } from '@/domain/notes/note';
import { formatCount, joinDetails } from '@/domain/text/formatText';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { useWindowLayout } from '@/ui/useWindowLayout';

export function ModuleHeader({
  module,
  notes,
}: {
  module: Module;
  notes: NoteSummary[];
}): ReactElement {
  const { tint } = useTheme().palette.tones[module.color];
  const { navigateTo } = useAppNavigation();
  const readerRoute = useWindowLayout().isSplitView ? 'FullScreenModuleReader' : 'ModuleReader';
  const code = getDistinctCode(module);
  const wordCount = sum(notes.map((note) => note.wordCount));

  return (
    <View style={[styles.header, { backgroundColor: tint }]}>
      {code !== null && (
        <Text variant="section" color={module.color}>
          {code}
        </Text>
      )}
      <Text role="heading" variant="title">
        {module.title}
      </Text>
      {notes.length > 0 && (
        <>
          <Text variant="detail" color="secondaryText">
            {joinDetails([formatCount(notes.length, 'note'), formatCount(wordCount, 'word')])}
          </Text>
          <Button
            label="Read all"
            icon={BookOpenTextIcon}
            tone={module.color}
            style={styles.button}
            onPress={() => navigateTo(readerRoute, { moduleId: module.id })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, marginTop: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    marginTop: SPACING.md,
    borderRadius: RADIUS.full,
  },
});
