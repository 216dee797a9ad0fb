import { PortalProvider } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRequiredContext } from '@/services/createRequiredContext';

/** Adds a sheet to the stack and returns a function that removes it. */
type RegisterSheet = (sheetId: string) => () => void;

const [RegisterSheetContext, useRegisterSheet] =
  createRequiredContext<RegisterSheet>('RegisterSheetContext');
const [OpenSheetIdsContext, useOpenSheetIds] =
  createRequiredContext<string[]>('OpenSheetIdsContext');

export { useOpenSheetIds, useRegisterSheet };

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  const registerSheet = useCallback<RegisterSheet>((sheetId) => {
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <OpenSheetIdsContext value={openSheetIds}>
        <PortalProvider>
          <View collapsable={false} aria-hidden={openSheetIds.length > 0} style={styles.content}>
            {children}
          </View>
        </PortalProvider>
      </OpenSheetIdsContext>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden' },
});
