import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/theme/layout';

import { BottomSheetContainer, DialogContainer } from './SheetContainers';
import { SheetPage } from './SheetPage';
import type { SheetProps } from './SheetProps';
import { useWindowLayout } from './useWindowLayout';

interface SheetOverlayProps {
  /** The open sheets by id, in the order in which they opened. */
  sheets: ReadonlyMap<string, SheetProps>;
  topmostSheet: SheetProps;
}

/** Shows `sheets` as the pages of one bottom sheet or, on a tablet, of one dialog. */
export function SheetOverlay({ sheets, topmostSheet }: SheetOverlayProps): ReactElement {
  const { title, canSwipeToClose = true, onClose } = topmostSheet;
  const { isSplitView } = useWindowLayout();
  const [pageHeight, setPageHeight] = useState(0);

  const pages = [...sheets].map(([sheetId, sheet], index) => (
    <SheetPage
      key={sheetId}
      sheet={sheet}
      isNested={index > 0}
      isTopmost={sheet === topmostSheet}
      onHeightChange={setPageHeight}
    />
  ));

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS / 2)}
      style={styles.overlay}
    >
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label="Close"
          style={styles.backdrop}
          onPress={() => onClose()}
        />
      </Animated.View>
      {isSplitView ? (
        <DialogContainer>{pages}</DialogContainer>
      ) : (
        <BottomSheetContainer
          pageHeight={pageHeight}
          canSwipeToClose={canSwipeToClose && sheets.size === 1}
          onClose={onClose}
        >
          {pages}
        </BottomSheetContainer>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
});
