import CameraIcon from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagesIcon from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';

import { ImagePickerSheet } from '@/components/images/ImagePickerSheet';
import type { Asset } from '@/domain/notes/asset';
import type { NoteKey } from '@/domain/notes/noteEdit';
import { useAction } from '@/hooks/useAction';
import { usePickerStatusHandler } from '@/hooks/usePickerStatusHandler';
import type { ImageSource } from '@/services/ImagePicker';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { Grid } from '@/ui/Grid';
import { IconButton } from '@/ui/IconButton';
import { useWindowLayout } from '@/ui/useWindowLayout';
import { pickAndImportImages } from '@/use-cases/assets/pickImages';

import type { Workspace } from '../../hooks/Workspace';

const SOURCE_OPTIONS = [
  { source: 'camera', label: 'Camera', icon: CameraIcon },
  { source: 'library', label: 'Photos', icon: ImageIcon },
] as const;

interface AddImageButtonProps {
  workspace: Workspace;
  noteKey: NoteKey;
  onAdd: () => void;
}

export function AddImageButton({
  workspace: { editor, viewport },
  noteKey,
  onAdd,
}: AddImageButtonProps): ReactElement {
  const { isLargeText } = useWindowLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickAction = useAction(pickAndImportImages, { onSuccess: usePickerStatusHandler() });

  /** Adds `asset` at `screenOffset` viewport heights below the visible part of the page. */
  function addImage(asset: Asset, screenOffset: number): void {
    const rect = viewport.visibleRect.get();
    editor.addImage(asset, { ...rect, y: rect.y + screenOffset * rect.height });
    onAdd();
  }

  function addExistingImage(asset: Asset): void {
    setIsSheetOpen(false);
    addImage(asset, 0);
  }

  function addNewImages(source: ImageSource): void {
    setIsSheetOpen(false);
    pickAction.run(source, { noteKey, side: 'drawing' }, addImage);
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
        <ImagePickerSheet
          moduleId={noteKey.moduleId}
          onSelect={addExistingImage}
          onClose={() => setIsSheetOpen(false)}
        >
          <Grid columnCount={isLargeText ? 1 : 2} gap={SPACING.sm}>
            {SOURCE_OPTIONS.map(({ source, ...buttonProps }) => (
              <Button
                key={source}
                variant="tinted"
                {...buttonProps}
                onPress={() => addNewImages(source)}
              />
            ))}
          </Grid>
        </ImagePickerSheet>
      )}
    </>
  );
}
