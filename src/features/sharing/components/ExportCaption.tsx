import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';
import { ModuleCaption } from '@/ui/ModuleCaption';

/** The subtitle of an export sheet, aligned with the sheet's title. */
export function ExportCaption(props: ComponentProps<typeof ModuleCaption>): ReactElement {
  return (
    <View style={styles.caption}>
      <ModuleCaption {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SPACING.xs },
});
