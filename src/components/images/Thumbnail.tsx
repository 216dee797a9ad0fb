import { Image } from 'expo-image';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { RADIUS } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Icon } from '@/ui/Icon';

interface ThumbnailProps {
  /** Null if the file is missing. */
  path: string | null;
  /** Defaults to the parent's width. */
  width?: number;
  onError?: () => void;
}

export function Thumbnail({ path, width, onError }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const { fileStorage } = useServices();
  return (
    <View style={[styles.frame, { width }]}>
      {path === null ? (
        <Icon icon={ImageOffIcon} color="secondaryText" />
      ) : (
        <Image
          source={fileStorage.getUri(path)}
          alt=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
          onError={onError}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.field,
    backgroundColor: palette.controlBackground,
  },
}));
