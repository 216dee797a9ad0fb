import { Image } from 'expo-image';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NotePicture } from '@/database/assets';
import { formatWeekTitle } from '@/domain/calendar/week';
import type { Asset } from '@/domain/notes/asset';
import { joinDetails } from '@/domain/text/formatText';
import { useModules, useWeeks } from '@/features/app-data';
import { useServices } from '@/services/ServicesContext';
import { RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Grid } from '@/ui/Grid';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface PictureGridProps {
  pictures: NotePicture[];
  onSelect: (asset: Asset) => void;
}

function PictureTile({
  picture,
  onPress,
}: {
  picture: NotePicture;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const { fileStorage } = useServices();
  const week = useWeeks().find(({ id }) => id === picture.weekId);
  const module = useModules().find(({ id }) => id === picture.moduleId);
  const [isMissing, setIsMissing] = useState(false);
  const weekTitle = week && formatWeekTitle(week);

  return (
    <Touchable
      accessibilityLabel={`Picture from ${joinDetails([module?.title, weekTitle])}`}
      disabled={isMissing}
      style={styles.tile}
      onPress={onPress}
    >
      <View style={styles.thumbnail}>
        {isMissing ? (
          <Icon icon={ImageOffIcon} color="secondaryText" />
        ) : (
          <Image
            source={fileStorage.getUri(picture.path)}
            alt=""
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
            onError={() => setIsMissing(true)}
          />
        )}
      </View>
      <Text
        variant="tag"
        weight={500}
        color="secondaryText"
        numberOfLines={2}
        style={styles.caption}
      >
        {weekTitle}
      </Text>
    </Touchable>
  );
}

export function PictureGrid({ pictures, onSelect }: PictureGridProps): ReactElement {
  return (
    <Grid columnCount={3} gap={SPACING.sm}>
      {pictures.map((picture) => (
        <PictureTile key={picture.id} picture={picture} onPress={() => onSelect(picture)} />
      ))}
    </Grid>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  thumbnail: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.field,
    backgroundColor: palette.controlBackground,
  },
  caption: { paddingHorizontal: 2 },
}));
