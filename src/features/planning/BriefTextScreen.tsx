import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { planBriefQuery } from '@/database/plans';
import type { BriefLine } from '@/domain/brief-analysis/parsing/briefLines';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { SPACING } from '@/theme/layout';
import type { ScreenProps } from '@/ui/navigation/routes';
import { Screen, screenStyles } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScreenList } from '@/ui/ScreenList';
import { Text } from '@/ui/Text';
import { TopBar } from '@/ui/TopBar';

import { useBriefAnalysis } from './hooks/useBriefAnalysis';

function BriefBlock({ kind, markerText, text, listDepth }: BriefLine): ReactElement {
  const isHeading = kind === 'heading';
  return (
    <View style={screenStyles.column}>
      <View
        style={[styles.block, isHeading && styles.heading, { marginLeft: listDepth * SPACING.xl }]}
      >
        {markerText !== null && (
          <Text color="secondaryText" style={styles.marker}>
            {markerText}
          </Text>
        )}
        <Text selectable variant={isHeading ? 'headline' : 'body'} style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}

/** The text that a plan was made from, for checking the work against it. */
export function BriefTextScreen({ route }: ScreenProps<'BriefText'>): ReactElement {
  const { planId } = route.params;
  const insets = useSafeAreaInsets();
  const briefText = useDatabaseQuery(planBriefQuery, planId)?.briefText ?? null;
  const lines = useBriefAnalysis(briefText)?.lines ?? [];

  return (
    <Screen surface="surface">
      <TopBar />
      <ScreenList
        data={lines}
        ListHeaderComponent={
          <View style={screenStyles.column}>
            <ScreenHeader title="The brief" />
          </View>
        }
        renderItem={({ item }) => <BriefBlock {...item} />}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xl }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.xs },
  heading: { paddingTop: SPACING.lg },
  marker: { minWidth: SPACING.lg },
  text: { flex: 1 },
});
