import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/layout';
import { ListSeparator } from '@/ui/ListGroup';
import { Screen, screenStyles } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScreenList } from '@/ui/ScreenList';
import { TopBar } from '@/ui/TopBar';

import { LicenseRow } from './components/LicenseRow';
import { useLicenses } from './hooks/useLicenses';

export function LibrariesScreen(): ReactElement {
  const licenses = useLicenses();
  const insets = useSafeAreaInsets();

  return (
    <Screen surface="surface">
      <TopBar />
      <View style={[screenStyles.column, styles.list]}>
        <ScreenList
          data={licenses?.libraries}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => <LicenseRow license={item} />}
          ItemSeparatorComponent={ListSeparator}
          ListHeaderComponent={
            <ScreenHeader title="Licences" description="This app is built on open-source work." />
          }
          ListHeaderComponentStyle={styles.header}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingHorizontal: 0 },
  header: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
