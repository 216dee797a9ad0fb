import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { NoteImage } from '@/database/assets';
import { formatWeekTitle } from '@/domain/calendar/week';
import type { Asset } from '@/domain/notes/asset';
import { joinDetails } from '@/domain/text/formatText';
import { useModules, useWeeks } from '@/hooks/CoreDataProvider';
import { SPACING } from '@/theme/layout';
import { Grid } from '@/ui/Grid';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { Thumbnail } from './Thumbnail';

interface ImageGridProps {
  images: NoteImage[];
  onSelect: (asset: Asset) => void;
}

function ImageTile({ image, onPress }: { image: NoteImage; onPress: () => void }): ReactElement {
  const week = useWeeks().find(({ id }) => id === image.weekId);
  const module = useModules().find(({ id }) => id === image.moduleId);
  const [isMissing, setIsMissing] = useState(false);
  const weekTitle = week && formatWeekTitle(week);

  return (
    <Touchable
      accessibilityLabel={`Picture from ${joinDetails([module?.title, weekTitle])}`}
      disabled={isMissing}
      style={styles.tile}
      onPress={onPress}
    >
      <Thumbnail path={isMissing ? null : image.path} onError={() => setIsMissing(true)} />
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

export function ImageGrid({ images, onSelect }: ImageGridProps): ReactElement {
  return (
    <Grid columnCount={3} gap={SPACING.sm}>
      {images.map((image) => (
        <ImageTile key={image.id} image={image} onPress={() => onSelect(image)} />
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  caption: { paddingHorizontal: 2 },
});
