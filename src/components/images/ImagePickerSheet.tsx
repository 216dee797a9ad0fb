import CalendarIcon from 'lucide-react-native/icons/calendar';
import CameraIcon from 'lucide-react-native/icons/camera';
import ImagesIcon from 'lucide-react-native/icons/images';
import { type ReactElement, type ReactNode, useState } from 'react';

import { noteImagesQuery } from '@/database/assets';
import { groupByKey } from '@/domain/collections';
import { getModuleShortName } from '@/domain/modules/module';
import type { Asset } from '@/domain/notes/asset';
import { useModules } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { Button } from '@/ui/Button';
import { ChipGroup } from '@/ui/ChipGroup';
import { EmptyState } from '@/ui/EmptyState';
import { Sheet } from '@/ui/Sheet';

import { ImageGrid } from './ImageGrid';

/** A sheet does not recycle its rows, so thumbnails are decoded a page at a time. */
const PAGE_SIZE = 30;

interface ImagePickerSheetProps {
  /** The module whose images are shown first, if it has any. */
  moduleId: string;
  onSelect: (asset: Asset) => void;
  onClose: () => void;
  /** Shown above the images. */
  children?: ReactNode;
}

/** "Reuse picture": the images in the student's notes and drawings, latest week first. */
export function ImagePickerSheet({
  moduleId,
  onSelect,
  onClose,
  children,
}: ImagePickerSheetProps): ReactElement | null {
  const modules = useModules();
  const allImages = useDatabaseQuery(noteImagesQuery);
  const [selectedModuleId, setSelectedModuleId] = useState<string | null>(moduleId);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (!allImages) return null;

  const imagesByModuleId = groupByKey(allImages, (image): string | null => image.moduleId);
  const moduleImages = imagesByModuleId.get(selectedModuleId);
  const usagesByAssetId = groupByKey(moduleImages ?? allImages, ({ id }) => id);
  const images = [...usagesByAssetId.values()].map(([latestUsage]) => latestUsage);
  const moduleOptions = modules
    .filter(({ id }) => imagesByModuleId.has(id))
    .map((module) => ({ value: module.id, label: getModuleShortName(module) }));

  return (
    <Sheet title="Reuse picture" onClose={onClose}>
      {children}
      {moduleOptions.length > 1 && (
        <ChipGroup
          isScrollable
          accessibilityLabel="Module"
          options={[{ value: null, label: 'All' }, ...moduleOptions]}
          selectedValue={moduleImages ? selectedModuleId : null}
          onSelect={setSelectedModuleId}
        />
      )}
      {images.length === 0 ? (
        <EmptyState
          icons={[CameraIcon, ImagesIcon, CalendarIcon]}
          title="No pictures yet"
          message="Pictures you add to any note appear here, ready for later weeks."
          action={{ label: 'Back to note', onPress: onClose }}
        />
      ) : (
        <ImageGrid images={images.slice(0, visibleCount)} onSelect={onSelect} />
      )}
      {images.length > visibleCount && (
        <Button
          variant="tinted"
          label="Show earlier pictures"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
