import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRequiredContext } from '@/services/createRequiredContext';

import { SheetOverlay } from './SheetOverlay';
import type { SheetProps } from './SheetProps';

interface SheetStack {
  /** Adds the sheet on top of the others, or updates its props. */
  showSheet: (sheetId: string, props: SheetProps) => void;
  removeSheet: (sheetId: string) => void;
}

const [SheetStackContext, useSheetStack] = createRequiredContext<SheetStack>('SheetStackContext');

export { useSheetStack };

interface SheetProviderProps {
  /** Renders what stays above the sheets. */
  renderOverlay: (isSheetOpen: boolean) => ReactNode;
  children: ReactNode;
}

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ renderOverlay, children }: SheetProviderProps): ReactElement {
  const [sheets, setSheets] = useState(new Map<string, SheetProps>());
  const sheetStack = useMemo<SheetStack>(
    () => ({
      showSheet: (sheetId, props) => setSheets((previous) => new Map(previous).set(sheetId, props)),
      removeSheet: (sheetId) =>
        setSheets((previous) => new Map([...previous].filter(([id]) => id !== sheetId))),
    }),
    [],
  );
  const [firstSheetId] = sheets.keys();
  const topmostSheet = [...sheets.values()].at(-1);

  return (
    <SheetStackContext value={sheetStack}>
      <View collapsable={false} aria-hidden={sheets.size > 0} style={styles.content}>
        {children}
      </View>
      {topmostSheet && (
        <SheetOverlay key={firstSheetId} sheets={sheets} topmostSheet={topmostSheet} />
      )}
      {renderOverlay(sheets.size > 0)}
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
