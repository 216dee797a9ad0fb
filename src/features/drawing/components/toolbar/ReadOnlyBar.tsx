import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useEntitlement } from '@/hooks/useEntitlement';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { FloatingPanel } from './FloatingPanel';
import { ViewportControls } from './ViewportControls';
import type { Viewport } from '../../hooks/useViewport';

/** Replaces the toolbar without Plus. */
export function ReadOnlyBar({ viewport }: { viewport: Viewport }): ReactElement {
  const { requirePlus } = useEntitlement();
  return (
    <>
      <ViewportControls viewport={viewport} />
      <FloatingPanel style={styles.panel}>
        <Icon icon={LockIcon} size={18} color="secondaryText" />
        <Text variant="section" weight={500} style={styles.label}>
          View only
        </Text>
        <Button variant="plain" label="Get Plus to draw" onPress={() => requirePlus()} />
      </FloatingPanel>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: SPACING.xl,
  },
  label: { marginRight: SPACING.sm },
});
