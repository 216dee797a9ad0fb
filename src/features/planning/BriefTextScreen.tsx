import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getBriefText } from '@/database/plans';
import type { Block } from '@/domain/planning/parsing/block';
import { parseBlocks } from '@/domain/planning/parsing/parseBlocks';
import { useDatabaseQuery } from '@/features/app-data';
import { SPACING } from '@/theme/layout';
import type { ScreenProps } from '@/ui/navigation/routes';
import { Screen, screenStyles } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TopBar } from '@/ui/TopBar';

function BriefBlock({ block: { kind, marker, text } }: { block: Block }): ReactElement {
  const isHeading = kind === 'heading';
  return (
    <View style={[screenStyles.column, styles.block, isHeading && styles.heading]}>
      {marker && (
        <Text color="secondaryText">{marker.style === 'bullet' ? '•' : marker.text.trim()}</Text>
      )}
      <Text selectable variant={isHeading ? 'headline' : 'body'} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** The text that a plan was made from, for checking the work against it. */
export function BriefTextScreen({ route }: ScreenProps<'BriefText'>): ReactElement {
  const { planId } = route.params;
  const insets = useSafeAreaInsets();
  const blocks = useDatabaseQuery({
    key: ['briefText', planId],
    tables: [],
    read: async ({ database }) => parseBlocks(await getBriefText(database, planId)),
  });

  return (
    <Screen surface="surface">
      <TopBar />
      <FlashList
        data={blocks}
        renderItem={({ item }) => <BriefBlock block={item} />}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xl }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.xs },
  heading: { paddingTop: SPACING.lg },
  text: { flex: 1 },
});
