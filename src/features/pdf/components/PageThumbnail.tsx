import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import PenIcon from 'lucide-react-native/icons/pen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/drawing/geometry';
import type { Asset } from '@/domain/notes/asset';
import { getFullPageSpec, THUMBNAIL_RESOLUTION } from '@/domain/pdf/pageImages';
import type { PageLayout } from '@/domain/pdf/pdfLayout';
import { useAppContext } from '@/hooks/AppContextProvider';
import { RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface PageThumbnailProps {
  asset: Asset;
  page: PageLayout;
  size: Size;
  isCurrent: boolean;
  hasInk: boolean;
  onPress: () => void;
}

export function PageThumbnail({
  asset,
  page,
  size,
  isCurrent,
  hasInk,
  onPress,
}: PageThumbnailProps): ReactElement {
  const styles = useStyles();
  const { pageImageCache, services } = useAppContext();
  const pageNumber = page.pageIndex + 1;
  const { data: uri } = useQuery({
    queryKey: ['pdfThumbnail', asset.id, pageNumber],
    // The cache may delete the file once it is off screen.
    gcTime: 0,
    async queryFn({ signal }) {
      const spec = getFullPageSpec(page, THUMBNAIL_RESOLUTION);
      return services.fileStorage.getUri(await pageImageCache.loadImage(asset, spec, { signal }));
    },
  });

  return (
    <Touchable
      accessibilityLabel={`Page ${pageNumber}${hasInk ? ', written on' : ''}`}
      aria-selected={isCurrent}
      style={[styles.cell, size]}
      onPress={onPress}
    >
      <View style={[styles.frame, isCurrent && styles.currentFrame]}>
        <Image
          source={uri}
          alt=""
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.caption}>
        <Text
          variant="tag"
          weight={isCurrent ? 600 : 400}
          color={isCurrent ? 'accent' : 'secondaryText'}
        >
          {pageNumber}
        </Text>
        {hasInk && <Icon icon={PenIcon} size={11} color="accent" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  cell: { gap: SPACING.xs, paddingHorizontal: 6, paddingVertical: SPACING.xs },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.tag,
    backgroundColor: palette.surface,
  },
  currentFrame: { borderWidth: 2, borderColor: palette.tones.accent.color },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
}));
