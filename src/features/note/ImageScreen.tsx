import { StatusBar } from 'expo-status-bar';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import ShareIcon from 'lucide-react-native/icons/share';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import { type ReactElement, useRef } from 'react';

import { getAspectRatio } from '@/domain/notes/asset';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/services/ServicesContext';
import { DEFAULT_PALETTES } from '@/theme/colors';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { ScreenProps } from '@/ui/navigation/routes';
import { Screen } from '@/ui/Screen';
import { ThemeContext, useTheme } from '@/ui/ThemeContext';
import { TopBar } from '@/ui/TopBar';
import { sendAsset } from '@/use-cases/assets/exportAsset';
import { assetWithFileQuery } from '@/use-cases/assets/loadImageSource';

import { ZoomableImage, type ZoomableImageHandle } from './components/ZoomableImage';

function ImageViewer({ assetId }: { assetId: string }): ReactElement {
  const { fileStorage } = useServices();
  const { goBack } = useAppNavigation();
  const imageRef = useRef<ZoomableImageHandle>(null);
  const sendAction = useAction(sendAsset);
  const asset = useDatabaseQuery(assetWithFileQuery, assetId);

  return (
    <Screen>
      <TopBar>
        {asset && (
          <>
            <IconButton
              icon={ZoomInIcon}
              accessibilityLabel="Zoom in or out"
              onPress={() => imageRef.current?.toggleZoom()}
            />
            <IconButton
              icon={ShareIcon}
              accessibilityLabel="Share picture"
              onPress={() => sendAction.run(assetId)}
            />
          </>
        )}
      </TopBar>
      {asset && (
        <ZoomableImage
          ref={imageRef}
          uri={fileStorage.getUri(asset.path)}
          aspectRatio={getAspectRatio(asset)}
        />
      )}
      {asset === null && (
        <EmptyState
          errorIcon={ImageOffIcon}
          title="This picture is missing"
          message="It isn’t on this device. Restore a backup that has it, or add it again."
          action={{ label: 'Back to note', onPress: goBack }}
        />
      )}
    </Screen>
  );
}

/** The viewer is dark in both colour schemes. */
export function ImageScreen({ route }: ScreenProps<'Image'>): ReactElement {
  const theme = useTheme();
  return (
    <ThemeContext value={{ ...theme, colorScheme: 'dark', palette: DEFAULT_PALETTES.dark }}>
      <StatusBar style="light" />
      <ImageViewer assetId={route.params.assetId} />
    </ThemeContext>
  );
}
