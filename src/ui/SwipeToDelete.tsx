import TrashIcon from 'lucide-react-native/icons/trash-2';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';

const ACTION_WIDTH = 96;

/** Calls `onDelete` on a swipe to the left. The row also needs a visible way to delete. */
export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete: () => void;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen(): void {
    // A virtualized list reuses this view for another row.
    swipeableRef.current?.reset();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={ACTION_WIDTH}
      overshootRight={false}
      childrenContainerStyle={styles.content}
      onSwipeableOpen={handleOpen}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon icon={TrashIcon} color="danger" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  content: { backgroundColor: palette.surface },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.tones.danger.tint,
  },
}));
