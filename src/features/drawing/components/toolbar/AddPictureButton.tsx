import CameraIcon from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagesIcon from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';

import { PicturePickerSheet } from '@/components/images/PicturePickerSheet';
import type { Asset } from '@/domain/notes/asset';
import { useAction } from '@/hooks/useAction';
import { usePickerStatusHandler } from '@/hooks/usePickerStatusHandler';
import type { ImageSource } from '@/services/ImagePicker';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { Grid } from '@/ui/Grid';
import { IconButton } from '@/ui/IconButton';
import { useWindowLayout } from '@/ui/useWindowLayout';
import { pickPictures } from '@/use-cases/assets/pickPictures';

import type { Workspace } from '../../hooks/Workspace';

const SOURCE_OPTIONS = [
  { source: 'camera', label: 'Camera', icon: CameraIcon },
  { source: 'library', label: 'Photos', icon: ImageIcon },
] as const;

interface AddPictureButtonProps {
  workspace: Workspace;
  onAdd: () => void;
}

export function AddPictureButton({
  workspace: { noteKey, editor, viewport },
  onAdd,
}: AddPictureButtonProps): ReactElement {
  const { isLargeText } = useWindowLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickAction = useAction(pickPictures, { onSuccess: usePickerStatusHandler() });

  /** Adds `asset` at `screenOffset` viewport heights below the visible part of the page. */
  function addPicture(asset: Asset, screenOffset: number): void {
    const rect = viewport.visibleRect.get();
    editor.addPicture(asset, { ...rect, y: rect.y + screenOffset * rect.height });
    onAdd();
  }

  function addExistingPicture(asset: Asset): void {
    setIsSheetOpen(false);
    addPicture(asset, 0);
  }

  function addNewPictures(source: ImageSource): void {
    setIsSheetOpen(false);
    pickAction.run(source, { noteKey, side: 'drawing' }, addPicture);
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon={ImagesIcon}
        accessibilityLabel="Reuse picture"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PicturePickerSheet
          moduleId={noteKey.moduleId}
          onSelect={addExistingPicture}
          onClose={() => setIsSheetOpen(false)}
        >
          <Grid columnCount={isLargeText ? 1 : 2} gap={SPACING.sm}>
            {SOURCE_OPTIONS.map(({ source, ...buttonProps }) => (
              <Button
                key={source}
                variant="tinted"
                {...buttonProps}
                onPress={() => addNewPictures(source)}
              />
            ))}
          </Grid>
        </PicturePickerSheet>
      )}
    </>
  );
}
